import { createErrorResponse } from '@dev/api/in-memory-api';
import { advanceTime, pressButton, renderApp } from '@tests/support/render-app';
import { createTestServices } from '@tests/support/test-services';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { getWordAudioKey } from '@/lib/audio';

const ASSESSMENT_ROUTE = 'POST /tone-assessments';

async function openScreen(url, options = {}) {
  const app = await renderApp({ url, ...options });
  await advanceTime(500);
  return app;
}

function openWord(options = {}) {
  return openScreen('/tones?wordId=xue2xiao4', { isSignedIn: true, ...options });
}

async function recordClip() {
  fireEvent(screen.getByTestId('microphone-button'), 'accessibilityTap');
  await advanceTime(800);
  fireEvent(screen.getByTestId('microphone-button'), 'accessibilityTap');
  await advanceTime(100);
}

describe('saying tones', () => {
  test('a guest signs in and returns to the word', async () => {
    await openWord({ isSignedIn: false });

    await pressButton('open-sign-in');
    await pressButton('sign-in-with-apple');

    expect(screen.getByTestId('tones-word-xue2xiao4')).toBeOnTheScreen();
  });

  test('an attempt shows the curves, a verdict per syllable and one tip', async () => {
    await openWord();

    await recordClip();

    expect(screen.getAllByTestId('learner-curve')).toHaveLength(2);
    expect(screen.getByTestId('tone-correct')).toHaveTextContent(/xué · rising/);
    expect(screen.getByTestId('tone-incorrect')).toHaveTextContent('xiào · sounded flat');
    expect(screen.getByTestId('tones-notice-tip')).toHaveTextContent(/^Start xiào high and let/);
  });

  test('the learner can play the recording', async () => {
    const { services } = await openWord();
    await recordClip();

    await pressButton('play-my-voice');

    expect(services.player.play).toHaveBeenLastCalledWith('file:///clip', 1);
  });

  test('each recording is deleted when it is replaced or the screen closes', async () => {
    const { services } = await openWord();
    await recordClip();
    await recordClip();
    const clips = await Promise.all(services.recorder.stop.mock.results.map(({ value }) => value));
    const getReleaseCounts = () => clips.map(({ release }) => release.mock.calls.length);
    expect(getReleaseCounts()).toEqual([1, 0]);

    await pressButton('finish-word');

    expect(getReleaseCounts()).toEqual([1, 1]);
  });

  test('silence asks to try again and draws no curve', async () => {
    await openWord({
      handlers: { [ASSESSMENT_ROUTE]: () => ({ outcome: 'no_speech', syllables: [] }) },
    });

    await recordClip();

    expect(screen.getByTestId('tones-notice-retry')).toHaveTextContent(/Try again/);
    expect(screen.queryByTestId('learner-curve')).toBeNull();
  });

  test('a refused request shows its reason', async () => {
    await openWord({
      handlers: { [ASSESSMENT_ROUTE]: () => createErrorResponse(429, { code: 'throttled' }) },
    });

    await recordClip();

    expect(screen.getByTestId('tones-notice-failed')).toHaveTextContent(/Too many tries/);
  });

  test('a denied microphone is explained and nothing is recorded', async () => {
    const services = createTestServices();
    services.microphonePermission.isGranted.mockResolvedValue(false);
    services.microphonePermission.request.mockResolvedValue(false);
    await openWord({ services });

    fireEvent(screen.getByTestId('microphone-button'), 'accessibilityTap');
    await advanceTime(100);

    expect(screen).toHavePathname('/microphone');
    expect(services.recorder.start).not.toHaveBeenCalled();
  });

  test('offline, the microphone is disabled', async () => {
    const { services } = await openWord();

    act(() => services.connectivity.setIsOnline(false));

    expect(screen.getByTestId('microphone-button')).toBeDisabled();
    expect(screen.getByTestId('tones-notice-offline')).toBeOnTheScreen();
  });

  test('a word of three syllables offers a round instead', async () => {
    await openScreen('/tones?wordId=tu2shu1guan3', { isSignedIn: true });

    await pressButton('start-round');

    expect(screen.getByTestId('exercise-counter')).toHaveTextContent('1/10');
  });

  test('skipped words are not scored in the summary', async () => {
    await openScreen('/tones', { isSignedIn: true });

    for (let index = 0; index < 10; index += 1) await pressButton('finish-word');

    expect(screen.getByTestId('tones-unchecked-count')).toHaveTextContent(/10/);
  });
});

describe('the listening drill offline', () => {
  async function openDrill(cachedWordIds) {
    const services = createTestServices();
    services.connectivity.setIsOnline(false);
    for (const wordId of cachedWordIds) {
      await services.audioCache.store(getWordAudioKey(wordId), new Uint8Array(1));
    }
    return openScreen('/tones/listen', { services });
  }

  test('asks only cached words, and plays them', async () => {
    const { services } = await openDrill(['ke3yi3']);

    expect(screen.getByTestId('exercise-counter')).toHaveTextContent('1/1');
    expect(services.player.play).toHaveBeenCalledWith('file:///word-ke3yi3', 1);
  });

  test.each([
    [2, 'correct'],
    [3, 'correct'],
    [1, 'incorrect'],
  ])('tone %i for the first syllable of kěyǐ is %s', async (tone, verdict) => {
    await openDrill(['ke3yi3']);

    await pressButton(`tone-option-0-${tone}`);
    await pressButton('tone-option-1-3');
    await pressButton('check-tones');
    await pressButton('continue');

    expect(screen.getByTestId(`tones-${verdict}-count`)).toHaveTextContent(/1/);
  });

  test('without cached words, it starts when the connection returns', async () => {
    const { services } = await openDrill([]);
    expect(screen.getByTestId('tones-no-audio')).toBeOnTheScreen();

    await act(async () => services.connectivity.setIsOnline(true));

    expect(screen.getByTestId('exercise-counter')).toHaveTextContent('1/10');
  });
});
