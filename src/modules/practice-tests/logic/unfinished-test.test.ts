import { findLevel } from './levels';
import { getBestRatio, getVerdict, groupBySection } from './scoring';
import { createAttempt, createTest, getRemainingSeconds, selectAnswer } from './unfinished-test';

const STARTED_AT = 1_800_000_000_000;
const DEADLINE = STARTED_AT + 300_000;

function createQuestion(direction, selectedWordId) {
  return { wordId: 'ni3', direction, optionWordIds: ['ni3', 'wo3'], selectedWordId };
}

const questions = [
  createQuestion('audio-to-hanzi', 'wo3'),
  createQuestion('hanzi-to-meaning', 'ni3'),
  createQuestion('meaning-to-hanzi', null),
];
const sampleTest = createTest({ id: 'test', level: findLevel('hsk3-1'), questions }, STARTED_AT);

test.each([
  ['follows the clock', STARTED_AT + 100_000, 200],
  ['is zero after the deadline', DEADLINE + 5000, 0],
  ['does not exceed the limit when the clock is set back', STARTED_AT - 3_600_000, 300],
])('the remaining time %s', (_name, now, expectedSeconds) => {
  expect(getRemainingSeconds(sampleTest, now)).toBe(expectedSeconds);
});

test('an answer replaces only that of the current question', () => {
  const { questions: updatedQuestions } = selectAnswer(sampleTest, 'ni3', DEADLINE - 1);

  expect(updatedQuestions.map((question) => question.selectedWordId)).toEqual(['ni3', 'ni3', null]);
});

test('an answer at the deadline is ignored', () => {
  expect(selectAnswer(sampleTest, 'ni3', DEADLINE)).toBe(sampleTest);
});

test('an unanswered question counts as a mistake', () => {
  expect(createAttempt(sampleTest, STARTED_AT + 42_500)).toMatchObject({
    score: 1,
    total: 3,
    durationSeconds: 42,
  });
});

test('a submission after the deadline is dated at the deadline', () => {
  expect(createAttempt(sampleTest, DEADLINE + 86_400_000)).toMatchObject({
    takenAt: DEADLINE,
    durationSeconds: 300,
  });
});

test('each section has its own score', () => {
  const sections = groupBySection(questions);

  expect(sections.map(({ name, score, entries }) => [name, score, entries.length])).toEqual([
    ['listening', 0, 1],
    ['reading', 1, 2],
  ]);
});

test('the best score ignores other levels and reading-only attempts', () => {
  const attempt = { level: 'hsk3-1', score: 10, total: 20, answers: questions };
  const attempts = [
    attempt,
    { ...attempt, score: 15 },
    { ...attempt, score: 19, level: 'hsk2-1' },
    { ...attempt, score: 20, answers: questions.slice(1) },
  ];

  expect(getBestRatio(attempts, 'hsk3-1')).toBe(0.75);
  expect(getBestRatio(attempts, 'hsk3-2')).toBeNull();
});

test.each([
  [20, 'perfect'],
  [16, 'high'],
  [12, 'medium'],
  [11, 'low'],
])('%i of 20 is %s', (score, expectedVerdict) => {
  expect(getVerdict({ score, total: 20 })).toBe(expectedVerdict);
});
