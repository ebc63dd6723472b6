import { createErrorResponse } from '@dev/api/in-memory-api';
import { SAMPLE_ENTITLEMENT } from '@dev/api/routes/billing';
import { mediaHandlers } from '@dev/api/routes/media';
import { createBillingHandlers } from '@tests/support/billing';
import { readContent } from '@tests/support/read-content';
import { advanceTime, pressButton, renderApp } from '@tests/support/render-app';
import { createTestServices } from '@tests/support/test-services';
import { router } from 'expo-router';
import { act, screen, within } from 'expo-router/testing-library';

import { createCard } from '@/data/cards/types';
import { getWordAudioKey } from '@/lib/audio';

import { selectAttempts, selectUnfinishedTest } from '../data/tables';

const ULTIMATE = { ...SAMPLE_ENTITLEMENT, tier: 'ultimate' };
const TEST_URL = '/practice-tests/hsk3-1';
const TIME_LIMIT_MS = 300_000;

let services;
let runtime;

beforeEach(() => {
  services = createTestServices();
});

async function launchApp({ url = TEST_URL, current = ULTIMATE, handlers = {} } = {}) {
  ({ runtime } = await renderApp({
    url,
    isSignedIn: true,
    services,
    handlers: { ...createBillingHandlers({ current }), ...handlers },
  }));
  await advanceTime(100);
}

async function setIsOnline(isOnline) {
  act(() => services.connectivity.setIsOnline(isOnline));
  await advanceTime(100);
}

/** Moves the clock without running timers, as when the app is suspended. */
async function suspendApp(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
  await advanceTime(500);
}

const getOwnerId = () => runtime.cards.store.getState().ownerId;
const readTest = () => selectUnfinishedTest(runtime.database, getOwnerId());
const readAttempts = () => selectAttempts(runtime.database, getOwnerId());
const getUploads = () =>
  services.transport.requests.filter(({ route }) => route === 'POST /sync/test-attempts');

async function answerQuestion({ isCorrect }) {
  const { questions, currentIndex } = await readTest();
  const { wordId, optionWordIds } = questions[currentIndex];
  await pressButton(`option-${optionWordIds.find((id) => (id === wordId) === isCorrect)}`);
  return wordId;
}

async function submitTest() {
  await pressButton('open-navigator');
  await pressButton('finish-test');
  await pressButton('submit-test');
}

describe('access', () => {
  test('a deep link opens the Paywall for Plus', async () => {
    await launchApp({ current: SAMPLE_ENTITLEMENT });

    expect(screen).toHavePathnameWithParams('/paywall?reason=practice-test');
  });

  test('an unknown level is not found', async () => {
    await launchApp({ url: '/practice-tests/hsk2-7-9' });

    expect(screen.getByTestId('not-found-view')).toBeOnTheScreen();
  });

  test('a test continues after the subscription expires', async () => {
    await launchApp();
    await pressButton('start-test');
    screen.unmount();

    await launchApp({ current: SAMPLE_ENTITLEMENT });

    expect(screen.getByTestId('test-player')).toBeOnTheScreen();
  });
});

describe('listening audio', () => {
  test('the clock starts only after the download', async () => {
    const delayResponse = async (request) => {
      await new Promise((resolve) => setTimeout(resolve, 4000));
      return mediaHandlers['GET /media/audio/{key}'](request);
    };
    await launchApp({ handlers: { 'GET /media/audio/{key}': delayResponse } });

    await pressButton('start-test');
    expect(screen.getByTestId('audio-progress')).toBeOnTheScreen();
    await advanceTime(8100);

    expect(screen.getByTestId('test-countdown')).toHaveTextContent('5:00');
    expect(await services.audioCache.listKeys()).toHaveLength(8);
  });

  test('a failed download starts no test until listening is turned off', async () => {
    const rejectRequest = () => createErrorResponse(503, { code: 'tutor_unavailable' });
    await launchApp({ handlers: { 'GET /media/audio/{key}': rejectRequest } });

    await pressButton('start-test');
    expect(screen.getByTestId('audio-failed')).toBeOnTheScreen();
    expect(await readTest()).toBeNull();
    await pressButton('include-listening');
    await pressButton('start-test');

    expect(screen.getByTestId('hanzi-to-meaning')).toBeOnTheScreen();
  });

  test('offline, a downloaded level keeps its listening section', async () => {
    for (const wordId of JSON.parse(await readContent('lists'))['hsk3-1']) {
      await services.audioCache.store(getWordAudioKey(wordId), new Uint8Array(1));
    }
    await launchApp();
    await setIsOnline(false);

    await pressButton('start-test');

    expect(screen.getByTestId('audio-to-hanzi')).toBeOnTheScreen();
  });

  test('offline, listening is left out and the attempt is uploaded later', async () => {
    await launchApp();
    await setIsOnline(false);
    expect(screen.getByTestId('listening-excluded')).toBeOnTheScreen();
    await pressButton('start-test');
    await submitTest();
    expect(screen.queryByTestId('score-listening')).toBeNull();
    expect(getUploads()).toEqual([]);

    await setIsOnline(true);
    await advanceTime(5000);

    expect(getUploads().flatMap(({ body }) => body.attempts)).toEqual(await readAttempts());
  });
});

describe('a running test', () => {
  beforeEach(async () => {
    await launchApp({ url: '/practice-tests' });
    await pressButton('test-level-hsk3-1');
    await pressButton('start-test');
  });

  test('the navigator marks answers and opens a question', async () => {
    await answerQuestion({ isCorrect: false });

    await pressButton('open-navigator');
    expect(screen.getByLabelText('Question 1, answered')).toBeOnTheScreen();
    expect(screen.getByLabelText('Question 2, not answered')).toBeOnTheScreen();
    await pressButton('question-12');

    expect(screen.getByTestId('exercise-counter')).toHaveTextContent('12/20');
  });

  test('finishing asks about unanswered questions', async () => {
    await answerQuestion({ isCorrect: true });
    await pressButton('open-navigator');

    await pressButton('finish-test');

    expect(screen.getByTestId('unanswered-warning')).toHaveTextContent(/19 unanswered/);
    expect(await readAttempts()).toEqual([]);
  });

  test('time passes while the app is suspended', async () => {
    await suspendApp(120_000);

    expect(screen.getByTestId('test-countdown')).toHaveTextContent(/3:00|2:59/);
  });

  test('it is submitted at zero', async () => {
    await answerQuestion({ isCorrect: true });

    await suspendApp(TIME_LIMIT_MS);

    expect(screen.getByTestId('timed-out')).toBeOnTheScreen();
    expect(screen.getByTestId('test-score')).toHaveTextContent('1 of 20 correct');
  });

  test('a relaunch after the deadline submits the saved answers from any screen', async () => {
    await answerQuestion({ isCorrect: true });
    screen.unmount();

    await launchApp({ url: '/' });
    await suspendApp(TIME_LIMIT_MS * 10);

    expect(await readAttempts()).toMatchObject([{ score: 1, durationSeconds: 300 }]);
    expect(await readTest()).toBeNull();
  });

  test('leaving asks first, and the test resumes with its answer', async () => {
    const wordId = await answerQuestion({ isCorrect: true });

    await pressButton('close-screen');
    expect(screen).toHavePathname(TEST_URL);
    await pressButton('confirm');
    await pressButton('resume-test');

    expect(screen.getByTestId(`option-${wordId}`)).toBeChecked();
  });

  test('another level starts only after it is discarded', async () => {
    await pressButton('close-screen');
    await pressButton('confirm');
    await pressButton('test-level-hsk3-2');
    expect(screen.getByTestId('start-test')).toBeDisabled();

    await pressButton('discard-test');
    await pressButton('confirm');

    expect(screen.getByTestId('start-test')).toBeEnabled();
    expect(await readAttempts()).toEqual([]);
  });

  test('the result shows sections and mistakes, and reopens from past attempts', async () => {
    const correctWordId = await answerQuestion({ isCorrect: true });
    await pressButton('next-question');
    const missedWordId = await answerQuestion({ isCorrect: false });
    await submitTest();

    act(() => router.back());
    expect(screen.getByTestId('best-score-hsk3-1')).toHaveTextContent(/5%/);
    await pressButton('attempt-row');

    expect(screen.getByTestId('score-listening')).toHaveTextContent(/1\/8/);
    expect(screen.getByTestId('score-reading')).toHaveTextContent(/0\/12/);
    expect(screen.queryByTestId(`mistake-${correctWordId}`)).toBeNull();
    const mistake = within(screen.getByTestId(`mistake-${missedWordId}`));
    expect(mistake.getByText(/You chose/)).toBeOnTheScreen();
    expect(mistake.getByTestId(`play-${missedWordId}`)).toBeOnTheScreen();
  });

  test('neither the test nor studying its missed words reschedules a card', async () => {
    const wordId = await answerQuestion({ isCorrect: false });
    const card = { ...createCard(wordId, getOwnerId(), 1), state: 'review', reps: 4, dueAt: 9e12 };
    await act(() => runtime.cards.writeCards(getOwnerId(), async () => [card]));
    await submitTest();

    await pressButton('study-missed-words');

    const { cardsByWordId } = runtime.cards.store.getState();
    expect(screen.getByTestId('extra-practice-note')).toBeOnTheScreen();
    expect(cardsByWordId.size).toBe(20);
    expect(cardsByWordId.get(wordId)).toMatchObject({ state: 'review', reps: 4, dueAt: 9e12 });
    expect(await runtime.database.select('SELECT id FROM review_logs')).toEqual([]);
  });
});

test('a progress reset deletes attempts and the unfinished test', async () => {
  await launchApp();
  await pressButton('start-test');
  await submitTest();
  await pressButton('retake-test');
  await pressButton('start-test');
  await pressButton('close-screen');
  await pressButton('confirm');
  expect(await readTest()).not.toBeNull();

  services.transport.setHandlers({
    'GET /sync/state': () => ({ resetEpoch: 1, revision: 1, serverTime: Date.now() }),
  });
  await act(() => runtime.sync.synchronize());

  expect(await readAttempts()).toEqual([]);
  expect(await readTest()).toBeNull();
});
