appId: app.platemark
---
# From a place's page, logs a visit on each of the comma-separated DAYS, MONTHS_AGO months ago.
- evalScript: ${output.dayIndex = 0}
- repeat:
    times: ${DAYS.split(',').length}
    commands:
      - tapOn: Log visit
      - tapOn: 'When: .*'
      # The month button and the day belong to the system's date picker.
      - repeat:
          times: ${MONTHS_AGO}
          commands:
            - tapOn: Previous month
      - tapOn: ${DAYS.split(',')[output.dayIndex]}
      # Android confirms the date, then the time.
      - runFlow:
          when:
            platform: Android
          commands:
            - tapOn: OK
            - tapOn: OK
      - tapOn: Save visit
      - evalScript: ${output.dayIndex = output.dayIndex + 1}
