import { expect, test } from './capture';
import { answerQuestion, gradeFlashcard } from '../browser/practice-steps';

const DAY_MS = 86_400_000;

test('flashcards', async ({ app, capture }) => {
  await app.open('/practice', { settings: { dailyNewWordCap: 5 } });
  await capture('practice-tab-empty');
  await app.tap('start-first-list');
  await gradeFlashcard(app, 'again');
  await gradeFlashcard(app, 'good');
  await capture('flashcard-front');
  await app.tap('show-answer');
  await capture('flashcard-back');
  await app.tap('grade-again');
  await gradeFlashcard(app, 'easy');
  await gradeFlashcard(app, 'good');
  await capture('practice-summary');
  await app.tap('retry-missed');
  await app.tap('show-answer');
  await capture('flashcard-extra-practice');
  await app.tap('close-screen');
  await app.tap('tab-home');
  await capture('home-nothing-due');
  await app.get('due-card').getByRole('button').click();
  await capture('practice-cap-reached');
  await app.tap('change-cap');
  await capture('daily-cap-sheet');
});

test('a celebrated summary', async ({ app, capture }) => {
  await app.open('/practice');
  await app.tap('start-first-list');
  await gradeFlashcard(app, 'good');
  await app.tap('close-screen');
  await capture('practice-summary-celebrated');
});

test('quiz', async ({ app, capture }) => {
  await app.open('/practice/session?mode=quiz&listId=hsk3-3');
  await capture('practice-nothing-due');
  await app.tap('learn-new-words');
  await expect(app.get('quiz-screen')).toBeVisible();
  for (let index = 0; index < 3; index += 1) {
    await expect(app.get('exercise-counter')).toHaveText(`${index + 1}/10`);
    const direction = await app.get('quiz-screen').getByRole('heading').getAttribute('data-testid');
    await capture(`quiz-${direction}`);
    await answerQuestion(app, { isCorrect: direction === 'meaning-to-hanzi' });
    await capture(`quiz-${direction}-answered`);
    await app.tap('continue');
  }
});

test('progress', async ({ app, capture }) => {
  const now = Date.now();
  await app.page.clock.setSystemTime(now - 5 * DAY_MS);
  await app.open('/progress', { settings: { dailyNewWordCap: 12 } });
  await capture('progress-empty');
  await app.tap('start-first-list');
  await expect(app.get('flashcard-screen')).toBeVisible();
  await app.tap('close-screen');
  for (const [daysAgo, cardCount] of [
    [5, 12],
    [2, 22],
    [1, 8],
    [0, 6],
  ]) {
    await app.page.clock.setSystemTime(now - daysAgo * DAY_MS);
    await app.navigate('/practice/session');
    for (let index = 0; index < cardCount; index += 1) {
      await gradeFlashcard(app, index % 3 === 0 ? 'easy' : 'good');
    }
    if (await app.get('flashcard-screen').isVisible()) await app.tap('close-screen');
    await expect(app.get('summary-screen')).toBeVisible();
    await app.tap('close-screen');
  }
  await capture('progress');
  await capture('progress-forecast', {
    prepare: () => app.get('forecast').scrollIntoViewIfNeeded(),
  });
  await capture('progress-levels', {
    prepare: () => app.get('level-hsk3-3').scrollIntoViewIfNeeded(),
  });
  await app.navigate('/');
  await capture('home-cards-due');
  await app.tap('tab-practice');
  await capture('practice-tab');
  await capture('practice-tab-skills', {
    prepare: () => app.get('open-practice-tests').scrollIntoViewIfNeeded(),
  });
});

test('reminder', async ({ app, capture }) => {
  await app.open('/settings', { settings: { isReminderOn: true } });
  await expect(app.get('reminder-blocked')).toBeAttached();
  await capture('reminder-blocked', {
    prepare: () => app.get('reminder-time').scrollIntoViewIfNeeded(),
  });
});
