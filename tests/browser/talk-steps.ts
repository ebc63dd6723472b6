import { expect } from '@playwright/test';

import type { AppDriver } from './app-driver';

/** Starts a talk from the lobby, as an account that has not seen the recording notice yet. */
export async function startTalk(app: AppDriver, scenarioId = 'eating-out') {
  await app.tap(`scenario-${scenarioId}`);
  const playedCount = (await app.getPlayedAudio()).length;
  await app.tap('start-talk');
  await app.tap('confirm');
  // An answer that begins before the opening line would cancel its playback.
  await expect.poll(async () => (await app.getPlayedAudio()).length).toBeGreaterThan(playedCount);
}

/** Runs `start`, and checks the first value that the talk's countdown shows. */
export async function expectInitialCountdown(
  app: AppDriver,
  expectedText: string,
  start: () => Promise<void>,
) {
  const readTexts = await app.recordValues('talk-countdown');
  await start();
  await expect.poll(async () => (await readTexts())[0]).toBe(expectedText);
}

/** Says the suggestion at `suggestionIndex`, or `text`, and waits until the turn is stored. */
export async function sayAnswer(app: AppDriver, { suggestionIndex = 0, text = '' } = {}) {
  const storedReplyCount = await app.get('report-reply').count();
  await app.updateDevSettings({
    clipSource: text ? 'text' : 'suggestion',
    clipText: text,
    suggestionIndex,
  });
  await app.holdMicrophone();
  await expect(app.get('report-reply')).toHaveCount(storedReplyCount + 1);
}

export async function endTalk(app: AppDriver) {
  await app.tap('end-talk');
  await app.tap('confirm');
  await expect(app.get('recap-screen')).toBeVisible();
}
