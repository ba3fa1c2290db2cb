appId: app.platemark
name: With 4 visits in March and 6 in May, May is the best month
---
- runFlow: subflows/launch-empty.yaml
- runFlow:
    file: subflows/add-been-place.yaml
    env:
      PLACE_NAME: Basilico
- tapOn:
    text: Done
    enabled: true
- tapOn: Details

# From 1 in June to 12 in May, so that every visit is in the past. getMonth counts from 0.
- evalScript: ${output.monthsSinceMay = (new Date().getMonth() + 7) % 12 + 1}
- runFlow:
    file: subflows/log-past-visits.yaml
    env:
      MONTHS_AGO: ${output.monthsSinceMay + 2}
      DAYS: '10,14,21,28'
- runFlow:
    file: subflows/log-past-visits.yaml
    env:
      MONTHS_AGO: ${output.monthsSinceMay}
      DAYS: '11,13,16,18,23,27'
- tapOn: Back

- tapOn: Stats
- assertVisible: 'Best month: May \d{4}'
- scrollUntilVisible:
    element: 'May \d{4}: 6 visits on 6 days'
    centerElement: true
- assertVisible: 'March \d{4}: 4 visits on 4 days'
- tapOn: 'May \d{4}: 6 visits on 6 days'
- assertVisible: '.* 11 May.*: 1 visit'
- assertVisible: '.* 27 May.*: 1 visit'
- assertNotVisible: '.* 12 May.*: 1 visit'
