appId: app.platemark
name: A first visit makes a Want place Been, and either companion finds it
---
- runFlow: subflows/launch-empty.yaml
- runFlow: subflows/import-three-places.yaml

- tapOn: Log a visit
- assertVisible: 'Change place: Quiet Kettle.*'
- runFlow:
    file: subflows/add-companion.yaml
    env:
      PERSON_NAME: Maya
- runFlow:
    file: subflows/add-companion.yaml
    env:
      PERSON_NAME: Theo
# The placeholder of the Spent field, whose label is also a separate text.
- scrollUntilVisible:
    element: '0[.,]00'
    centerElement: true
- tapOn: '0[.,]00'
- inputText: '25.00'
- tapOn: Save visit
- tapOn:
    text: Done
    enabled: true

- assertVisible: '.*25[.,]00.* · Maya · Theo'
- tapOn: Back
- runFlow:
    file: subflows/assert-person-filter.yaml
    env:
      PERSON_NAME: Maya
- runFlow:
    file: subflows/assert-person-filter.yaml
    env:
      PERSON_NAME: Theo
