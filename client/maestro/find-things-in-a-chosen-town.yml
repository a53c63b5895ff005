# With location denied, a chosen town gives a feed with distances.
appId: ${APP_ID}
---
- launchApp:
    clearState: true
    permissions:
      location: deny
- tapOn: Use my location
- assertVisible: Where to\?
- tapOn: Search for a town
- inputText: Stell
- tapOn: Stellenbosch.*
- assertVisible: 'Change location: Stellenbosch'
- assertVisible: .*\d+ k?m.*
