import { redirectSystemPath } from './redirect-system-path';

test('the sign-in redirect is hidden from the router', () => {
  expect(redirectSystemPath({ path: 'kailiao://auth-callback?code=1', initial: false })).toBeNull();
});

test('a sign-in redirect that launches the app opens Home', () => {
  expect(redirectSystemPath({ path: 'kailiao://auth-callback?code=1', initial: true })).toBe('/');
});

test('another link is followed', () => {
  const path = 'kailiao://words/ai4';

  expect(redirectSystemPath({ path, initial: false })).toBe(path);
});
