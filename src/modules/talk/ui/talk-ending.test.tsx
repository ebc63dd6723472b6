import { createErrorResponse } from '@dev/api/in-memory-api';
import { ACTIVE_TALK, ENDED_TALK, SAMPLE_TURN, TALK_SUMMARY } from '@dev/api/routes/talks';
import { advanceTime, renderApp } from '@tests/support/render-app';
import {
  countRequests,
  fireMicrophoneEvent,
  openTalk,
  pressControl,
  TURNS_ROUTE,
} from '@tests/support/talk-screen';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

const END_ROUTE = 'POST /talks/{id}/end';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'answer-turn' }));

function getTalkHandlers(secondsRemaining) {
  const deadline = Date.now() + secondsRemaining * 1000;
  const getSecondsRemaining = () => Math.max(0, Math.ceil((deadline - Date.now()) / 1000));
  return {
    'GET /talks/{id}': () => ({ ...ACTIVE_TALK, secondsRemaining }),
    'POST /talks/{id}/heartbeat': () => ({
      ...TALK_SUMMARY,
      secondsRemaining: getSecondsRemaining(),
    }),
    [TURNS_ROUTE]: () => ({
      outcome: 'answered',
      turn: SAMPLE_TURN,
      talk: { ...TALK_SUMMARY, secondsRemaining: getSecondsRemaining() },
    }),
  };
}

describe('time and ending', () => {
  test('a heartbeat is sent every 5 seconds', async () => {
    const { api } = await openTalk();
    const initialCount = countRequests(api, 'POST /talks/{id}/heartbeat');

    await advanceTime(15_000);

    expect(countRequests(api, 'POST /talks/{id}/heartbeat')).toBe(initialCount + 3);
  });

  test('the warning appears when 60 seconds remain', async () => {
    await openTalk({ handlers: getTalkHandlers(63) });
    expect(screen.queryByTestId('time-warning')).toBeNull();

    await advanceTime(4500);

    expect(screen.getByTestId('time-warning')).toBeOnTheScreen();
  });

  test('an answer being recorded at zero is sent before the talk ends', async () => {
    const { api } = await openTalk({ handlers: getTalkHandlers(4) });

    fireMicrophoneEvent('onResponderGrant');
    for (let second = 0; second < 6; second += 1) await advanceTime(1000);

    const routes = api.requests.map(({ route }) => route);
    expect(routes.filter((route) => [TURNS_ROUTE, END_ROUTE].includes(route))).toEqual([
      TURNS_ROUTE,
      END_ROUTE,
    ]);
  });

  test('a talk whose end request failed is ended again instead of resumed', async () => {
    const endTalk = jest
      .fn(() => ENDED_TALK)
      .mockImplementationOnce(() => createErrorResponse(502, {}));
    await openTalk({ handlers: { [END_ROUTE]: endTalk } });

    await pressControl('end-talk');
    await pressControl('confirm');
    await advanceTime(10);

    expect(endTalk).toHaveBeenCalledTimes(2);
    expect(screen.getByTestId('recap-screen')).toBeOnTheScreen();
  });

  test('going back while the talk is ending refreshes the minutes', async () => {
    const handlers = { [END_ROUTE]: () => new Promise(() => undefined) };
    const { api } = await renderApp({ isSignedIn: true, handlers });
    act(() => router.push(`/talks/${ACTIVE_TALK.id}`));
    await advanceTime(10);
    await pressControl('end-talk');
    await pressControl('confirm');
    const initialCount = countRequests(api, 'GET /me');

    act(() => router.back());
    await advanceTime(10);

    expect(countRequests(api, 'GET /me')).toBe(initialCount + 1);
  });

  test('going back asks first', async () => {
    const { api } = await renderApp({ isSignedIn: true });
    act(() => router.push(`/talks/${ACTIVE_TALK.id}`));
    await advanceTime(10);

    act(() => router.back());

    expect(screen.getByText('End this talk?')).toBeOnTheScreen();
    expect(countRequests(api, END_ROUTE)).toBe(0);
  });

  test('the recap of a talk that was killed opens at the next launch', async () => {
    const { services, view } = await openTalk();
    view.unmount();

    await renderApp({ services, handlers: { 'GET /talks/{id}': () => ENDED_TALK } });
    await advanceTime(10);

    expect(screen.getByTestId('recap-screen')).toBeOnTheScreen();
  });

  test('a recap that was seen does not open again at the next launch', async () => {
    const { services, view } = await openTalk();
    await pressControl('end-talk');
    await pressControl('confirm');
    view.unmount();

    await renderApp({ services });
    await advanceTime(10);

    expect(screen).toHavePathname('/');
  });
});
