import { SAMPLE_PROFILE } from '@dev/api/routes/account';
import { SAMPLE_ENTITLEMENT } from '@dev/api/routes/billing';
import { focusManager } from '@tanstack/react-query';
import { createBillingHandlers, createTransaction } from '@tests/support/billing';
import { advanceTime, renderApp } from '@tests/support/render-app';
import { createTestServices } from '@tests/support/test-services';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { Linking } from 'react-native';

let services;

beforeEach(() => {
  services = createTestServices();
});

async function openSettings({ current, isSignedIn = true, handlers = {} } = {}) {
  const app = await renderApp({
    url: '/settings',
    isSignedIn,
    services,
    handlers: { ...createBillingHandlers({ current }), ...handlers },
  });
  await advanceTime(100);
  return app;
}

function getRowText(text) {
  return within(screen.getByTestId('subscription-row')).getByText(text);
}

describe('status', () => {
  test('the free tier opens the Paywall', async () => {
    await openSettings();

    fireEvent.press(getRowText('Free'));

    expect(screen).toHavePathname('/paywall');
  });

  test('no plan is named before the account has loaded', async () => {
    await openSettings({ handlers: { 'GET /me': () => new Promise(() => {}) } });

    expect(screen.getByText('Subscription')).toBeOnTheScreen();
    expect(screen.queryByText('Free')).toBeNull();
  });

  test.each([
    [{ tier: 'plus', period: 'yearly' }, 'Renews on Jan 31, 2099'],
    [{ tier: 'plus', period: 'monthly' }, 'Changes to Plus monthly on Jan 31, 2099'],
    [null, 'Ends on Jan 31, 2099'],
  ])('renewsAs=%j reads "%s"', async (renewsAs, expectedText) => {
    await openSettings({ current: { ...SAMPLE_ENTITLEMENT, renewsAs } });

    expect(getRowText(expectedText)).toBeOnTheScreen();
  });

  test('a subscriber sees the minutes and can manage the plan in the App Store', async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openSettings({ current: SAMPLE_ENTITLEMENT });

    fireEvent.press(getRowText('Plus'));
    fireEvent.press(screen.getByText('Manage subscription'));
    await advanceTime(0);

    expect(screen.getByText('42 of 60 minutes left')).toBeOnTheScreen();
    expect(openURL).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
  });

  test('offline, the stored entitlement applies until it expires', async () => {
    const expiresAt = new Date(Date.now() + 120_000).toISOString();
    const { view } = await openSettings({ current: { ...SAMPLE_ENTITLEMENT, expiresAt } });
    view.unmount();
    services.connectivity.setIsOnline(false);

    await openSettings();
    expect(getRowText('Plus')).toBeOnTheScreen();
    await advanceTime(150_000);

    expect(getRowText('Free')).toBeOnTheScreen();
  });
});

describe('unfinished transactions', () => {
  test('are delivered at launch, past one that the server refuses', async () => {
    const transactions = [createTransaction('transaction_other_account'), createTransaction()];
    services.billing.currentEntitlement.mockResolvedValue(transactions);

    await openSettings();

    expect(getRowText('Plus')).toBeOnTheScreen();
    expect(transactions.map(({ finish }) => finish.mock.calls.length)).toEqual([0, 1]);
  });

  test('are not hidden by a slow profile request that predates them', async () => {
    services.billing.currentEntitlement.mockResolvedValue([createTransaction()]);
    const getProfile = jest
      .fn(() => ({ ...SAMPLE_PROFILE, entitlement: SAMPLE_ENTITLEMENT }))
      .mockImplementationOnce(
        () => new Promise((resolve) => setTimeout(resolve, 1_000, SAMPLE_PROFILE)),
      );

    await openSettings({ handlers: { 'GET /me': getProfile } });
    await advanceTime(2_000);

    expect(getRowText('Plus')).toBeOnTheScreen();
  });

  test('are delivered when the app returns to the foreground', async () => {
    await openSettings();
    services.billing.currentEntitlement.mockResolvedValue([createTransaction()]);

    act(() => focusManager.setFocused(false));
    act(() => focusManager.setFocused(true));
    await advanceTime(100);

    expect(getRowText('Plus')).toBeOnTheScreen();
  });

  test('wait while the learner is a guest', async () => {
    await openSettings({ isSignedIn: false });

    expect(services.billing.currentEntitlement).not.toHaveBeenCalled();
  });
});
