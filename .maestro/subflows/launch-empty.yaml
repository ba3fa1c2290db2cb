appId: app.platemark
---
# Ends on the Map of a new installation, in West Town, Chicago.
- setLocation:
    latitude: 41.9005
    longitude: -87.6615
- launchApp:
    clearState: true
# A debug build first downloads its bundle from Metro.
- extendedWaitUntil:
    visible: Skip
    timeout: 120000
- tapOn: Skip
- tapOn: Continue
- assertVisible: Log a visit
