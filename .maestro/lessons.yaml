appId: app.kailiao
name: Start the first lesson, leave it and meet the lock
---
- launchApp:
    clearState: true
- tapOn:
    id: complete-first-run
- tapOn:
    id: tab-lessons
- tapOn:
    id: start-next-lesson
- assertVisible:
    id: grammar-note
- tapOn:
    id: start-lesson
- repeat:
    times: 4
    commands:
      - tapOn:
          id: continue
- assertVisible:
    id: step-matching
- tapOn:
    id: close-screen
- tapOn:
    id: confirm
- tapOn:
    id: lesson-1-family
- assertVisible:
    id: paywall-screen
