import { getExpectedCurves, getLearnerCurves, LEVEL_RANGE } from './pitch-curves';

test('a third tone rises again only at the end of a word', () => {
  const [nonFinalCurve] = getExpectedCurves([3, 1]);
  const [, finalCurve] = getExpectedCurves([1, 3]);

  expect(nonFinalCurve.at(-1)).toBeLessThan(1.5);
  expect(finalCurve.at(-1)).toBeGreaterThan(3);
});

test('a neutral tone is higher after a third tone than after a fourth', () => {
  expect(getExpectedCurves([3, 5])[1][0]).toBeGreaterThan(getExpectedCurves([4, 5])[1][0]);
});

test('a correct syllable lies on its expected curve, whatever the other one does', () => {
  const [correctCurve, incorrectCurve] = getLearnerCurves([
    { tone: 1, verdict: 'correct', semitones: [2.3, 2.3] },
    { tone: 1, verdict: 'incorrect', semitones: [-2.3, -2.3] },
  ]);

  expect(correctCurve[0]).toBeCloseTo(4.8);
  expect(incorrectCurve[0]).toBeCloseTo(2.8);
});

test('a range wider than the chart is scaled to fit', () => {
  const [curve] = getLearnerCurves([{ tone: 1, verdict: 'incorrect', semitones: [12, -12] }]);

  expect(curve[0]).toBeCloseTo(LEVEL_RANGE.maximum);
  expect(curve[1]).toBeCloseTo(LEVEL_RANGE.minimum);
});

test('an untracked syllable has no curve and does not move the other', () => {
  const curves = getLearnerCurves([
    { tone: 1, verdict: 'unsure', semitones: [0, 0] },
    { tone: 3, verdict: 'unsure', semitones: [] },
  ]);

  expect(curves).toEqual([[expect.closeTo(4.8), expect.closeTo(4.8)], []]);
});
