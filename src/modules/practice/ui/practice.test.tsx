import { advanceTime, renderApp } from '@tests/support/render-app';
import { createTestServices } from '@tests/support/test-services';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { i18n } from '@/lib/i18n';
import { updateSettings, useSettings } from '@/lib/settings';

const WORD_IDS = ['ba4ba5', 'dian4nao3', 'bang1mang2'];
const MINUTE_MS = 60_000;

async function press(testId) {
  fireEvent.press(await screen.findByTestId(testId));
  await advanceTime(50);
}

async function gradeFlashcard(gradeName) {
  await press('show-answer');
  await press(`grade-${gradeName}`);
}

async function openSession(query, { wordIds = WORD_IDS, ...options } = {}) {
  const app = await renderApp({
    url: `/practice/session?${query}`,
    prepare: (runtime) => runtime.cards.addWords(wordIds),
    ...options,
  });
  await screen.findByTestId('close-screen');
  const { cards, database } = app.runtime;
  return {
    ...app,
    getCard: (wordId) => cards.store.getState().cardsByWordId.get(wordId),
    selectLogs: () =>
      database.select('SELECT word_id, grade, mode FROM review_logs ORDER BY reviewed_at'),
  };
}

describe('flashcards', () => {
  test('the answer, audio and intervals appear only after the flip', async () => {
    const { services } = await openSession('mode=flashcard');
    await services.audioCache.store('word-ba4ba5', new Uint8Array(1));
    expect(screen.queryByText(/father/)).toBeNull();

    await press('flashcard-front');

    expect(screen.getByText(/father/)).toBeOnTheScreen();
    expect(services.player.play).toHaveBeenCalledWith('file:///word-ba4ba5', 1);
    expect(screen.getByTestId('grade-again')).toHaveTextContent('Again10 min');
    expect(screen.getByTestId('grade-easy')).toHaveTextContent('Easy1.3 d');
  });

  test('a double tap grades once', async () => {
    const { selectLogs } = await openSession('mode=flashcard');
    await press('show-answer');

    fireEvent.press(screen.getByTestId('grade-good'));
    fireEvent.press(screen.getByTestId('grade-good'));
    await advanceTime(50);

    expect(await selectLogs()).toEqual([{ word_id: 'ba4ba5', grade: 3, mode: 'flashcard' }]);
  });

  test('undo returns to the card, for the last grade only', async () => {
    const { getCard } = await openSession('mode=flashcard');
    await gradeFlashcard('good');
    await gradeFlashcard('easy');

    await press('undo');

    expect(screen.getByTestId('exercise-counter')).toHaveTextContent('2/3');
    expect(getCard('dian4nao3').state).toBe('new');
    expect(screen.getByTestId('undo')).toBeDisabled();
  });

  test('a failed save keeps the card and can be repeated', async () => {
    const { runtime, selectLogs } = await openSession('mode=flashcard');
    jest.spyOn(runtime.cards, 'writeCards').mockRejectedValueOnce(new Error('disk full'));

    await gradeFlashcard('good');
    expect(screen.getByText('Couldn’t save that. Try again.')).toBeOnTheScreen();
    await press('grade-good');

    expect(await selectLogs()).toMatchObject([{ word_id: 'ba4ba5' }]);
  });

  test('a card graded Again returns after 10 minutes', async () => {
    await openSession('mode=flashcard');
    await gradeFlashcard('again');

    jest.setSystemTime(Date.now() + 10 * MINUTE_MS);
    await gradeFlashcard('good');

    expect(screen.getByTestId('flashcard-ba4ba5')).toBeOnTheScreen();
  });

  test('the summary shows the count, accuracy and missed words', async () => {
    await openSession('mode=flashcard');

    for (const gradeName of ['good', 'again', 'hard']) await gradeFlashcard(gradeName);

    expect(screen.getByTestId('cards-reviewed')).toHaveTextContent('3cards reviewed');
    expect(screen.getByTestId('accuracy')).toHaveTextContent('66%accuracy');
    expect(screen.getByTestId('summary-words')).toHaveTextContent(/^电脑/);
  });

  test('a high accuracy is celebrated', async () => {
    await openSession('mode=flashcard', { wordIds: ['ba4ba5'] });

    await gradeFlashcard('good');

    expect(screen.getByTestId('celebration', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('a low accuracy gets an encouragement instead of a celebration', async () => {
    await openSession('mode=flashcard', { wordIds: ['ba4ba5'] });

    await gradeFlashcard('again');

    expect(screen.getByText('Keep practicing')).toBeOnTheScreen();
    expect(screen.queryByTestId('celebration', { includeHiddenElements: true })).toBeNull();
  });

  test('practicing missed words leaves their schedule unchanged', async () => {
    const { getCard } = await openSession('mode=flashcard', { wordIds: ['ba4ba5'] });
    await gradeFlashcard('again');
    const missedCard = getCard('ba4ba5');

    await press('retry-missed');
    await gradeFlashcard('good');

    expect(screen.getByTestId('accuracy')).toHaveTextContent('100%accuracy');
    expect(getCard('ba4ba5')).toBe(missedCard);
  });

  test('a signed-in round sends no log until it is closed', async () => {
    const { selectLogs, runtime } = await openSession('mode=flashcard', { isSignedIn: true });
    await gradeFlashcard('good');

    await act(() => runtime.sync.synchronize());
    await press('undo');

    expect(await selectLogs()).toEqual([]);
  });
});

describe('the quiz', () => {
  test('a right answer is Good and a wrong one is Again', async () => {
    const { selectLogs } = await openSession('mode=quiz');

    await press('option-ba4ba5');
    await press('continue');
    fireEvent.press(screen.getAllByTestId(/^option-(?!dian4nao3)/)[0]);

    expect(await screen.findByTestId('feedback-incorrect')).toHaveTextContent(/Back in 10 min/);
    expect(await selectLogs()).toEqual([
      { word_id: 'ba4ba5', grade: 3, mode: 'quiz' },
      { word_id: 'dian4nao3', grade: 1, mode: 'quiz' },
    ]);
  });

  test.each([
    ['are skipped when not cached', [], 0],
    ['are asked when cached', WORD_IDS, 1],
  ])('offline, audio questions %s', async (_name, cachedWordIds, expectedCount) => {
    const services = createTestServices();
    services.connectivity.setIsOnline(false);
    for (const wordId of cachedWordIds)
      await services.audioCache.store(`word-${wordId}`, new Uint8Array(1));
    await openSession('mode=quiz', { services });
    await advanceTime(50);

    let audioQuestionCount = 0;
    for (const wordId of WORD_IDS) {
      audioQuestionCount += screen.queryAllByTestId('audio-to-hanzi').length;
      await press(`option-${wordId}`);
      await press('continue');
    }

    expect(audioQuestionCount).toBe(expectedCount);
  });
});

describe('the queue', () => {
  test('a list is practiced without the other words', async () => {
    await openSession('mode=flashcard&listId=hsk3-2');

    expect(screen.getByTestId('exercise-counter')).toHaveTextContent('1/1');
    expect(screen.getByTestId('flashcard-bang1mang2')).toBeOnTheScreen();
  });

  test('an unknown list shows the not-found state', async () => {
    await openSession('mode=quiz&listId=unknown');

    expect(screen.getByTestId('not-found-view')).toBeOnTheScreen();
  });

  test('an empty queue offers as many new words as the cap allows', async () => {
    await openSession('mode=flashcard', { wordIds: [], settings: { dailyNewWordCap: 7 } });
    expect(screen.getByText('Nothing due')).toBeOnTheScreen();

    await press('learn-new-words');

    expect(screen.getByTestId('exercise-counter')).toHaveTextContent('1/7');
  });

  test('Home shows the new count and streak after a round', async () => {
    await renderApp({ prepare: (runtime) => runtime.cards.addWords(WORD_IDS) });
    await press('start-review');
    await gradeFlashcard('good');

    await press('close-screen');
    await press('close-screen');

    expect(screen.getByTestId('due-count')).toHaveTextContent('2');
    expect(screen.getByTestId('due-detail')).toHaveTextContent('1 done · about 1 min');
    expect(screen.getByTestId('streak')).toHaveTextContent('1day streak');
  });
});

describe('settings', () => {
  test.each([
    [5, 'decrease-cap'],
    [50, 'increase-cap'],
  ])('the daily cap stops at %d', async (cap, buttonId) => {
    await renderApp({ url: '/settings' });
    await press('daily-cap');

    await press(`daily-cap-${cap}`);
    await press(buttonId);

    expect(useSettings.getState().dailyNewWordCap).toBe(cap);
  });

  test('the reminder asks for permission only when switched on', async () => {
    const { reminders } = (await renderApp({ url: '/settings' })).services;
    expect(reminders.requestPermission).not.toHaveBeenCalled();

    await press('reminder-toggle');

    expect(reminders.requestPermission).toHaveBeenCalledTimes(1);
    expect(reminders.schedule.mock.lastCall[0].time).toEqual({ hour: 19, minute: 0 });
  });

  test('a refused permission leaves the reminder off and offers the system settings', async () => {
    const { services } = await renderApp({ url: '/settings' });
    services.reminders.requestPermission.mockResolvedValue(false);
    services.reminders.isPermitted.mockResolvedValue(false);

    await press('reminder-toggle');
    await press('open-notification-settings');

    expect(screen.getByTestId('reminder-toggle')).not.toBeChecked();
    expect(services.reminders.schedule).not.toHaveBeenCalled();
    expect(services.openSystemSettings).toHaveBeenCalled();
  });

  test('switching the reminder off cancels it', async () => {
    const { services } = await renderApp({ url: '/settings', settings: { isReminderOn: true } });

    await press('reminder-toggle');

    expect(services.reminders.cancel).toHaveBeenCalledTimes(1);
  });

  test('the reminder follows the interface language', async () => {
    const { services } = await renderApp({ settings: { isReminderOn: true } });

    act(() => updateSettings({ interfaceLanguage: 'th' }));
    await advanceTime(50);

    expect(services.reminders.schedule.mock.lastCall[0].title).toBe(
      i18n.getFixedT('th')('practice.reminder.notificationTitle'),
    );
  });
});
