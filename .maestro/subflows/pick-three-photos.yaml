appId: app.platemark
---
# The ids belong to the system pickers of Android 13 and 14 and of iOS 18.
- evalScript: ${output.photoIndex = 0}
- repeat:
    times: 3
    commands:
      - tapOn:
          id: '.*:id/icon_thumbnail|PXGGridLayout-Info'
          index: ${output.photoIndex}
      - evalScript: ${output.photoIndex = output.photoIndex + 1}
- tapOn: 'Add( \(3\))?|Done'
