appId: app.platemark
---
# From the Map of an empty diary, ranks "Place 1" to "Place <PLACE_COUNT>".
- evalScript: ${output.placeNumber = 0}
- repeat:
    while:
      true: ${output.placeNumber < Number(PLACE_COUNT)}
    commands:
      - evalScript: ${output.placeNumber = output.placeNumber + 1}
      - runFlow:
          file: add-been-place.yaml
          env:
            PLACE_NAME: Place ${output.placeNumber}
      - runFlow:
          when:
            true: ${output.placeNumber > 1}
          commands:
            - tapOn:
                text: Too close to call
                enabled: true
      - tapOn:
          text: Done
          enabled: true
      # At five places, iOS asks about iPhone backups.
      - runFlow:
          when:
            platform: iOS
            true: ${output.placeNumber == 5}
          commands:
            - tapOn: Keep it out
      - tapOn: Close preview
