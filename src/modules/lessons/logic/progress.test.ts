import { findNextLesson, summarizeCompletions } from './progress';

const LESSONS = ['a', 'b', 'c', 'd'].map((id) => ({ id }));

function createCompletion(lessonId, completedAt, correctCount = 10) {
  return { lessonId, completedAt, correctCount, wordCount: 10 };
}

test('a lesson keeps its best score and its latest time, in any order of arrival', () => {
  const completions = [createCompletion('a', 1, 9), createCompletion('a', 2, 4)];
  const expected = createCompletion('a', 2, 9);

  expect(summarizeCompletions(completions).get('a')).toEqual(expected);
  expect(summarizeCompletions(completions.reverse()).get('a')).toEqual(expected);
});

test.each([
  [[], 'a'],
  [['a'], 'b'],
  [['c'], 'd'],
  [['b', 'a'], 'c'],
  [['a', 'd'], 'b'],
  [['a', 'b', 'c', 'd'], undefined],
])('after completing %j the next lesson is %s', (completedIds, expectedId) => {
  const progress = summarizeCompletions(completedIds.map((id, time) => createCompletion(id, time)));

  expect(findNextLesson(LESSONS, progress)?.id).toBe(expectedId);
});
