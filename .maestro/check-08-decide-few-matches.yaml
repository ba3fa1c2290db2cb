appId: app.platemark
name: A single match shows one card and "Widen filters"
---
- runFlow: subflows/launch-empty.yaml
- runFlow: subflows/import-three-places.yaml

- tapOn: Decide
- tapOn: New
- tapOn: 'Price: .*'
- tapOn: 'Up to \$'

- assertVisible: 'Quiet Kettle, .*'
- assertNotVisible: '(Miso Midnight|Salt Parallel), .*'
- scrollUntilVisible:
    element: Widen filters
