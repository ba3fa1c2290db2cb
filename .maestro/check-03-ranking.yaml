appId: app.platemark
name: With 7 ranked places, 3 comparisons rank a new one
---
- runFlow: subflows/launch-empty.yaml
- runFlow:
    file: subflows/add-ranked-places.yaml
    env:
      PLACE_COUNT: '7'

- runFlow:
    file: subflows/add-been-place.yaml
    env:
      PLACE_NAME: Newcomer
- repeat:
    times: 3
    commands:
      - tapOn:
          text: 'Prefer Newcomer.*'
          enabled: true
- tapOn:
    text: Done
    enabled: true

- tapOn: Details
- assertVisible: Re-rank
- assertVisible: '.*#1 of 8.*'
