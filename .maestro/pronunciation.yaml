appId: app.kailiao
name: A guest answers a word of the tone listening drill
---
- launchApp
- runFlow:
    when:
      visible:
        id: first-run-screen
    commands:
      - tapOn:
          id: complete-first-run
- openLink: kailiao://tones
- tapOn:
    id: listen-instead
- tapOn:
    id: tone-option-0-1
- tapOn:
    id: tone-option-1-4
    optional: true
- tapOn:
    id: check-tones
- tapOn:
    id: continue
- assertVisible: 2/10
