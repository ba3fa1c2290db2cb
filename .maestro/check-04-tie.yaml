appId: app.platemark
name: A tie puts the new place directly after its opponent
---
- runFlow: subflows/launch-empty.yaml
- runFlow:
    file: subflows/add-ranked-places.yaml
    env:
      PLACE_COUNT: '2'

- runFlow:
    file: subflows/add-been-place.yaml
    env:
      PLACE_NAME: Newcomer
- assertVisible: 'Prefer Place 1.*'
- tapOn:
    text: Too close to call
    enabled: true
- tapOn:
    text: Done
    enabled: true

- tapOn: Diary
- assertVisible: 'Place 1, Number 1,.*'
- assertVisible: 'Newcomer, Number 2,.*'
- assertVisible: 'Place 2, Number 3,.*'
