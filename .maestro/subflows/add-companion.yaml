appId: app.platemark
---
- scrollUntilVisible:
    element: Add a person
    centerElement: true
- tapOn: Add a person
- assertVisible: Name
- inputText: ${PERSON_NAME}
- pressKey: Enter
