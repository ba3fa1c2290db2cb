appId: app.platemark
name: A café saved as Want gets a pin, and Stats shows 0 visits
---
- runFlow: subflows/launch-empty.yaml
- runFlow:
    file: subflows/start-place.yaml
    env:
      PLACE_NAME: Quiet Kettle
- tapOn: Want
- scrollUntilVisible:
    element: '.*Café'
    centerElement: true
- tapOn: '.*Café'
- tapOn: Save place

- assertVisible: Quiet Kettle, Want
- tapOn: Stats
- assertVisible: 'Visits: 0'
