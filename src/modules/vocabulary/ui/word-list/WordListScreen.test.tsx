import '@tests/support/flash-list-layout';

import { advanceTime, pressButton, renderApp } from '@tests/support/render-app';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createCard } from '@/data/cards';

async function openScreen(url, options = {}) {
  const app = await renderApp({ url, ...options });
  await advanceTime(100);
  return app;
}

function learnWords(wordIds) {
  const cards = wordIds.map((wordId) => ({
    ...createCard(wordId, 'guest', Date.now()),
    state: 'review',
    dueAt: Date.now() + 3 * 86_400_000,
  }));
  return (runtime) => runtime.cards.writeCards('guest', async () => cards);
}

function countCards(runtime) {
  return runtime.cards.store.getState().cardsByWordId.size;
}

test('Home shows its list shortcuts without reading the dictionary', async () => {
  const { services } = await renderApp();

  expect(screen.getByTestId('shortcut-hsk3-1')).toHaveTextContent(/0 of 300/);
  expect(services.readContent).not.toHaveBeenCalledWith(
    expect.stringMatching(/^(words|examples|meanings-|translations-)/),
  );
});

test('a list card shows its word count and the share learned', async () => {
  await openScreen('/lists', { prepare: learnWords(['ai4', 'ba1', 'ren2']) });

  expect(screen.getByTestId('list-hsk3-1')).toHaveTextContent(/1%.*300 words/);
});

test('a measure word shows what it counts and its nouns', async () => {
  await openScreen('/lists');

  await pressButton('segment-measure');

  expect(screen.getByTestId('word-row-zhang1')).toHaveTextContent(/flat.*桌子/);
});

test('a filter shows only the words in that state', async () => {
  await openScreen('/lists/hsk3-1', { prepare: learnWords(['ren2']) });

  await pressButton('filter-learned');

  expect(screen.getAllByTestId(/^word-row-/)).toHaveLength(1);
  expect(screen.getByTestId('word-row-ren2')).toHaveTextContent(/Learned/);
});

test('Study this list adds the new words and keeps existing schedules', async () => {
  const { runtime } = await openScreen('/lists/hsk3-1', { prepare: learnWords(['ai4']) });

  await pressButton('study-list');

  expect(screen.getByText('299 words added to study')).toBeOnTheScreen();
  expect(runtime.cards.store.getState().cardsByWordId.get('ai4').state).toBe('review');
});

test('a large list is added only after confirmation', async () => {
  const { runtime } = await openScreen('/lists/hsk3-4');

  await pressButton('study-list');
  expect(countCards(runtime)).toBe(0);

  await pressButton('confirm');
  expect(countCards(runtime)).toBe(1000);
});

test('a list in study opens practice for that list', async () => {
  await openScreen('/lists/hsk3-2');
  await pressButton('study-list');

  await pressButton('practice-list');
  await pressButton('practice-list-quiz');

  expect(screen).toHavePathnameWithParams('/practice/session?mode=quiz&listId=hsk3-2');
});

test('a list’s audio can be downloaded, and deleted in Settings', async () => {
  const { services } = await openScreen('/lists/hsk2-1');

  await pressButton('open-download');
  await pressButton('start-download');
  await screen.findByText(/audio is on your device/);
  expect(await services.audioCache.listKeys()).toEqual(
    expect.arrayContaining(['word-ai4', 'example-ai4-e1', 'word-zuo4']),
  );

  await pressButton('close-sheet');
  act(() => router.push('/settings/offline-audio'));
  await advanceTime(100);
  await pressButton('clear-audio');
  await pressButton('confirm');
  expect(await services.audioCache.listKeys()).toEqual([]);
  expect(screen.getByTestId('no-offline-audio')).toBeOnTheScreen();
});

test('a word opened from search is listed as recent', async () => {
  await openScreen('/search');
  fireEvent.changeText(screen.getByTestId('search-input'), 'xue xiao');
  await advanceTime(100);

  await pressButton('word-row-xue2xiao4');
  expect(screen).toHavePathname('/words/xue2xiao4');
  await pressButton('close-screen');
  await pressButton('clear-search');

  expect(screen.getByTestId('recent-words')).toHaveTextContent(/学校/);
});
