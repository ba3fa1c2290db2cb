appId: app.platemark
---
# On the Map, PERSON_NAME's filter shows Quiet Kettle and hides Miso Midnight.
- assertVisible: Miso Midnight, Want
- tapOn: Person
- tapOn: '.*${PERSON_NAME}'
- tapOn: Done
- assertVisible: Quiet Kettle, Been
- assertNotVisible: Miso Midnight, Want
- tapOn: Clear filters
