import { expect, test } from '../browser/fixtures';
import { answerQuestion, gradeFlashcard } from '../browser/practice-steps';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

test.describe('on a Thai device', () => {
  test.use({ locale: 'th-TH' });

  test('acceptance 1: a fresh install is in Thai and Home offers to start HSK 1', async ({
    app,
  }) => {
    await app.open('/', { settings: { hasCompletedFirstRun: false } });
    await app.tap('complete-first-run');

    await expect(app.get('due-card')).toContainText('การ์ดที่ต้องทบทวนวันนี้');
    await expect(app.get('due-count')).toHaveText('0');
    await expect(app.get('start-first-list')).toHaveText('เริ่มเรียน HSK 1');

    await app.tap('start-first-list');
    await expect(app.get('exercise-counter')).toHaveText('1/20');
  });
});

test('acceptance 3: Good makes a new word due in 1 day, and Again in 10 minutes', async ({
  app,
}) => {
  await app.open('/', { account: {} });
  await app.tap('start-first-list');
  const startedAt = Date.now();
  await gradeFlashcard(app, 'good');
  await gradeFlashcard(app, 'again');
  const endedAt = Date.now();
  await app.tap('close-screen');
  await expect(app.get('summary-screen')).toBeVisible();
  await app.tap('close-screen');

  async function fetchReviewedCards() {
    const { cards } = await app.callServer('GET', '/sync/cards');
    return cards
      .filter((card) => card.state !== 'new')
      .sort((first, second) => first.dueAt - second.dueAt);
  }
  await expect.poll(fetchReviewedCards).toHaveLength(2);
  const [againCard, goodCard] = await fetchReviewedCards();
  expect(goodCard.dueAt).toBeGreaterThanOrEqual(startedAt + DAY_MS);
  expect(goodCard.dueAt).toBeLessThanOrEqual(endedAt + DAY_MS);
  expect(againCard.dueAt).toBeGreaterThanOrEqual(startedAt + 10 * MINUTE_MS);
  expect(againCard.dueAt).toBeLessThanOrEqual(endedAt + 10 * MINUTE_MS);
});

test('a guest keeps offline quiz answers when the app is killed mid-round', async ({ app }) => {
  await app.open('/practice/session?mode=quiz', { devSettings: { isOffline: true } });
  await app.tap('learn-new-words');
  await answerQuestion(app, { isCorrect: true });
  await app.tap('continue');
  await expect(app.get('exercise-counter')).toHaveText('2/10');
  await answerQuestion(app, { isCorrect: false });

  await app.page.goto('/');

  await expect(app.get('due-count')).toHaveText('18', { timeout: 60_000 });
  await expect(app.get('streak')).toContainText('1');
});
