appId: app.platemark
---
# From the Map, opens the form for PLACE_NAME and confirms its pin.
- tapOn: Add place
- tapOn: Name, area or maps link
- inputText: ${PLACE_NAME}
- tapOn: 'Add “${PLACE_NAME}”.*'
- tapOn: Confirm pin
