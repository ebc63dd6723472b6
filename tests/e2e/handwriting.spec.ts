import { expect, test } from '../browser/fixtures';
import { drawLines, readMedians } from '../browser/handwriting-steps';

test('an offline guest writes a character over its outline, then from memory', async ({ app }) => {
  const medians = await readMedians('大');
  await app.open('/handwriting?wordId=da4', { devSettings: { isOffline: true } });

  await drawLines(app, medians);
  await app.tap('next-step');
  await expect(app.get('writing-word')).not.toContainText('大');
  await drawLines(app, medians);
  await app.tap('next-step');

  await expect(app.get('from-memory')).toContainText('1/1');
});

test('a miss says why, and the third shows a hint', async ({ app }) => {
  const [firstMedian, secondMedian] = await readMedians('大');
  await app.open('/handwriting?wordId=da4');

  await drawLines(app, [[...firstMedian].reverse()]);
  await expect(app.get('writing-feedback')).toContainText('other end');
  await drawLines(app, [secondMedian, secondMedian]);

  await expect(app.get('writing-feedback')).toContainText('comes later');
  await expect(app.get('stroke-hint')).toBeVisible();
});
