import { calculateChartPoints } from './level-chart';

const BOX = { width: 100, height: 60 };

test('a rising level runs from the bottom left to the top right', () => {
  expect(calculateChartPoints([1, 3], BOX)).toEqual([
    { x: 0, y: 60 },
    { x: 100, y: 0 },
  ]);
});

test('an unchanged level is a line through the middle', () => {
  const points = calculateChartPoints([2, 2], BOX);

  expect(points.map(({ y }) => Math.round(y))).toEqual([30, 30]);
});
