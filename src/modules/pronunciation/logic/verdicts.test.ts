import { getSpokenSyllables } from './spoken-syllables';
import { getWordVerdict, judgeSyllables, selectTip } from './verdicts';

const READINGS = {
  xuéxiào: ['xue2', 'xiao4'],
  kěyǐ: ['ke3', 'yi3'],
  lǎoshī: ['lao3', 'shi1'],
  zhuōzi: ['zhuo1', 'zi5'],
  hǎo: ['hao3'],
};

function judgeWord(pinyin, heardTones) {
  return judgeSyllables(
    getSpokenSyllables({ pinyin, syllables: READINGS[pinyin] }),
    heardTones.map((heardTone) => ({ heardTone, semitones: [] })),
  );
}

test.each([
  ['xuéxiào', [2, 4], 'correct'],
  ['xuéxiào', [2, null], 'unsure'],
  ['xuéxiào', [null, 1], 'incorrect'],
  ['kěyǐ', [2, 3], 'correct'],
  ['kěyǐ', [3, 3], 'incorrect'],
  ['zhuōzi', [1, 4], 'correct'],
  ['zhuōzi', [1, null], 'correct'],
])('%s heard as %j is %s', (pinyin, heardTones, expected) => {
  expect(getWordVerdict(judgeWord(pinyin, heardTones))).toBe(expected);
});

test.each([
  ['xuéxiào', [2, 1], 'falling', 'xiào'],
  ['xuéxiào', [1, 1], 'rising', 'xué'],
  ['xuéxiào', [3, 4], 'risingEarly', 'xué'],
  ['kěyǐ', [3, 3], 'sandhi', 'kě'],
  ['lǎoshī', [2, 1], 'low', 'lǎo'],
  ['lǎoshī', [3, 4], 'flat', 'shī'],
  ['hǎo', [2], 'lower', 'hǎo'],
  ['hǎo', [1], 'dipping', 'hǎo'],
])('%s heard as %j gets the tip %s for %s', (pinyin, heardTones, name, syllableText) => {
  expect(selectTip(judgeWord(pinyin, heardTones))).toEqual({ name, syllableText });
});

test('a syllable without a verdict gets no tip', () => {
  expect(selectTip(judgeWord('xuéxiào', [2, null]))).toBeNull();
});
