# "wine", free and within 20 km.
appId: ${APP_ID}
---
- runFlow: steps/choose-stellenbosch.yml
- tapOn: Search
- tapOn: Search by name
- inputText: wine
- tapOn: Filters
- tapOn: Free \(\d+\)
- tapOn:
    id: distance-slider
    point: 44%,50%
- assertVisible: 20 km
- tapOn: Show \d+ results?
- assertVisible: \d+ found
- assertVisible: Within 20 km
