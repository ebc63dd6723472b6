# Run against `npm run dev`, signed in, with the developer menu set to "First suggestion".
appId: app.kailiao
---
- launchApp:
    permissions:
      microphone: allow
- tapOn:
    id: tab-talk
- tapOn:
    id: scenario-eating-out
- tapOn:
    id: start-talk
- tapOn:
    id: confirm
    optional: true
- assertVisible:
    id: talk-countdown
- longPressOn:
    id: microphone-button
- assertVisible:
    id: learner-bubble
- tapOn:
    id: end-talk
- tapOn:
    id: confirm
- assertVisible:
    id: recap-phrase
