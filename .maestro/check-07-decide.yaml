appId: app.platemark
name: New with a price ceiling of 2 suggests three Want places within it
---
- runFlow: subflows/launch-empty.yaml
- runFlow:
    file: subflows/add-ranked-places.yaml
    env:
      PLACE_COUNT: '10'
# Quiet Kettle (price 1), Miso Midnight (2), Forno Civetta (2), Salt Parallel (3) and Tacos Centella (none).
- runFlow:
    file: subflows/open-link.yaml
    env:
      LINK: platemark://list?d=eJx9zrEKwjAUheFXCWeO0lhbNWvBRQqKbtIh1IsGrom0twWRvruDKNShD_Cd87_QwxqN4O4Ei1NU0jyh8WBXUwt7fiHA4tB5ErUjESZosBPYpZlvkiTT4HCFna1X8zw3mUYNe640HrBm0B9e-jaq0l-Cv95kym9GfvH1R8ei9q5xzMQTPktHPv36bWxCVIXvScSNfD7V__s_uTq2qqAgxDw18BcQOuahGt71LGHo
- tapOn: Import 5 places
- assertVisible: Share as link
- tapOn: Back

- tapOn: Decide
- tapOn: New
- tapOn: 'Price: .*'
- tapOn: 'Up to \$\$'

- scroll
- assertVisible: 'Quiet Kettle, .*'
- assertVisible: 'Miso Midnight, .*'
- assertVisible: 'Forno Civetta, .*'
- assertNotVisible: '(Salt Parallel|Tacos Centella|Place \d+), .*'
