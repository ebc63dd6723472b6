# Runs against the dev entry point, whose store is a fake.
appId: app.kailiao
name: Sign in from the Paywall, buy Ultimate and see it in Settings
---
- launchApp:
    clearState: true
- tapOn:
    id: complete-first-run
- openLink: kailiao://paywall?reason=practice-test
- tapOn:
    id: segment-monthly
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
- assertVisible:
    id: plan-activated
- tapOn:
    id: continue
- tapOn:
    id: open-settings
- scrollUntilVisible:
    element:
      id: subscription-row
- tapOn:
    id: subscription-row
- assertVisible:
    id: subscription-sheet
