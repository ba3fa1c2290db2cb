appId: app.platemark
---
# Ends in the share dialog. The labels before it belong to Google Maps and the system's chooser.
- openLink: geo:41.9012,-87.6601?q=41.9012,-87.6601(Quillfern)
- runFlow:
    when:
      visible: Skip
    commands:
      - tapOn: Skip
- tapOn: 'Share( .*)?'
- scrollUntilVisible:
    element: Platemark
- tapOn: Platemark
- assertVisible: Save to Platemark
