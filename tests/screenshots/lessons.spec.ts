import { randomUUID } from 'node:crypto';

import { expect, test } from './capture';
import {
  answerStep,
  listCorrectPresses,
  missQuestion,
  playUntil,
  pressEnabled,
} from '../browser/lesson-steps';

test('lesson list and lock', async ({ app, capture }) => {
  await app.open('/lessons');
  await capture('lessons');
  await app.tap('level-7-9');
  await capture('lessons-advanced');
  await app.tap('unit-7-9-people');
  await capture('lessons-units');

  await app.navigate('/lessons/3-moving');
  await expect(app.get('paywall-screen')).toBeVisible();
  await app.tap('close-screen');
  await capture('lesson-locked');
});

test('a lesson', async ({ app, capture }) => {
  test.slow();
  await app.open('/lessons');
  await app.tap('level-2');
  await app.tap('lesson-2-asking-the-way');
  await capture('lesson-intro');
  await app.tap('start-lesson');
  await capture('lesson-word');
  await app.tap('close-screen');
  await capture('lesson-leave');
  await app.tap('cancel');

  await playUntil(app, 'step-matching');
  const [firstHanzi, firstMeaning, secondHanzi, , , thirdMeaning] = await listCorrectPresses(app);
  for (const testId of [firstHanzi, firstMeaning, secondHanzi, thirdMeaning]) await app.tap(testId);
  await capture('lesson-matching');

  await playUntil(app, 'step-question');
  await missQuestion(app);
  await capture('lesson-question-missed');
  await app.tap('continue');

  await playUntil(app, 'step-fill');
  await capture('lesson-fill');
  await answerStep(app);
  await capture('lesson-fill-correct');
  await app.tap('continue');

  await playUntil(app, 'step-order');
  const [firstTile, ...laterPresses] = await listCorrectPresses(app);
  await pressEnabled(app, firstTile);
  await capture('lesson-order');
  for (const testId of laterPresses) await pressEnabled(app, testId);
  await capture('lesson-order-correct');
  await app.tap('continue');

  await playUntil(app, 'retry-badge');
  await capture('lesson-retry');
  await playUntil(app, 'lesson-summary');
  await expect(app.get('finish-lesson')).toBeEnabled();
  await capture('lesson-summary');
  await app.tap('finish-lesson');
  await capture('lessons-in-progress');
  await app.tap('tab-home');
  await capture('home-next-lesson', {
    prepare: () =>
      app.get('home-screen').getByTestId('lesson-2-restaurant').scrollIntoViewIfNeeded(),
  });
});

test('an unfinished lesson', async ({ app, capture }) => {
  await app.open('/lessons');
  await app.tap('lesson-1-hello');
  await app.tap('start-lesson');
  await playUntil(app, 'step-matching');
  await app.tap('close-screen');
  await app.tap('confirm');
  // The attempt is offered only in the meaning language that it was stored in.
  async function restoreMeaningLanguage(testId) {
    await app.updateSettings({ meaningLanguage: 'en' });
    await expect(app.get(testId)).toBeVisible();
  }
  await capture('lessons-unfinished', {
    prepare: () => restoreMeaningLanguage('start-next-lesson'),
  });
  await app.tap('lesson-1-hello');
  await capture('lesson-resume', { prepare: () => restoreMeaningLanguage('resume-lesson') });
});

test('an advanced lesson', async ({ app, capture }) => {
  await app.open('/lessons/7-9-faults-7', { account: { tier: 'plus' } });
  await capture('lesson-advanced-intro');
  await app.tap('start-lesson');
  await capture('lesson-advanced-word');
  await playUntil(app, 'step-matching');
  await capture('lesson-advanced-matching');
});

test('the list opens at the next lesson of a long level', async ({ app, capture }) => {
  app.session = await app.createAccount({ tier: 'plus' });
  const score = { correctCount: 15, wordCount: 17, completedAt: Date.now() };
  await app.callServer('POST', '/sync/lessons', {
    resetEpoch: 0,
    completions: [{ id: randomUUID(), lessonId: '7-9-crime-3', ...score }],
  });
  await app.open('/lessons', { session: app.session });
  await expect(app.get('lesson-7-9-crime-4')).toBeInViewport();
  await capture('lessons-advanced-in-progress');
  await app.navigate('/progress');
  await capture('progress-with-lesson');
});
