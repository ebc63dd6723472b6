import { ACTIVE_TALK } from '@dev/api/routes/talks';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime, renderApp } from './render-app';

export const TURNS_ROUTE = 'POST /talks/{id}/turns';

export async function openTalk(options = {}) {
  const app = await renderApp({ url: `/talks/${ACTIVE_TALK.id}`, isSignedIn: true, ...options });
  await advanceTime(10);
  return app;
}

export async function pressControl(testId) {
  fireEvent.press(screen.getAllByTestId(testId).at(-1));
  await advanceTime(10);
}

export function fireMicrophoneEvent(eventName, pageY = 700) {
  act(() => screen.getByTestId('microphone-button').props[eventName]({ nativeEvent: { pageY } }));
}

export function countRequests(api, route) {
  return api.requests.filter((request) => request.route === route).length;
}
