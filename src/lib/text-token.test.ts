import { findWordRanges, groupForLineBreaks, joinTokens } from './text-token';

function createTokens(...texts) {
  return texts.map((text) => ({ text, pinyin: '', wordId: text }));
}

test('closing punctuation never starts a line', () => {
  const groups = groupForLineBreaks(createTokens('好', '，', '谢谢', '！', '”'));

  expect(groups.map(joinTokens)).toEqual(['好，', '谢谢！”']);
});

test('an opening quote never ends a line', () => {
  const groups = groupForLineBreaks(createTokens('说', '“', '你好'));

  expect(groups.map(joinTokens)).toEqual(['说', '“你好']);
});

test('a word range counts the characters before the word', () => {
  expect(findWordRanges(createTokens('我们', '喝', '饮料'), ['饮料'])).toEqual([
    { start: 3, end: 5 },
  ]);
});
