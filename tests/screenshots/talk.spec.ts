import { expect, test } from './capture';
import { endTalk, sayAnswer, startTalk } from '../browser/talk-steps';

const PLUS_ACCOUNT = { tier: 'plus', spokenLevel: 2, trialUsed: true };

test('lobby', async ({ app, capture }) => {
  await app.open('/talk', { account: {} });
  await capture('talk-lobby-trial');
  await app.getText('See all').click();
  await app.get('open-talk-history').scrollIntoViewIfNeeded();
  await capture('talk-lobby-all-topics');
  await app.getText('Show fewer').click();

  await app.updateDevSettings({ isMicrophoneDenied: true });
  await app.tap('start-talk');
  await capture('microphone-denied');
  await app.tap('close-screen');
  await app.updateDevSettings({ isMicrophoneDenied: false });

  await app.tap('start-talk');
  await capture('talk-recording-notice');
  await app.callServer('POST', '/talks', {
    clientId: crypto.randomUUID(),
    scenarioId: 'free-talk',
  });
  await app.tap('confirm');
  await expect(app.getText('Another talk is still open')).toBeVisible();
  await capture('talk-other-talk-open');
  await app.tap('cancel');

  await app.updateDevSettings({ isOffline: true });
  await capture('talk-lobby-offline');
});

test('lobby without minutes, and an empty history', async ({ app, capture }) => {
  await app.open('/talk', { account: { tier: 'ultimate', secondsRemaining: 0, trialUsed: true } });
  await capture('talk-lobby-no-minutes');
  await app.tap('open-talk-history');
  await capture('talk-history-empty');
});

test('lobby of a guest', async ({ app, capture }) => {
  await app.open('/talk');
  await capture('talk-lobby-guest');
});

test('lobby while loading and after an error', async ({ app, capture }) => {
  const heldRoutes = [];
  await app.page.route('**/me', (route) => heldRoutes.push(route));
  await app.open('/talk', { account: {} });
  await capture('talk-lobby-loading', { isLoading: true });
  await Promise.all(heldRoutes.map((route) => route.abort().catch(() => undefined)));
  await capture('talk-lobby-error');
});

test('talk, recap and history', async ({ app, capture }) => {
  await app.open('/talk', { account: PLUS_ACCOUNT, settings: { isEnglishHelpOn: true } });
  await startTalk(app);
  await capture('talk-opening');
  await app.tap('suggestion-1');
  await capture('talk-suggestion');

  await sayAnswer(app, { suggestionIndex: 1 });
  await sayAnswer(app, { suggestionIndex: 2 });
  await app.tap('talk-level');
  await capture('talk-level-evidence');
  await app.tap('close-sheet');
  await sayAnswer(app, { suggestionIndex: 1 });
  await app.updateSettings({ isEnglishHelpOn: false });
  await sayAnswer(app, { text: '我要二碗米饭。' });
  await expect(app.get('talk-phase-idle')).toBeVisible();
  await capture('talk-correction');

  await app.updateSettings({ isPinyinShown: false, areSuggestionsShown: false });
  await capture('talk-speaking-without-help', {
    async prepare() {
      if (await app.get('talk-phase-idle').isVisible()) await app.tap('replay-slowly');
    },
  });
  await app.updateSettings({ isPinyinShown: true, areSuggestionsShown: true });
  await app.tap('report-reply');
  await capture('talk-report');
  await app.tap('close-sheet');
  await app.tap('end-talk');
  await capture('talk-end-confirmation');
  await app.tap('cancel');

  await endTalk(app);
  await capture('recap');
  await app.get('delete-talk').scrollIntoViewIfNeeded();
  await capture('recap-corrected-phrase');
  await app.tap('delete-talk');
  await capture('recap-delete');
  await app.tap('cancel');
  await app.tap('add-recap-words');
  await capture('recap-add-words');
  await app.tap('add-chosen-words');
  await app.tap('close-recap');
  await expect(app.get('toast')).toBeHidden();
  await capture('talk-lobby');

  await app.tap('scenario-free-talk');
  await app.tap('start-talk');
  await expect(app.get('talk-screen')).toBeVisible();
  await sayAnswer(app, { suggestionIndex: 2 });
  await endTalk(app);
  await app.getText('Whole talk').click();
  await capture('recap-whole-talk');
  await app.tap('close-screen');
  await app.tap('open-talk-history');
  await capture('talk-history');
  await app.tap('close-screen');
  await app.tap('tab-home');
  await capture('home-signed-in');
});

test('waiting and failing turns', async ({ app, capture }) => {
  await app.open('/talk', { account: PLUS_ACCOUNT });
  await startTalk(app);

  await app.overrideTutor({ nextTranscript: '' });
  await app.holdMicrophone();
  await expect(app.get('rejected-clip')).toBeVisible();
  await capture('talk-not-understood');

  await app.overrideTutor({ failingReplyCount: 3 });
  await app.holdMicrophone();
  await expect(app.get('failed-turn')).toBeVisible();
  await capture('talk-failed-turn');
  await app.tap('resend-turn');
  await app.tap('resend-turn');
  await expect(app.get('repeated-failure')).toBeVisible();
  await capture('talk-repeated-failure');

  await app.overrideTutor({ replyDelaySeconds: 25 });
  await app.holdMicrophone();
  await expect(app.get('talk-phase-thinking')).toBeVisible();
  await capture('talk-thinking');
});

test('recording and transcribing', async ({ app, capture }) => {
  await app.open('/talk', { account: PLUS_ACCOUNT });
  await startTalk(app);
  await app.page.route('**/turns', () => undefined);

  await app.pressMicrophone();
  await app.page.waitForTimeout(2500);
  await capture('talk-recording');
  await app.page.mouse.move(195, 400);
  await app.page.mouse.up();

  await app.pressMicrophone();
  await app.page.mouse.move(195, 400);
  await capture('talk-cancelling');
  await app.page.mouse.up();

  await app.holdMicrophone();
  await capture('talk-transcribing');
});

test('explanations in the meaning language', async ({ app, capture }) => {
  await app.open('/talk', { account: {}, settings: { meaningLanguage: 'th' } });
  await startTalk(app, 'free-talk');
  await sayAnswer(app, { text: '你好，我是叫小明。' });
  await capture('talk-explained-in-thai');
});

test('last minute', async ({ app, capture }) => {
  await app.open('/talk', { account: { ...PLUS_ACCOUNT, secondsRemaining: 60 } });
  await startTalk(app);
  await capture('talk-last-minute');
});

test('dropped connection', async ({ app, capture }) => {
  await app.open('/talk', { account: {} });
  await startTalk(app);
  await app.updateDevSettings({ isOffline: true });
  await expect(app.getText('Reconnecting')).toBeVisible();
  await capture('talk-reconnecting');
  await expect(app.get('recap-offline')).toBeVisible({ timeout: 45_000 });
  await capture('recap-offline');
  await app.updateDevSettings({ isOffline: false });
  await expect(app.get('talk-failed')).toBeVisible();
  await capture('recap-failed-and-empty');
});
