appId: app.kailiao
---
- launchApp:
    clearState: true
- tapOn:
    id: complete-first-run
- tapOn:
    id: tab-lists
- scrollUntilVisible:
    element:
      id: list-hsk3-7-9
- tapOn:
    id: list-hsk3-7-9
- assertVisible:
    id: word-count
- tapOn:
    id: open-search
- inputText: xue xiao
- tapOn:
    id: word-row-xue2xiao4
- tapOn:
    id: play-audio
- tapOn:
    id: replay-strokes
- tapOn:
    id: add-word
- assertVisible:
    id: remove-word
