import { AppDriver } from '../browser/app-driver';
import { expect, test } from '../browser/fixtures';
import {
  answerQuestion,
  showNextQuestion,
  startTest,
  submitTest,
} from '../browser/practice-test-steps';

async function expectUltimateOffer(app) {
  await expect(app.getText('Practice tests come with Ultimate')).toBeVisible();
  await expect(app.get('plan-ultimate')).toBeChecked();
}

async function countSavedAnswers(app) {
  const [row] = await app.page.evaluate(() =>
    window.kailiao.queryDatabase('SELECT test_json FROM unfinished_tests'),
  );
  return JSON.parse(row.test_json).questions.filter((question) => question.selectedWordId).length;
}

test('acceptance 12: a Plus user opens a practice test and the Paywall offers Ultimate', async ({
  app,
}) => {
  await app.open('/practice', { account: { tier: 'plus' } });

  await app.tap('open-practice-tests');
  await app.tap('test-level-hsk3-1');

  await expectUltimateOffer(app);
});

test('a deep link to a locked test opens the Paywall, and the test after a purchase', async ({
  app,
}) => {
  await app.open('/practice-tests/hsk2-3', { account: {} });
  await expectUltimateOffer(app);

  await app.tap('purchase');
  await app.tap('continue');

  await expect(app.get('test-intro')).toContainText('not an official HSK paper');
});

test('a test survives a relaunch, and its result reaches another device', async ({
  app,
  browser,
}) => {
  await app.open('/practice-tests/hsk3-1', { account: { tier: 'ultimate' } });
  await startTest(app);
  await expect.poll(() => app.getPlayedAudio()).toHaveLength(1);
  await answerQuestion(app, { isCorrect: true });
  await showNextQuestion(app);
  const selectedOption = await answerQuestion(app, { isCorrect: false });
  await expect.poll(() => countSavedAnswers(app)).toBe(2);
  await expect.poll(() => app.readCountdown('test-countdown')).toBeLessThanOrEqual(295);
  const remainingSeconds = await app.readCountdown('test-countdown');

  await app.page.reload();
  await expect(app.get('exercise-counter')).toHaveText('2/20', { timeout: 60_000 });
  await expect(selectedOption).toBeChecked();
  expect(await app.readCountdown('test-countdown')).toBeLessThanOrEqual(remainingSeconds);
  await submitTest(app);
  await expect
    .poll(async () => (await app.callServer('GET', '/sync/test-attempts')).attempts)
    .toMatchObject([{ level: 'hsk3-1', score: 1, total: 20 }]);

  const otherDevice = new AppDriver(await browser.newPage());
  await otherDevice.open('/practice-tests', { session: app.session });
  await otherDevice.tap('attempt-row');
  await expect(otherDevice.get('score-listening')).toContainText('1/8');
  await expect(otherDevice.getText('You chose')).toHaveCount(1);
  await otherDevice.page.close();
});
