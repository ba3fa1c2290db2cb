appId: app.platemark
name: After a reinstall, Restore unlocks the Pro themes
# It needs a release build, and a store test account with an active yearly subscription.
tags:
  - store-account
---
- runFlow: subflows/launch-empty.yaml
- tapOn: Lists
- tapOn: Settings

- scrollUntilVisible:
    element: Restore purchases
    centerElement: true
- tapOn: Restore purchases
# The App Store can ask a person to sign in.
- extendedWaitUntil:
    visible: '.*Pro is restored.*'
    timeout: 120000

- scrollUntilVisible:
    element: '.*You’re on the yearly plan.*'
    direction: UP
- tapOn: 'Appearance.*'
# The label of a locked theme ends with ", needs Pro".
- tapOn: Plum theme
- tapOn: Back
- assertVisible: '.*Plum'
