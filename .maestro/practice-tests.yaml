# Runs against the dev entry point, whose store is a fake.
appId: app.kailiao
name: Unlock a practice test, resume it after a relaunch and see the result
---
- launchApp:
    clearState: true
- tapOn:
    id: complete-first-run
- openLink: kailiao://practice-tests/hsk3-1
- tapOn:
    id: purchase
- tapOn:
    id: sign-in-with-apple
- tapOn:
    text: Continue
    optional: true
- tapOn: New learner.*
- tapOn:
    id: purchase
- tapOn:
    id: continue
- tapOn:
    id: start-test
- extendedWaitUntil:
    visible:
      id: test-countdown
    timeout: 60000
- tapOn:
    id: option-.*
- tapOn:
    id: next-question
- stopApp
- launchApp
- openLink: kailiao://practice-tests
- tapOn:
    id: resume-test
- assertVisible: 2/20
- tapOn:
    id: open-navigator
- assertVisible: Question 1, answered
- tapOn:
    id: finish-test
- tapOn:
    id: submit-test
- assertVisible:
    id: test-score
- tapOn:
    id: study-missed-words
- assertVisible:
    id: extra-practice-note
