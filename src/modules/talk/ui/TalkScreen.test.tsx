import { createErrorResponse } from '@dev/api/in-memory-api';
import { ACTIVE_TALK, SAMPLE_TURN, TALK_SUMMARY } from '@dev/api/routes/talks';
import { advanceTime } from '@tests/support/render-app';
import {
  countRequests,
  fireMicrophoneEvent,
  openTalk,
  pressControl,
  TURNS_ROUTE,
} from '@tests/support/talk-screen';
import { createTestServices } from '@tests/support/test-services';
import { act, screen } from 'expo-router/testing-library';

const mockTurnId = 'answer-turn';

jest.mock('expo-crypto', () => ({ randomUUID: jest.fn(() => mockTurnId) }));

async function holdMicrophone({ durationMs = 1000, releaseY = 700 } = {}) {
  fireMicrophoneEvent('onResponderGrant');
  await advanceTime(durationMs);
  fireMicrophoneEvent('onResponderRelease', releaseY);
  await advanceTime(10);
}

/** Holds each upload until `finishUpload` is called. */
function createSlowUpload() {
  const upload = { finishUpload: () => {} };
  const handlers = {
    [TURNS_ROUTE]: () =>
      new Promise((resolve) => {
        upload.finishUpload = () =>
          resolve({ outcome: 'answered', turn: SAMPLE_TURN, talk: TALK_SUMMARY });
      }),
  };
  return { upload, handlers };
}

async function sendReplyEvent(api) {
  const { tokens, englishText, audioUrl } = SAMPLE_TURN.reply;
  await act(async () => {
    api.sendEvent({ type: 'reply', turnId: mockTurnId, reply: { tokens, englishText, audioUrl } });
  });
}

describe('speaking', () => {
  test('the opening line plays at once', async () => {
    const { services } = await openTalk();

    expect(services.player.play).toHaveBeenCalledWith(ACTIVE_TALK.turns[0].reply.audioUrl, 1);
  });

  test('a mistake gets its correction and explanation', async () => {
    await openTalk();

    await holdMicrophone();

    expect(screen.getByText('Use 两 before a measure word.')).toBeOnTheScreen();
  });

  test('a correct answer gets no correction', async () => {
    const turn = { ...SAMPLE_TURN, answer: { ...SAMPLE_TURN.answer, correction: null } };
    await openTalk({
      handlers: { [TURNS_ROUTE]: () => ({ outcome: 'answered', turn, talk: TALK_SUMMARY }) },
    });

    await holdMicrophone();

    expect(screen.getByTestId('learner-bubble')).toBeOnTheScreen();
    expect(screen.queryByTestId('correction-bubble')).toBeNull();
  });

  test('a tap of 0.1 seconds uploads nothing and explains holding', async () => {
    const { api } = await openTalk();

    await holdMicrophone({ durationMs: 100 });

    expect(countRequests(api, TURNS_ROUTE)).toBe(0);
    expect(screen.getByText('Keep holding the button while you speak.')).toBeOnTheScreen();
  });

  test('a release before the recorder has started still stops it', async () => {
    const services = createTestServices();
    services.recorder.start.mockImplementation(() => new Promise((done) => setTimeout(done, 500)));
    await openTalk({ services });

    await holdMicrophone({ durationMs: 100 });
    await advanceTime(500);

    expect(services.recorder.stop).toHaveBeenCalledTimes(1);
  });

  test('sliding up discards the recording', async () => {
    const { api } = await openTalk();

    await holdMicrophone({ releaseY: 550 });

    expect(countRequests(api, TURNS_ROUTE)).toBe(0);
  });

  test('a recording is sent before it reaches 60 seconds', async () => {
    const { api } = await openTalk();

    fireMicrophoneEvent('onResponderGrant');
    await advanceTime(59_500);

    expect(countRequests(api, TURNS_ROUTE)).toBe(1);
  });

  test('a recording that reaches the limit while slid up is discarded', async () => {
    const { api } = await openTalk();

    fireMicrophoneEvent('onResponderGrant');
    fireMicrophoneEvent('onResponderMove', 550);
    await advanceTime(59_500);

    expect(countRequests(api, TURNS_ROUTE)).toBe(0);
  });

  test('a screen reader starts and stops a recording with two taps', async () => {
    const { api } = await openTalk();

    fireMicrophoneEvent('onAccessibilityTap');
    await advanceTime(1000);
    fireMicrophoneEvent('onAccessibilityTap');
    await advanceTime(10);

    expect(countRequests(api, TURNS_ROUTE)).toBe(1);
  });

  test('pressing the button interrupts the tutor', async () => {
    const { services } = await openTalk();
    services.player.stop.mockClear();

    fireMicrophoneEvent('onResponderGrant');

    expect(services.player.stop).toHaveBeenCalled();
  });

  test('silence asks the learner to try again', async () => {
    await openTalk({
      handlers: { [TURNS_ROUTE]: () => ({ outcome: 'silent', turn: null, talk: TALK_SUMMARY }) },
    });

    await holdMicrophone();

    expect(screen.getByText(/didn’t hear anything/)).toBeOnTheScreen();
  });
});

describe('the socket', () => {
  test('a reply plays before the upload has finished', async () => {
    const { handlers } = createSlowUpload();
    const { api, services } = await openTalk({ handlers });
    await holdMicrophone();

    await sendReplyEvent(api);

    expect(services.player.play).toHaveBeenLastCalledWith(SAMPLE_TURN.reply.audioUrl, 1);
  });

  test('a reply that came by socket is not played again with the response', async () => {
    const { upload, handlers } = createSlowUpload();
    const { api, services } = await openTalk({ handlers });
    await holdMicrophone();
    await sendReplyEvent(api);
    services.player.play.mockClear();

    upload.finishUpload();
    await advanceTime(10);

    expect(screen.getByTestId('correction-bubble')).toBeOnTheScreen();
    expect(services.player.play).not.toHaveBeenCalled();
  });

  test('an answer during a running assessment waits for that turn', async () => {
    const { upload, handlers } = createSlowUpload();
    const { api } = await openTalk({ handlers });
    await holdMicrophone();
    await sendReplyEvent(api);
    jest.requireMock('expo-crypto').randomUUID.mockReturnValueOnce('second-turn');

    await holdMicrophone();
    expect(countRequests(api, TURNS_ROUTE)).toBe(1);

    upload.finishUpload();
    await advanceTime(10);
    expect(countRequests(api, TURNS_ROUTE)).toBe(2);
  });
});

describe('failed turns', () => {
  const failTurn = () =>
    createErrorResponse(503, { code: 'tutor_unavailable', secondsRemaining: 600 });

  test('the countdown gets the seconds of a failed turn back', async () => {
    await openTalk({ handlers: { [TURNS_ROUTE]: failTurn } });

    await holdMicrophone({ durationMs: 4000 });

    expect(screen.getByText('Tutor didn’t answer, try again')).toBeOnTheScreen();
    expect(screen.getByTestId('talk-countdown')).toHaveTextContent('10:00 left');
  });

  test('the app does not retry a failed turn by itself', async () => {
    const { api } = await openTalk({ handlers: { [TURNS_ROUTE]: failTurn } });

    await holdMicrophone();
    await advanceTime(15_000);

    expect(countRequests(api, TURNS_ROUTE)).toBe(1);
  });

  test('the third failure in a row offers to end the talk', async () => {
    await openTalk({ handlers: { [TURNS_ROUTE]: failTurn } });
    await holdMicrophone();
    await pressControl('resend-turn');
    expect(screen.queryByTestId('repeated-failure')).toBeNull();

    await pressControl('resend-turn');

    expect(screen.getByTestId('repeated-failure')).toBeOnTheScreen();
  });
});
