import { renderHook } from '@testing-library/react-native';
import {
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  useAudioRecorder,
} from 'expo-audio';
import { Platform } from 'react-native';

import { DEACTIVATION_DELAY_MS, setAudioMode } from './audio-mode';
import { createPlayer } from './player';
import { useExpoRecorder } from './recorder';

jest.mock('expo-audio', () => ({
  RecordingPresets: { HIGH_QUALITY: { extension: '.m4a' } },
  createAudioPlayer: jest.fn(),
  useAudioRecorder: jest.fn(),
  setIsAudioActiveAsync: jest.fn(async () => undefined),
  // On iOS, allowing recording throws unless the same call also plays in silent mode.
  setAudioModeAsync: jest.fn(async (mode) => {
    if (mode.allowsRecording && !mode.playsInSilentMode) throw new Error('impossible audio mode');
  }),
}));

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  await setAudioMode({ allowsRecording: false });
  jest.clearAllMocks();
});

afterEach(() => jest.useRealTimers());

function getAudioMode() {
  return jest.mocked(setAudioModeAsync).mock.lastCall[0];
}

describe('the recorder', () => {
  function createRecorder({ hasError = false } = {}) {
    const nativeRecorder = {
      uri: 'file:///clip.m4a',
      prepareToRecordAsync: jest.fn(),
      record: jest.fn(),
      stop: jest.fn(),
      getStatus: () => ({ metering: -160 }),
    };
    if (hasError) nativeRecorder.stop.mockRejectedValue(new Error('stop failed'));
    jest.mocked(useAudioRecorder).mockReturnValue(nativeRecorder);
    const { result } = renderHook(() =>
      useExpoRecorder(async (uri) => ({ uri, release: jest.fn() })),
    );
    return { recorder: result.current, nativeRecorder };
  }

  test('prepares a new mono M4A file for each press', async () => {
    const { recorder, nativeRecorder } = createRecorder();

    await recorder.start();

    expect(nativeRecorder.prepareToRecordAsync).toHaveBeenCalledWith(
      expect.objectContaining({ extension: '.m4a', numberOfChannels: 1, isMeteringEnabled: true }),
    );
  });

  test('restores loudspeaker playback after stopping', async () => {
    const { recorder } = createRecorder();
    await recorder.start();

    await recorder.stop();

    expect(getAudioMode()).toMatchObject({ allowsRecording: false, playsInSilentMode: true });
  });

  test('restores loudspeaker playback when stopping fails', async () => {
    const { recorder } = createRecorder({ hasError: true });
    await recorder.start();

    await expect(recorder.stop()).rejects.toThrow();

    expect(getAudioMode().allowsRecording).toBe(false);
  });

  test('rejects a clip whose stop was reported as failed', async () => {
    const { recorder, nativeRecorder } = createRecorder();
    const [, sendStatus] = jest.mocked(useAudioRecorder).mock.lastCall;
    nativeRecorder.stop.mockImplementationOnce(async () => sendStatus({ hasError: true }));
    await recorder.start();

    await expect(recorder.stop()).rejects.toThrow('hasError');

    await recorder.start();
    await expect(recorder.stop()).resolves.toMatchObject({ uri: 'file:///clip.m4a' });
  });

  test('resets a prepared recorder that fails to start', async () => {
    const { recorder, nativeRecorder } = createRecorder();
    nativeRecorder.record.mockImplementation(() => {
      throw new Error('microphone is in use');
    });

    await expect(recorder.start()).rejects.toThrow('microphone is in use');

    expect(nativeRecorder.stop).toHaveBeenCalled();
    expect(getAudioMode().allowsRecording).toBe(false);
  });

  test('reports silence as level 0', () => {
    expect(createRecorder().recorder.getInputLevel()).toBe(0);
  });
});

describe('the player', () => {
  async function startPlayback(player = createPlayer()) {
    const nativePlayer = {
      addListener: jest.fn(),
      setPlaybackRate: jest.fn(),
      play: jest.fn(),
      pause: jest.fn(),
      remove: jest.fn(),
      release: jest.fn(),
    };
    jest.mocked(createAudioPlayer).mockReturnValueOnce(nativePlayer);
    const playback = player.play('file:///word.m4a', 1);
    await new Promise(setImmediate);
    const sendStatus = nativePlayer.addListener.mock.lastCall[1];
    return { player, nativePlayer, playback, sendStatus };
  }

  test('plays with the silent switch on', async () => {
    const { player } = await startPlayback();
    player.stop();

    expect(getAudioMode().playsInSilentMode).toBe(true);
  });

  test('releases the native player when the audio ends', async () => {
    const { nativePlayer, playback, sendStatus } = await startPlayback();

    sendStatus({ isLoaded: true, didJustFinish: true });
    await playback;

    expect(nativePlayer.remove).toHaveBeenCalled();
    expect(nativePlayer.release).toHaveBeenCalled();
  });

  test('ends the playback when the system pauses it, but not before it has started', async () => {
    const { nativePlayer, playback, sendStatus } = await startPlayback();

    sendStatus({ isLoaded: true, playing: false, timeControlStatus: 'paused' });
    await new Promise(setImmediate);
    expect(nativePlayer.release).not.toHaveBeenCalled();
    sendStatus({ isLoaded: true, playing: true, timeControlStatus: 'playing' });
    sendStatus({ isLoaded: true, playing: false, timeControlStatus: 'paused' });

    await expect(playback).resolves.toBeUndefined();
  });

  test('rejects when the audio cannot be played', async () => {
    const { playback, sendStatus } = await startPlayback();

    sendStatus({ error: 'unsupported format' });

    await expect(playback).rejects.toThrow('audio playback failed');
  });

  test('deactivates the idle audio session on iOS only', async () => {
    const { playback, sendStatus } = await startPlayback();

    sendStatus({ isLoaded: true, didJustFinish: true });
    await playback;
    jest.advanceTimersByTime(DEACTIVATION_DELAY_MS);

    const expectedCalls = Platform.OS === 'ios' ? [[false]] : [];
    expect(jest.mocked(setIsAudioActiveAsync).mock.calls).toEqual(expectedCalls);
  });

  test('keeps the audio session for the recording that interrupts a playback', async () => {
    const { player, playback } = await startPlayback();

    player.stop();
    await playback;
    await setAudioMode({ allowsRecording: true });
    jest.advanceTimersByTime(DEACTIVATION_DELAY_MS);

    expect(setIsAudioActiveAsync).not.toHaveBeenCalled();
  });

  test('does not play or leave the recording mode during a recording', async () => {
    await setAudioMode({ allowsRecording: true });

    await createPlayer().play('file:///word.m4a', 1);

    expect(createAudioPlayer).not.toHaveBeenCalled();
    expect(getAudioMode().allowsRecording).toBe(true);
  });

  test('new audio stops the current audio', async () => {
    const first = await startPlayback();

    await startPlayback(first.player);
    first.player.stop();

    expect(first.nativePlayer.pause).toHaveBeenCalled();
  });
});
