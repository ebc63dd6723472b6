appId: app.kailiao
---
- launchApp:
    clearState: true
- tapOn:
    id: complete-first-run
- openLink: kailiao://words/dian4nao3
- tapOn:
    id: add-word
- openLink: kailiao://settings
- scrollUntilVisible:
    element:
      id: appearance
- tapOn:
    id: appearance
- tapOn:
    id: appearance-dark
- scrollUntilVisible:
    element:
      id: reset-progress
- assertVisible: '.*1 word, as a CSV file for Anki.*'
- tapOn:
    id: reset-progress
- tapOn:
    id: confirm
- assertVisible: '.*Add words to study.*'
