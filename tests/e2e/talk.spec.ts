import { expect, test } from '../browser/fixtures';
import { endTalk, sayAnswer, startTalk } from '../browser/talk-steps';

test('acceptance 8: from level 2.0, an estimate of 4.0 shows 2.3', async ({ app }) => {
  await app.open('/talk', { account: { spokenLevel: 2 } });
  await startTalk(app);
  await app.overrideTutor({ nextEstimate: 4 });

  await sayAnswer(app);

  await expect(app.get('talk-level')).toHaveAccessibleName('Level 2.3, Up 0.3');
});

test('acceptance 10: the recap lists each phrase with pinyin and playable audio', async ({
  app,
}) => {
  await app.open('/talk', { account: {} });
  await startTalk(app);
  await sayAnswer(app, { text: '我们三个人。' });
  await sayAnswer(app, { text: '我想喝一杯茶。' });

  await endTalk(app);

  await expect(app.get('recap-phrase')).toHaveText([/wǒmen.*rén/, /xiǎng.*chá/]);
  for (const playButton of await app.get('play-tutor').all()) {
    const playedCount = (await app.getPlayedAudio()).length;
    await playButton.click();
    await expect
      .poll(async () => (await app.getPlayedAudio())[playedCount]?.durationSeconds)
      .toBeGreaterThan(0.5);
  }
});

test('a talk works with its socket down', async ({ app }) => {
  await app.page.routeWebSocket(/\/socket/, (socket) => socket.close());
  await app.open('/talk', { account: {} });
  await startTalk(app);

  await sayAnswer(app);

  await expect.poll(async () => (await app.getPlayedAudio()).length).toBe(2);
});

test('a failed turn can be sent again', async ({ app }) => {
  await app.open('/talk', { account: {} });
  await startTalk(app);
  await app.overrideTutor({ failingReplyCount: 1 });
  await app.holdMicrophone();
  await expect(app.getText('Tutor didn’t answer, try again')).toBeVisible();

  await app.tap('resend-turn');

  await expect(app.get('report-reply')).toHaveCount(2);
});

test('at zero the tutor says goodbye and the recap opens', async ({ app }) => {
  await app.open('/talk', { account: { tier: 'plus', secondsRemaining: 6, trialUsed: true } });

  await startTalk(app);

  await expect(app.get('recap-screen')).toBeVisible({ timeout: 45_000 });
  await expect.poll(() => app.getPlayedAudio()).toHaveLength(2);
  expect((await app.callServer('GET', '/me')).entitlement.secondsRemaining).toBe(0);
});

test('a drop of over 20 seconds fails the talk, and its recap opens on reconnect', async ({
  app,
}) => {
  await app.open('/talk', { account: {} });
  await startTalk(app);
  await sayAnswer(app);

  await app.updateDevSettings({ isOffline: true });
  await expect(app.get('recap-offline')).toBeVisible({ timeout: 45_000 });
  await app.updateDevSettings({ isOffline: false });

  await expect(app.get('talk-failed')).toBeVisible();
  await expect(app.get('recap-phrase')).toHaveCount(1);
});

test('a word added from the recap is a target word, and counts as spoken', async ({ app }) => {
  await app.open('/talk', { account: { tier: 'plus' } });
  await startTalk(app);
  await sayAnswer(app, { text: '我们三个人。' });
  await endTalk(app);

  await app.tap('add-recap-words');
  await app.tap('add-chosen-words');
  await app.tap('close-recap');

  await expect(app.get('target-words')).toContainText('我们');
  await app.tap('tab-home');
  await expect(app.get('words-spoken')).toContainText('4');
});
