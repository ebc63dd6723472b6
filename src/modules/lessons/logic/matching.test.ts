import { INITIAL_MATCHING_STATE, selectItem } from './matching';

function selectItems(...items) {
  return items.reduce(
    (state, item) => selectItem(state, ...item.split(':')),
    INITIAL_MATCHING_STATE,
  );
}

test('a pair matches from either column', () => {
  const state = selectItems('hanzi:a', 'meaning:a', 'meaning:b', 'hanzi:b');

  expect(state).toEqual({ selection: {}, matchedWordIds: ['a', 'b'], missedWordIds: [] });
});

test('changing the selection within a column is not a miss', () => {
  expect(selectItems('hanzi:b', 'hanzi:a', 'meaning:a').missedWordIds).toEqual([]);
});

test('a wrong pair is a miss, and the next press starts a new pair', () => {
  const state = selectItems('hanzi:a', 'meaning:b', 'meaning:a');

  expect(state).toEqual({ selection: { meaning: 'a' }, matchedWordIds: [], missedWordIds: ['a'] });
});

test('a matched word cannot be selected again', () => {
  expect(selectItems('hanzi:a', 'meaning:a', 'hanzi:a').selection).toEqual({});
});
