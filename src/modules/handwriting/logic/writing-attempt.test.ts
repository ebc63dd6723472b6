import { applyVerdict, isFlawless, NEW_ATTEMPT, showHint } from './writing-attempt';

function applyVerdicts(...verdicts) {
  return verdicts.reduce(applyVerdict, NEW_ATTEMPT);
}

test('two misses show no hint', () => {
  expect(applyVerdicts('shape', 'order').isHintShown).toBe(false);
});

test('three misses on one stroke show the hint', () => {
  expect(applyVerdicts('shape', 'order', 'direction').isHintShown).toBe(true);
});

test('misses are counted per stroke', () => {
  expect(applyVerdicts('shape', 'shape', 'correct', 'shape').isHintShown).toBe(false);
});

test('an attempt with a hint is not flawless', () => {
  expect(isFlawless(applyVerdict(showHint(NEW_ATTEMPT), 'correct'))).toBe(false);
});
