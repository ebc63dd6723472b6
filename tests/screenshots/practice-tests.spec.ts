import { expect, test } from './capture';
import {
  answerQuestion,
  showNextQuestion,
  startTest,
  submitTest,
} from '../browser/practice-test-steps';

const ULTIMATE = { account: { tier: 'ultimate' } };

/** Captures can take longer than a test's time limit. */
async function freezeClock(app, offsetMs = 0) {
  await app.page.clock.setFixedTime((await app.page.evaluate(() => Date.now())) + offsetMs);
}

/** A change of language loads the dictionary again, after which an open sheet fades in again. */
async function waitForSheet(app) {
  await expect(app.get('question-navigator')).toBeVisible();
  await app.page.waitForFunction(() =>
    document.getAnimations().every(({ playState }) => playState !== 'running'),
  );
}

test('locked practice tests', async ({ app, capture }) => {
  await app.open('/practice-tests', { account: { tier: 'plus' } });
  await expect(app.get('unlock-tests')).toBeVisible();
  await capture('tests-locked');

  await app.navigate('/practice-tests/hsk3-7-9');
  await expect(app.get('paywall-screen')).toBeVisible();
  await app.tap('close-screen');
  await expect(app.get('test-locked')).toBeVisible();
  await capture('tests-locked-link');
});

test('a practice test', async ({ app, capture }) => {
  await app.open('/practice-tests', ULTIMATE);
  await app.tap('test-level-hsk3-2');
  await expect(app.get('test-intro')).toBeVisible();
  await capture('tests-intro');

  await freezeClock(app);
  await startTest(app);
  await answerQuestion(app, { isCorrect: false });
  await capture('tests-listening');
  for (let index = 1; index <= 20; index += 1) {
    await showNextQuestion(app);
    if (index === 10) await capture('tests-reading');
    if (index !== 3) await answerQuestion(app, { isCorrect: index !== 12 });
  }

  await freezeClock(app, 312_000);
  await app.tap('open-navigator');
  await capture('tests-navigator', { prepare: () => waitForSheet(app) });
  await app.tap('finish-test');
  await capture('tests-confirm', { prepare: () => waitForSheet(app) });
  await app.tap('cancel');

  await app.tap('close-screen');
  await capture('tests-leave');
  await app.tap('confirm');
  await expect(app.get('unfinished-test')).toBeVisible();
  await capture('tests-unfinished');

  await app.tap('resume-test');
  await submitTest(app);
  await capture('tests-result');
  await app.tap('close-screen');
  await expect(app.get('attempt-row')).toBeAttached();
  await capture('tests-picker');
  await capture('tests-attempts', {
    prepare: () => app.get('attempt-row').scrollIntoViewIfNeeded(),
  });
});

test('a practice test without audio', async ({ app, capture }) => {
  await app.open('/practice-tests/hsk2-1', ULTIMATE);
  let resolveDownload;
  const downloadPromise = new Promise((resolve) => (resolveDownload = resolve));
  await app.page.route('**/media/audio/*', (route) => downloadPromise.then(() => route.abort()));
  await app.tap('start-test');
  await capture('tests-downloading', {
    // The download times out before the last variant.
    async prepare() {
      if (await app.get('audio-failed').isVisible()) await app.tap('start-test');
    },
  });
  resolveDownload();
  await expect(app.get('audio-failed')).toBeVisible();
  await capture('tests-audio-failed');

  await app.updateDevSettings({ isOffline: true });
  await expect(app.get('listening-excluded')).toBeVisible();
  await capture('tests-offline');

  await freezeClock(app);
  await startTest(app);
  await answerQuestion(app, { isCorrect: true });
  for (let index = 1; index < 20; index += 1) {
    await showNextQuestion(app);
    await answerQuestion(app, { isCorrect: true });
  }
  await freezeClock(app, 300_000);
  await expect(app.get('timed-out')).toBeVisible();
  await capture('tests-perfect-timed-out');
});
