appId: app.platemark
name: A Been share with a note opens the ranking flow at the next launch
# It shares from Google Maps, which must be installed.
tags:
  - android-only
---
- runFlow: subflows/launch-empty.yaml
- runFlow:
    file: subflows/add-ranked-places.yaml
    env:
      PLACE_COUNT: '1'
- stopApp

- runFlow: subflows/share-from-google-maps.yaml
- tapOn: Been
- tapOn:
    id: app.platemark:id/note_input
- inputText: Ask for the terrace
- tapOn: Save place
- assertNotVisible: Save to Platemark

- launchApp
- extendedWaitUntil:
    visible: 'Which did you prefer\?'
    timeout: 120000
- tapOn:
    text: Too close to call
    enabled: true
- tapOn:
    text: Done
    enabled: true

# Google Maps chooses the name, so the place is found by its rank.
- tapOn: Diary
- tapOn: '.*, Number 2,.*'
- tapOn: About
- scrollUntilVisible:
    element: '.*Ask for the terrace.*'
