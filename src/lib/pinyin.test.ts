import { splitPinyin } from './pinyin';

test.each([
  ['diànnǎo', 'dian4 nao3', 'diàn:4 nǎo:3'],
  ['zhuōzi', 'zhuo1 zi5', 'zhuō:1 zi:5'],
  ['nǎr', 'na3 r5', 'nǎr:3'],
  ["nǚ'ér", 'nv3 er2', "nǚ:3 'ér:2"],
  ['dì-yī', 'di4 yi1', 'dì:4 -yī:1'],
  ['shéi/shuí', 'shei2', 'shéi:2 /shuí:5'],
])('%s is split by tone', (pinyin, syllables, expected) => {
  const parts = splitPinyin({ pinyin, syllables: syllables.split(' ') });

  expect(parts.map(({ text, tone }) => `${text}:${tone}`).join(' ')).toBe(expected);
});
