appId: ${APP_ID}
---
- launchApp:
    clearState: true
    permissions:
      location: deny
- tapOn: Choose a town instead
- tapOn: Search for a town
- inputText: Stell
- tapOn: Stellenbosch.*
- assertVisible: 'Change location: Stellenbosch'
