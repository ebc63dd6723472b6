import { readContent } from '@tests/support/read-content';

import { loadDictionary } from '@/data/dictionary/loaders';
import { createRandom } from '@/lib/random';

import { selectRoundWords } from './round';
import { canPracticeTones, getSpokenSyllables } from './spoken-syllables';

let words;
beforeAll(async () => {
  ({ words } = await loadDictionary(readContent, 'en'));
});

function selectWords(studiedIds = [], candidates = words) {
  return selectRoundWords(candidates, (id) => studiedIds.includes(id), createRandom(1));
}

test('a new learner gets ten HSK 1 words with different tone patterns', () => {
  const round = selectWords();

  const patterns = round.map((word) => String(getSpokenSyllables(word).map(({ tone }) => tone)));
  expect(new Set(patterns).size).toBe(10);
  expect(round.every((word) => word.hsk3Level === '1' && canPracticeTones(word))).toBe(true);
});

test('a learner with many words in study gets only those', () => {
  const studiedIds = words.slice(2000, 2100).map(({ id }) => id);

  const round = selectWords(studiedIds);

  expect(round).toHaveLength(10);
  expect(studiedIds).toEqual(expect.arrayContaining(round.map(({ id }) => id)));
});

test('the only word in study is in the round', () => {
  expect(selectWords(['dian4nao3']).map(({ id }) => id)).toContain('dian4nao3');
});

test('few candidates make a shorter round without repeats', () => {
  const candidates = words.filter(({ simplified }) =>
    ['电脑', '吗', '图书馆'].includes(simplified),
  );

  expect(selectWords([], candidates).map(({ simplified }) => simplified)).toEqual(['电脑']);
});
