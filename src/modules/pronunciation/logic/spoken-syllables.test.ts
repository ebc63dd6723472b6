import { canPracticeTones, getSpokenSyllables, isAcceptedTone } from './spoken-syllables';

function createReading(pinyin, numberedPinyin) {
  return { pinyin, syllables: numberedPinyin.split(' ') };
}

test.each([
  ['nǐ hǎo', 'ni3 hao3', ['nǐ', 'hǎo'], [2, 3]],
  ['yìqǐ', 'yi4 qi3', ['yì', 'qǐ'], [4, 3]],
  ['búshì', 'bu2 shi4', ['bú', 'shì'], [2, 4]],
  ['jiějie', 'jie3 jie5', ['jiě', 'jie'], [3, 5]],
  ['nǎr', 'na3 r5', ['nǎr'], [3]],
  ['yǒudiǎnr', 'you3 dian3 r5', ['yǒu', 'diǎnr'], [2, 3]],
  ["nǚ'ér", 'nv3 er2', ['nǚ', 'ér'], [3, 2]],
  ['shéi/shuí', 'shei2', ['shéi'], [2]],
])('%s is split into its spoken syllables', (pinyin, numberedPinyin, texts, tones) => {
  const syllables = getSpokenSyllables(createReading(pinyin, numberedPinyin));

  expect(syllables.map(({ text }) => text)).toEqual(texts);
  expect(syllables.map(({ tone }) => tone)).toEqual(tones);
});

test.each([
  ['yǒudiǎnr', 'you3 dian3 r5', true],
  ['zhuōzi', 'zhuo1 zi5', true],
  ['de', 'de5', false],
  ['túshūguǎn', 'tu2 shu1 guan3', false],
  ['yuè…yuè…', 'yue4 yue4', false],
])('canPracticeTones of %s (%s) is %s', (pinyin, numberedPinyin, expected) => {
  expect(canPracticeTones(createReading(pinyin, numberedPinyin))).toBe(expected);
});

test('only a syllable changed by sandhi accepts two answers', () => {
  const syllables = getSpokenSyllables(createReading('kěyǐ', 'ke3 yi3'));

  const acceptedTones = syllables.map((syllable) =>
    [1, 2, 3, 4, 5].filter((tone) => isAcceptedTone(syllable, tone)),
  );

  expect(acceptedTones).toEqual([[2, 3], [3]]);
});
