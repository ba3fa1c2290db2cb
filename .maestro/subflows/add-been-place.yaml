appId: app.platemark
---
# From the Map, saves PLACE_NAME as Been with price 1, which opens the ranking flow.
- runFlow: start-place.yaml
- tapOn: Been
- scrollUntilVisible:
    element: '\$'
    centerElement: true
- tapOn: '\$'
- tapOn: Save place
