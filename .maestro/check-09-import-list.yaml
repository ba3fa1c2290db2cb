appId: app.platemark
name: A list link previews 3 places and imports them as Want
---
- runFlow: subflows/launch-empty.yaml

- runFlow: subflows/open-three-place-list.yaml
- assertVisible: '.*Quiet Kettle.*'
- assertVisible: '.*Miso Midnight.*'
- assertVisible: '.*Salt Parallel.*'
- tapOn: Import 3 places
- assertVisible: Share as link
- tapOn: Back

- assertVisible: Quiet Kettle, Want
- assertVisible: Miso Midnight, Want
- assertVisible: Salt Parallel, Want
