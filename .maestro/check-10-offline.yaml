appId: app.platemark
name: Offline, a place and a visit save, and the area waits for a connection
# setAirplaneMode has no effect on iOS.
tags:
  - android-only
onFlowComplete:
  - setAirplaneMode: disabled
---
- runFlow: subflows/launch-empty.yaml
- setAirplaneMode: enabled
- assertVisible: '.*Offline: the map may be blank'

- longPressOn:
    point: 50%,40%
- assertVisible: New place
- inputText: Corner Tamales
- tapOn: Save place
- tapOn: Details
- tapOn: Log visit
- tapOn: Save visit
- tapOn:
    text: Done
    enabled: true

- assertVisible: 'Visits \(1\)'
- tapOn: About
- scrollUntilVisible:
    element: '.*—.*'
- setAirplaneMode: disabled
- extendedWaitUntil:
    visible: '.*Chicago'
    timeout: 60000
- assertNotVisible: '.*—.*'
