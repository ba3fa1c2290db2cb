appId: app.platemark
---
- runFlow: open-three-place-list.yaml
- tapOn: Import 3 places
- assertVisible: Share as link
- tapOn: Back
