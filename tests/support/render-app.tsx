import { SAMPLE_TOKENS } from '@dev/api/routes/account';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { createRuntime } from '@/data/runtime';
import { updateSettings } from '@/lib/settings';
import { Providers } from '@/providers';

import { createTestServices } from './test-services';

/** Renders the whole app at `url`, after first run. Timers are fake from here on. */
export async function renderApp({
  url = '/',
  isSignedIn = false,
  services = createTestServices(),
  settings = {},
  handlers = {},
  prepare = async (_runtime) => undefined,
} = {}) {
  updateSettings({ hasCompletedFirstRun: true, ...settings });
  services.transport.setHandlers(handlers);
  const runtime = await createRuntime({
    services,
    appVersion: '1.0.0',
    reportError: (error) => {
      throw error;
    },
  });
  if (isSignedIn) await runtime.session.start(SAMPLE_TOKENS);
  await prepare(runtime);

  const view = renderRouter('src/app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <Providers services={services} runtime={runtime}>
        {children}
      </Providers>
    ),
  });
  await advanceTime(0);
  return { services, runtime, api: services.transport, view };
}

export async function advanceTime(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function pressButton(testId: string) {
  fireEvent.press(screen.getByTestId(testId));
  await advanceTime(100);
}
