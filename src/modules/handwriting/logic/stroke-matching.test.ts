import { readContent } from '@tests/support/read-content';
import { jitterStroke, sampleCharacters } from '@tests/support/stroke-jitter';

import { loadStrokes } from '@/data/strokes/loaders';
import { createRandom } from '@/lib/random';

import { matchStroke } from './stroke-matching';

describe('over 200 characters', () => {
  let characters;
  beforeAll(async () => {
    characters = await sampleCharacters(200, createRandom(7));
  });

  /** `selectLine` returns what is drawn for the stroke at `index`, or undefined to leave it out. */
  function calculateAcceptedShare(selectLine) {
    const random = createRandom(11);
    const verdicts = characters.flatMap((strokes) =>
      strokes.flatMap((_, index) => {
        const line = selectLine(strokes, index, random);
        return line ? [matchStroke(jitterStroke(line, random), strokes, index)] : [];
      }),
    );
    return verdicts.filter((verdict) => verdict === 'correct').length / verdicts.length;
  }

  test('at least 95% of jittered strokes are accepted', () => {
    const share = calculateAcceptedShare((strokes, index) => strokes[index].median);

    expect(share).toBeGreaterThanOrEqual(0.95);
  });

  test('at least 95% of reversed strokes are rejected', () => {
    const share = calculateAcceptedShare((strokes, index) => [...strokes[index].median].reverse());

    expect(share).toBeLessThanOrEqual(0.05);
  });

  test('at least 95% of strokes drawn one too early are rejected', () => {
    const share = calculateAcceptedShare((strokes, index) => strokes[index + 1]?.median);

    expect(share).toBeLessThanOrEqual(0.05);
  });

  test('at least 95% of strokes drawn two too early are rejected', () => {
    const share = calculateAcceptedShare((strokes, index) => strokes[index + 2]?.median);

    expect(share).toBeLessThanOrEqual(0.05);
  });
});

describe('the first stroke of 十', () => {
  let strokes;
  beforeAll(async () => {
    strokes = await loadStrokes(readContent, '十');
  });

  test('drawn as the vertical is out of order', () => {
    expect(matchStroke(strokes[1].median, strokes, 0)).toBe('order');
  });

  test('drawn from the right has the wrong direction', () => {
    expect(matchStroke([...strokes[0].median].reverse(), strokes, 0)).toBe('direction');
  });

  test('drawn along the bottom is in the wrong position', () => {
    const shiftedLine = strokes[0].median.map(([x, y]) => [x, y + 400]);

    expect(matchStroke(shiftedLine, strokes, 0)).toBe('position');
  });

  test('drawn as a zigzag has the wrong shape', () => {
    const zigzag = [100, 300, 500, 700, 900].map((x, index) => [x, index % 2 ? 150 : 750]);

    expect(matchStroke(zigzag, strokes, 0)).toBe('shape');
  });

  test('drawn as a single point has the wrong shape', () => {
    expect(matchStroke([[512, 450]], strokes, 0)).toBe('shape');
  });
});
