appId: app.platemark
---
- openLink: ${LINK}
# iOS confirms the first link that opens an app.
- runFlow:
    when:
      platform: iOS
      visible: Open
    commands:
      - tapOn: Open
