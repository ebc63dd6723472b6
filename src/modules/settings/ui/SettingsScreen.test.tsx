import { createErrorResponse } from '@dev/api/in-memory-api';
import { SAMPLE_PROFILE } from '@dev/api/routes/account';
import { advanceTime, renderApp } from '@tests/support/render-app';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { useSettings } from '@/lib/settings';

async function openSettings(options = {}) {
  const app = await renderApp({
    url: '/settings',
    prepare: ({ cards }) => cards.addWords(['dian4nao3']),
    ...options,
  });
  await advanceTime(100);
  return app;
}

async function press(...testIds: string[]) {
  for (const testId of testIds) {
    fireEvent.press(screen.getByTestId(testId));
    await advanceTime(100);
  }
}

const respondWithFailure = () => createErrorResponse(500, { code: 'server_error' });

test('a guest is offered Sign in and no account actions', async () => {
  await openSettings();
  expect(screen.queryByTestId('delete-account')).toBeNull();

  await press('settings-sign-in');

  expect(screen).toHavePathname('/sign-in');
});

test('choosing an appearance stores it', async () => {
  await openSettings();

  await press('appearance', 'appearance-dark');

  expect(useSettings.getState().appearance).toBe('dark');
});

test('the export holds the words in study, in the meaning language', async () => {
  const { services } = await openSettings({ settings: { meaningLanguage: 'vi' } });

  await press('export-words');

  const [{ text }] = services.shareCsvFile.mock.lastCall;
  expect(text.match(/^".*/gm)).toEqual([expect.stringMatching(/^"电脑","diànnǎo – máy/)]);
});

test('a signed-in learner sees the last sync', async () => {
  await openSettings({ isSignedIn: true });

  expect(screen.getByTestId('sync-status')).toHaveTextContent(/Everything is synced.*Last sync/);
});

test('Sync now also refetches the profile', async () => {
  let profile = SAMPLE_PROFILE;
  await openSettings({ isSignedIn: true, handlers: { 'GET /me': () => profile } });
  profile = { ...SAMPLE_PROFILE, email: 'updated@example.com' };

  await press('sync-now');

  expect(screen.getByTestId('account-detail')).toHaveTextContent('updated@example.com');
});

test('a failed sync shows what is waiting', async () => {
  await openSettings({ isSignedIn: true, handlers: { 'PUT /sync/cards': respondWithFailure } });

  expect(screen.getByTestId('sync-status')).toHaveTextContent(/Sync failed.*1 change waiting/s);
});

test('signing out warns about unsent changes', async () => {
  await openSettings({ isSignedIn: true, handlers: { 'PUT /sync/cards': respondWithFailure } });

  await press('sign-out');

  expect(screen.getByText(/1 change hasn’t synced yet/)).toBeOnTheScreen();
});

test('a confirmed reset removes the words', async () => {
  await openSettings({ isSignedIn: true });

  await press('reset-progress', 'confirm');

  expect(screen.getByText('Add words to study, then take them to Anki.')).toBeOnTheScreen();
});

test('a failed reset keeps the words and the sheet', async () => {
  const { runtime } = await openSettings({
    isSignedIn: true,
    handlers: { 'POST /sync/reset': respondWithFailure },
  });

  await press('reset-progress', 'confirm');

  expect(runtime.cards.store.getState().cardsByWordId.size).toBe(1);
  expect(screen.getByTestId('confirm')).toBeEnabled();
});

test('an account cannot be deleted offline', async () => {
  const { services } = await openSettings({ isSignedIn: true });
  act(() => services.connectivity.setIsOnline(false));

  await press('delete-account');

  expect(screen.getByTestId('confirm')).toBeDisabled();
});

test('deleting the account warns about the subscription and leaves a guest', async () => {
  await openSettings({ isSignedIn: true });
  await press('delete-account');
  expect(screen.getByText(/Cancel it in the store/)).toBeOnTheScreen();

  await press('confirm');

  expect(screen.getByText('Account deleted')).toBeOnTheScreen();
  expect(screen.getByTestId('settings-sign-in')).toBeOnTheScreen();
});
