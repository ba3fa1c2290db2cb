appId: app.platemark
name: The free tier blocks a 4th photo with the Pro prompt
---
- addMedia:
    - ../assets/icons/basil.png
    - ../assets/icons/saffron.png
    - ../assets/icons/tomato.png
- runFlow: subflows/launch-empty.yaml
- runFlow: subflows/import-three-places.yaml
- tapOn: Log a visit
- tapOn: Add photos
- runFlow: subflows/pick-three-photos.yaml
- assertVisible: Remove photo 3

- tapOn: Add photos

- assertVisible: Add more photos with Pro
- tapOn: Not now
- assertVisible: '.*3 of 3'
