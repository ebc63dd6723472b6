import { advanceTime, renderApp } from '@tests/support/render-app';
import { createTestServices } from '@tests/support/test-services';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import { getShardName } from '@/data/strokes';

async function openScreen(url, options = {}) {
  const app = await renderApp({ url, ...options });
  await advanceTime(500);
  return app;
}

async function press(testId) {
  fireEvent.press(screen.getByTestId(testId));
  await advanceTime(10);
}

describe('word page', () => {
  test('shows the forms, the measure words, an example and words with the same character', async () => {
    await openScreen('/words/dian4nao3');

    expect(screen.getByTestId('word-pinyin')).toHaveTextContent('diànnǎo');
    expect(screen.getByTestId('word-traditional')).toHaveTextContent(/電腦/);
    expect(within(screen.getByTestId('word-classifiers')).getByText('台')).toBeOnTheScreen();
    expect(screen.getByTestId('example-sentence')).toHaveTextContent(/电脑/);
    expect(within(screen.getByTestId('shared-character-words')).getByText('电话')).toBeTruthy();
    expect(screen.queryByTestId('han-viet')).toBeNull();
  });

  test('hides examples and Say it for an advanced idiom', async () => {
    await openScreen('/words/ai4bu2shi4shou3');

    expect(screen.getByTestId('word-hanzi')).toHaveTextContent('爱不释手');
    expect(screen.queryByText('Example')).toBeNull();
    expect(screen.queryByTestId('say-word')).toBeNull();
  });

  test('shows the Hán-Việt reading when meanings are in Vietnamese', async () => {
    await openScreen('/words/dian4nao3', { settings: { meaningLanguage: 'vi' } });

    expect(screen.getByTestId('han-viet')).toHaveTextContent(/điện não/);
  });

  test('marks a word that the learner has said', async () => {
    await openScreen('/words/dian4nao3', {
      isSignedIn: true,
      handlers: { 'GET /spoken-words': () => ({ wordIds: ['dian4nao3'] }) },
    });

    expect(screen.getByTestId('spoken-badge')).toBeOnTheScreen();
  });

  test('adds the word to study and removes it', async () => {
    const { runtime } = await openScreen('/words/dian4nao3');
    const listWordIds = () => [...runtime.cards.store.getState().cardsByWordId.keys()];

    await press('add-word');
    expect(listWordIds()).toEqual(['dian4nao3']);

    await press('remove-word');
    expect(listWordIds()).toEqual([]);
  });

  test('says that uncached audio is unavailable offline', async () => {
    const { services } = await openScreen('/words/dian4nao3');
    act(() => services.connectivity.setIsOnline(false));

    await press('play-audio');

    expect(screen.getByText('Audio unavailable offline')).toBeOnTheScreen();
  });

  test('an unknown word is not found', async () => {
    await openScreen('/words/unknown');

    expect(screen.getByTestId('not-found-view')).toBeOnTheScreen();
  });
});

describe('stroke order', () => {
  async function finishAnimation() {
    while (screen.queryByTestId('animated-stroke', { includeHiddenElements: true })) {
      await advanceTime(1000);
    }
  }

  test('plays once and can be replayed', async () => {
    await openScreen('/words/ren2');
    expect(screen.getByTestId('stroke-counter')).toHaveTextContent(/of 2/);

    await finishAnimation();
    expect(screen.getByTestId('stroke-counter')).toHaveTextContent('2 strokes');

    await press('replay-strokes');
    expect(screen.getByTestId('stroke-counter')).toHaveTextContent('人 · 1 of 2');
  });

  test('stepping pauses playback and crosses characters', async () => {
    await openScreen('/words/dian4nao3');
    await press('stroke-character-1');

    await press('previous-stroke');
    await advanceTime(3000);
    expect(screen.getByTestId('stroke-counter')).toHaveTextContent('电 · 5 of 5');

    await press('next-stroke');
    expect(screen.getByTestId('stroke-counter')).toHaveTextContent('脑 · 1 of 10');
  });

  test('a character without stroke data shows its glyph', async () => {
    const services = createTestServices();
    const readContent = services.readContent.getMockImplementation();
    services.readContent.mockImplementation(async (name) =>
      name === getShardName('人') ? '{}' : readContent(name),
    );

    await openScreen('/words/ren2', { services });

    expect(screen.getByTestId('static-glyph', { includeHiddenElements: true })).toBeTruthy();
    expect(screen.getByTestId('replay-strokes')).toBeDisabled();
  });
});

describe('meaning sheet', () => {
  const openMeaning = (params) => openScreen(`/meaning?${new URLSearchParams(params)}`);

  test('a word of an example opens its meaning, then its page', async () => {
    await openScreen('/words/ai4');
    fireEvent.press(screen.getByLabelText('家人'));
    await advanceTime(100);
    expect(within(screen.getByTestId('meaning-sheet')).getByText(/family/)).toBeOnTheScreen();

    await press('open-word');

    expect(screen).toHavePathname('/words/jia1ren2');
  });

  test('without a word id, the reading selects the homograph', async () => {
    await openMeaning({ text: '只', pinyin: 'zhǐ' });

    expect(screen.getByTestId('word-meaning')).toHaveTextContent(/only/);
  });

  test('text outside the dictionary shows the words inside it', async () => {
    await openMeaning({ text: '电脑桌', pinyin: 'diànnǎozhuō' });

    expect(screen.getByTestId('word-row-dian4nao3')).toBeOnTheScreen();
    expect(screen.getByTestId('word-row-zhuo1zi5')).toHaveTextContent(/A word with 桌/);
  });

  test('text with no known character says so', async () => {
    await openMeaning({ text: '龘', pinyin: 'dá' });

    expect(screen.getByText(/It may be a name/)).toBeOnTheScreen();
  });
});
