import { expect, test } from './capture';
import { createCard } from '../../src/data/cards/types';
import { loadContent } from '../../src/data/dictionary/loaders';
import { readContent } from '../support/read-content';

const DAY_MS = 86_400_000;

test('lists', async ({ app, capture }) => {
  await app.open('/lists');
  await capture('lists-hsk3');
  for (const kind of ['hsk2', 'topic', 'measure']) {
    await app.tap(`segment-${kind}`);
    await capture(`lists-${kind}`);
  }
});

/** Gives the account learned, learning and due cards across the first words of some lists. */
async function uploadProgress(app) {
  const wordIdsByListId = await loadContent(readContent, 'lists');
  const now = Date.now();
  const createCards = (listId, count, getSchedule) =>
    wordIdsByListId[listId].slice(0, count).map((wordId, index) => ({
      ...createCard(wordId, 'guest', now),
      ...{ state: 'review', reps: 2, intervalDays: 3, dueAt: now + 2 * DAY_MS },
      ...getSchedule?.(index),
    }));
  const mixedSchedules = [{}, {}, { dueAt: now }, { state: 'learning' }, {}];
  for (const cards of [
    createCards('hsk3-1', 300),
    createCards('hsk3-2', 160, (index) => mixedSchedules[index % mixedSchedules.length]),
    createCards('hsk3-7-9', 400),
  ]) {
    await app.callServer('PUT', '/sync/cards', { resetEpoch: 0, cards });
  }
}

test('lists with progress', async ({ app, capture }) => {
  app.session = await app.createAccount();
  await uploadProgress(app);
  await app.page.route('**/spoken-words', (route) =>
    route.fulfill({
      json: { wordIds: ['ai4hao4', 'bai2se4'] },
      headers: { 'Access-Control-Allow-Origin': '*' },
    }),
  );
  await app.open('/', { session: app.session });
  await capture('list-shortcuts', {
    prepare: () => app.get('shortcut-hsk3-2').scrollIntoViewIfNeeded(),
  });
  await app.tap('tab-lists');
  await capture('lists-progress');
  await app.tap('list-hsk3-2');
  await capture('word-list-progress');
  await app.tap('word-row-ai4hao4');
  await capture('word-learned');
});

test('word list', async ({ app, capture }) => {
  await app.open('/lists/hsk3-7-9');
  await capture('word-list-advanced');
  await app.tap('study-list');
  await capture('word-list-confirm');
  await app.tap('cancel');
  await app.tap('filter-learned');
  await capture('word-list-empty-filter');

  await app.navigate('/lists/hsk3-2');
  await app.tap('study-list');
  await expect(app.get('toast')).toBeVisible();
  await expect(app.get('toast')).toBeHidden();
  await capture('word-list-in-study');
  await app.tap('practice-list');
  await capture('word-list-practice');
});

test('offline audio', async ({ app, capture }) => {
  await app.open('/settings/offline-audio');
  await capture('offline-audio-empty');
  await app.tap('close-screen');

  await app.navigate('/lists/hsk3-2');
  await app.tap('open-download');
  await capture('audio-download');
  // Requests for later words stay pending, which holds the download part of the way.
  await app.page.route(/media\/audio\/word-[d-z]/, () => undefined);
  await app.tap('start-download');
  await expect(app.get('download-progress')).toHaveText(/^[3-9]\d of/, { timeout: 60_000 });
  await capture('audio-download-running');
  await app.tap('close-sheet');

  await app.navigate('/settings/offline-audio');
  await capture('offline-audio');
});

test('word', async ({ app, capture }) => {
  await app.open('/words/dian4nao3');
  await app.tap('replay-strokes');
  for (let stepCount = 0; stepCount < 11; stepCount += 1) await app.tap('next-stroke');
  await capture('word');
  await capture('word-related', {
    prepare: () => app.get('shared-character-words').scrollIntoViewIfNeeded(),
  });
  for (const [state, wordId] of Object.entries({
    classifier: 'zhi1',
    'three-characters': 'tu2shu1guan3',
    idiom: 'ai4bu2shi4shou3',
  })) {
    await app.navigate(`/words/${wordId}`);
    await capture(`word-${state}`);
  }
});

test('meaning sheet', async ({ app, capture }) => {
  await app.open('/words/dian4nao3');
  await app.navigate('/meaning?text=学校&pinyin=xuéxiào&wordId=xue2xiao4');
  await capture('meaning');
  await app.tap('close-sheet');
  await app.navigate('/meaning?text=电脑桌&pinyin=diànnǎozhuō');
  await capture('meaning-parts');
});

test('search', async ({ app, capture }) => {
  await app.open('/search');
  await capture('search-suggestions');
  await app.get('search-input').fill('xue');
  await capture('search-results');
  await app.tap('word-row-xue2xiao4');
  await app.tap('close-screen');
  await app.get('search-input').fill('qwxz');
  await capture('search-no-results');
  await app.tap('clear-search');
  await capture('search-recent');
});
