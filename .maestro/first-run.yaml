appId: app.kailiao
---
- launchApp:
    clearState: true
    clearKeychain: true
- tapOn:
    id: meaning-language-th
- tapOn:
    id: complete-first-run
- tapOn:
    id: open-talk
- assertVisible:
    id: sign-in-with-apple
