import { readFile } from 'node:fs/promises';

import { AppDriver } from '../../browser/app-driver';
import { expect, test } from '../../browser/fixtures';
import { gradeFlashcard } from '../../browser/practice-steps';

const REVIEWED_CARD_COUNT = 50;
const GRADE_NAMES = ['good', 'easy', 'hard', 'again'];

async function signInFromSettings(app: AppDriver, loginName: string) {
  await app.navigate('/settings');
  await app.tap('settings-sign-in');
  await app.signIn(loginName);
  await expect(app.get('sync-status')).toContainText('Everything is synced');
}

async function reviewRound(app: AppDriver, cardCount: number) {
  await expect(app.get('exercise-counter')).toHaveText(`1/${cardCount}`);
  for (let index = 0; index < cardCount; index += 1) {
    await gradeFlashcard(app, GRADE_NAMES[index % GRADE_NAMES.length]);
  }
  await expect(app.get('summary-screen')).toBeVisible();
}

/** Returns the device's own reviewed cards, with every field of their schedules. */
function readReviewedCards(app: AppDriver) {
  const sql = "SELECT * FROM cards WHERE state <> 'new' ORDER BY word_id";
  return app.page.evaluate((query) => window.kailiao.queryDatabase(query), sql);
}

test('acceptance 11: 50 cards reviewed on device A appear on device B after sign-in', async ({
  app: deviceA,
  browser,
}) => {
  test.slow();
  await deviceA.open('/', { settings: { dailyNewWordCap: REVIEWED_CARD_COUNT } });
  await signInFromSettings(deviceA, 'Returning learner');
  // This login keeps its progress between test runs.
  await deviceA.tap('reset-progress');
  await deviceA.tap('confirm');
  await expect(deviceA.get('confirm-sheet')).toBeHidden();
  await deviceA.tap('close-screen');
  await deviceA.tap('start-first-list');
  await reviewRound(deviceA, 30);
  await deviceA.tap('keep-going');
  await reviewRound(deviceA, 20);
  await deviceA.tap('finish-practice');
  await expect
    .poll(async () => (await readReviewedCards(deviceA)).filter((card) => card.is_dirty))
    .toEqual([]);
  await deviceA.tap('open-settings');
  await expect(deviceA.get('sync-status')).toContainText('Everything is synced');

  const deviceB = new AppDriver(await (await browser.newContext()).newPage());
  await deviceB.open();
  await signInFromSettings(deviceB, 'Returning learner');

  await expect.poll(() => readReviewedCards(deviceB)).toHaveLength(REVIEWED_CARD_COUNT);
  expect(await readReviewedCards(deviceB)).toEqual(await readReviewedCards(deviceA));
  await deviceB.tap('close-screen');
  await expect(deviceB.get('streak')).toContainText('1');
  await deviceB.page.context().close();
});

test('a guest’s words follow them into an account, export, and go with it', async ({ app }) => {
  await app.open('/words/dian4nao3');
  await app.tap('add-word');
  await expect(app.get('remove-word')).toBeVisible();
  await signInFromSettings(app, 'New learner');
  await expect
    .poll(async () => (await app.callServer('GET', '/sync/cards')).cards)
    .toMatchObject([{ wordId: 'dian4nao3' }]);

  const downloadPromise = app.page.waitForEvent('download');
  await app.tap('export-words');
  expect(await readFile(await (await downloadPromise).path(), 'utf8')).toContain('"电脑"');

  await app.tap('delete-account');
  await app.tap('confirm');
  await expect(app.get('settings-sign-in')).toBeVisible();
  await expect(app.get('export-words')).toContainText('Add words to study');
});
