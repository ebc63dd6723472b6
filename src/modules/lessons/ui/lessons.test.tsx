import { SAMPLE_PROFILE, SAMPLE_TOKENS } from '@dev/api/routes/account';
import { getCorrectPresses } from '@tests/support/lesson-answers';
import { readContent } from '@tests/support/read-content';
import { advanceTime, renderApp } from '@tests/support/render-app';
import { createTestServices } from '@tests/support/test-services';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { loadContent } from '@/data/dictionary';
import { createRandom } from '@/lib/random';

const MINUTE_MS = 60_000;

async function press(testId) {
  const elements = await screen.findAllByTestId(testId);
  fireEvent.press(elements.find((element) => !element.props.accessibilityState?.disabled));
  await advanceTime(0);
}

function listTestIds() {
  return screen.getAllByTestId(/./).map((element) => element.props.testID);
}

/** Answers correctly until one of `endIds` is on screen, and returns every test id it saw. */
async function playUntil(...endIds) {
  const seenIds = [];
  for (let ids = listTestIds(); !endIds.some((id) => ids.includes(id)); ids = listTestIds()) {
    seenIds.push(...ids);
    for (const testId of await getCorrectPresses(ids)) await press(testId);
    await press('continue');
  }
  return seenIds;
}

async function missFirstQuestion() {
  await playUntil('step-question');
  const [correctId] = await getCorrectPresses(listTestIds());
  await press(listTestIds().find((id) => id.startsWith('option-') && id !== correctId));
  await press('continue');
}

async function startLesson(options = {}) {
  const app = await renderApp({ url: '/lessons/1-hello', ...options });
  await screen.findByTestId('start-lesson');
  const randomSpy = jest.spyOn(Math, 'random').mockImplementation(createRandom(1));
  await press('start-lesson');
  randomSpy.mockRestore();
  return app;
}

function selectScores({ runtime }) {
  return runtime.database.select('SELECT correct_count, word_count FROM lesson_completions');
}

function createPlusOptions(remainingMs) {
  const expiresAt = new Date(Date.now() + remainingMs).toISOString();
  const entitlement = { ...SAMPLE_PROFILE.entitlement, tier: 'plus', expiresAt };
  return { isSignedIn: true, handlers: { 'GET /me': () => ({ ...SAMPLE_PROFILE, entitlement }) } };
}

describe('before the first finished lesson', () => {
  function studyList(listId) {
    return async (runtime) => {
      const wordIdsByListId = await loadContent(readContent, 'lists');
      await runtime.cards.addWords(wordIdsByListId[listId]);
    };
  }

  test.each([
    ['hsk3-4', /^lesson-4-/],
    ['hsk2-4', /^lesson-4-/],
    ['hsk3-7-9', /^lesson-7-9-/],
  ])('Home offers a lesson of the level of the list %s', async (listId, expectedTestId) => {
    await renderApp({ prepare: studyList(listId) });

    expect(await screen.findByTestId(expectedTestId)).toBeOnTheScreen();
  });

  test('the Lessons tab opens at the level in study', async () => {
    await renderApp({ url: '/lessons', prepare: studyList('hsk3-4') });

    expect(await screen.findByTestId('level-4')).toBeChecked();
  });

  test('Home offers the lesson without the dictionary', async () => {
    const services = createTestServices();
    services.readContent.mockImplementation((name) =>
      name === 'words' ? new Promise(() => undefined) : readContent(name),
    );

    await renderApp({ services, prepare: studyList('hsk3-4') });

    expect(await screen.findByTestId(/^lesson-4-/)).toBeOnTheScreen();
  });
});

describe('the lock', () => {
  test('the fourth lesson has the Plus badge and opens the Paywall', async () => {
    await renderApp({ url: '/lessons' });
    expect(await screen.findByTestId('lesson-1-numbers')).not.toHaveTextContent(/Plus/);
    expect(screen.getByTestId('lesson-1-family')).toHaveTextContent(/Plus/);

    await press('lesson-1-family');

    expect(await screen.findByTestId('paywall-screen')).toBeOnTheScreen();
  });

  test('a link opens the Paywall once the subscription has expired', async () => {
    await renderApp({ url: '/lessons/1-family', ...createPlusOptions(-MINUTE_MS) });

    expect(await screen.findByTestId('paywall-screen')).toBeOnTheScreen();
  });

  test('a lesson outlasts the subscription that opened it', async () => {
    await startLesson({ url: '/lessons/1-family', ...createPlusOptions(2 * MINUTE_MS) });

    await advanceTime(5 * MINUTE_MS);

    expect(screen.getByTestId('step-teach')).toBeOnTheScreen();
  });
});

test('the highlighted card opens its lesson from its title', async () => {
  await renderApp({ url: '/lessons' });

  fireEvent.press(await screen.findByText('Saying hello'));

  expect(await screen.findByTestId('lesson-intro')).toBeOnTheScreen();
});

test('an unknown lesson id is not found', async () => {
  await renderApp({ url: '/lessons/constructor' });

  expect(await screen.findByTestId('not-found-view')).toBeOnTheScreen();
});

test('the note is in the meaning language and the title in the interface language', async () => {
  const settings = { interfaceLanguage: 'en', meaningLanguage: 'es' };
  await renderApp({ url: '/lessons/1-hello', settings });

  expect(await screen.findByTestId('grammar-note')).toHaveTextContent(/¿Cómo estás\?/);
  expect(screen.getByText('Saying hello')).toBeOnTheScreen();
});

test('a finished lesson stores its score and puts its words into study', async () => {
  const app = await startLesson();
  await missFirstQuestion();

  const seenIds = await playUntil('lesson-summary');

  expect(seenIds).toContain('retry-badge');
  expect(await selectScores(app)).toEqual([{ correct_count: 11, word_count: 12 }]);
  expect(app.runtime.cards.store.getState().cardsByWordId.size).toBe(12);
  await press('open-next-lesson');
  expect(await screen.findByText(/your name/)).toBeOnTheScreen();
});

test('Home counts a finished lesson toward the streak', async () => {
  await renderApp();
  await press('lesson-1-hello');
  await press('start-lesson');
  await playUntil('lesson-summary');

  await press('finish-lesson');

  expect(await screen.findByTestId('streak')).toHaveTextContent('1day streak');
});

test('a failed save is shown and can be repeated', async () => {
  const app = await startLesson();
  jest.spyOn(app.runtime.cards, 'addWords').mockRejectedValueOnce(new Error('disk full'));
  await playUntil('error-view');

  await press('retry');

  expect(await screen.findByTestId('lesson-summary')).toBeOnTheScreen();
  expect(await selectScores(app)).toEqual([{ correct_count: 12, word_count: 12 }]);
});

test('offline, no question needs audio that is not cached', async () => {
  const services = createTestServices();
  services.connectivity.setIsOnline(false);
  await startLesson({ services });

  const seenIds = await playUntil('lesson-summary');

  expect(seenIds.filter((id) => id === 'step-question')).toHaveLength(12);
  expect(seenIds).not.toContain('audio-to-hanzi');
});

test('skipping audio replaces the listening question', async () => {
  await startLesson();
  await playUntil('audio-to-hanzi');

  await press('skip-audio');

  expect(screen.getByTestId('meaning-to-hanzi')).toBeOnTheScreen();
});

test('leaving a lesson that Home opened asks first and stores no score', async () => {
  const app = await renderApp();
  await press('lesson-1-hello');
  await press('start-lesson');

  await press('close-screen');
  await press('confirm');

  expect(await screen.findByTestId('home-screen')).toBeOnTheScreen();
  expect(await selectScores(app)).toEqual([]);
});

test('leaving a lesson that a link opened asks first', async () => {
  await startLesson();

  await press('close-screen');

  expect(await screen.findByTestId('confirm')).toBeOnTheScreen();
});

describe('an unfinished lesson', () => {
  async function completeFirstStep() {
    const app = await startLesson();
    await press('continue');
    return app;
  }

  function relaunchApp({ services, view }, options = {}) {
    view.unmount();
    return renderApp({ url: '/lessons/1-hello', services, ...options });
  }

  test('resumes at its step after the app is killed', async () => {
    await relaunchApp(await completeFirstStep());

    await press('resume-lesson');

    expect(screen.getByTestId('exercise-counter')).toHaveTextContent(/^2\//);
  });

  test('keeps its misses in the score', async () => {
    const firstApp = await startLesson();
    await missFirstQuestion();
    const app = await relaunchApp(firstApp);

    await press('resume-lesson');
    await playUntil('lesson-summary');

    expect(await selectScores(app)).toEqual([{ correct_count: 11, word_count: 12 }]);
  });

  test('can be started over', async () => {
    await relaunchApp(await completeFirstStep());

    await press('restart-lesson');

    expect(screen.getByTestId('exercise-counter')).toHaveTextContent(/^1\//);
  });

  test('is offered by the highlighted card after leaving', async () => {
    await renderApp({ url: '/lessons' });
    for (const testId of ['lesson-1-hello', 'start-lesson', 'continue']) await press(testId);

    await press('close-screen');
    await press('confirm');

    expect(await screen.findByTestId('lesson-1-hello')).toHaveTextContent(/Continue lesson/);
  });

  test('moves to the account at sign-in', async () => {
    const { runtime } = await completeFirstStep();

    await act(() => runtime.session.start(SAMPLE_TOKENS));

    expect(await screen.findByTestId('resume-lesson')).toBeOnTheScreen();
  });

  test('is deleted when it is finished', async () => {
    const app = await startLesson();
    await playUntil('lesson-summary');

    await relaunchApp(app);

    expect(await screen.findByTestId('start-lesson')).toBeOnTheScreen();
  });

  test('is deleted by a progress reset', async () => {
    await relaunchApp(await completeFirstStep(), { prepare: ({ sync }) => sync.resetProgress() });

    expect(await screen.findByTestId('start-lesson')).toBeOnTheScreen();
  });

  test('starts over in another meaning language', async () => {
    await relaunchApp(await completeFirstStep(), { settings: { meaningLanguage: 'es' } });

    expect(await screen.findByTestId('start-lesson')).toBeOnTheScreen();
  });
});
