import { test } from './capture';
import { drawLines, readMedians } from '../browser/handwriting-steps';

test('handwriting', async ({ app, capture }) => {
  const medians = await readMedians('电');
  await app.open('/handwriting?wordId=dian4nao3');
  await drawLines(app, medians.slice(0, 2));
  await capture('handwriting-outline');

  await drawLines(app, medians.slice(2));
  await capture('handwriting-complete');

  await app.tap('next-step');
  await drawLines(app, [medians[0], medians[4], medians[4], medians[4]]);
  await capture('handwriting-memory-hint');

  await drawLines(app, medians.slice(1));
  await app.tap('next-step');
  await app.tap('skip-step');
  await app.tap('skip-step');
  await capture('handwriting-summary');
});
