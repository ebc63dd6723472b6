import { createErrorResponse } from '@dev/api/in-memory-api';
import { advanceTime, renderApp } from '@tests/support/render-app';
import { createTestServices } from '@tests/support/test-services';
import { act, fireEvent, screen } from 'expo-router/testing-library';

async function openSignInFromHome(options) {
  const app = await renderApp(options);
  fireEvent.press(screen.getByTestId('open-talk'));
  return app;
}

async function pressSignIn() {
  fireEvent.press(screen.getByText('Sign in with Apple'));
  await advanceTime(100);
}

test('a guest who taps Talk sees Sign in', async () => {
  await openSignInFromHome();

  expect(screen).toHavePathname('/sign-in');
});

test('signing in continues to the Talk lobby', async () => {
  await openSignInFromHome();

  await pressSignIn();

  expect(screen).toHavePathname('/talk');
});

test('signing in stores the session in the token store', async () => {
  const { services } = await openSignInFromHome();

  await pressSignIn();

  expect(JSON.parse(await services.tokenStore.read())).toMatchObject({
    refreshToken: 'refresh-token',
  });
});

test('closing the browser stays on Sign in without an error', async () => {
  const services = createTestServices();
  services.authBrowser.prompt.mockResolvedValue(null);
  await openSignInFromHome({ services });

  await pressSignIn();

  expect(screen).toHavePathname('/sign-in');
  expect(screen.queryByText(/try again/i)).toBeNull();
});

test('a refused code shows the translated error', async () => {
  await openSignInFromHome({
    handlers: { 'POST /auth/apple': () => createErrorResponse(400, { code: 'sign_in_failed' }) },
  });

  await pressSignIn();

  expect(screen.getByText('We couldn’t sign you in. Please try again.')).toBeOnTheScreen();
});

test('the button is disabled offline', async () => {
  const { services } = await openSignInFromHome();

  act(() => services.connectivity.setIsOnline(false));

  expect(screen.getByTestId('sign-in-with-apple')).toBeDisabled();
});

test('a rejected refresh opens Sign in', async () => {
  await renderApp({
    isSignedIn: true,
    handlers: {
      'GET /me': () => createErrorResponse(401, { code: 'not_authenticated' }),
      'POST /auth/refresh': () => createErrorResponse(401, { code: 'session_expired' }),
    },
  });

  await advanceTime(100);

  expect(screen).toHavePathname('/sign-in');
});
