import { SAMPLE_PROFILE } from '@dev/api/routes/account';
import { SAMPLE_ENTITLEMENT } from '@dev/api/routes/billing';
import { createBillingHandlers, createTransaction } from '@tests/support/billing';
import { advanceTime, pressButton, renderApp } from '@tests/support/render-app';
import { createTestServices } from '@tests/support/test-services';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';

const ULTIMATE_PLAN = { tier: 'ultimate', period: 'yearly' };
const ULTIMATE = { ...SAMPLE_ENTITLEMENT, ...ULTIMATE_PLAN, renewsAs: ULTIMATE_PLAN };

let services;

beforeEach(() => {
  services = createTestServices();
});

async function openPaywall({ reason = 'lesson', isSignedIn = true, ...entitlements } = {}) {
  const handlers = createBillingHandlers(entitlements);
  await renderApp({ url: `/paywall?reason=${reason}`, isSignedIn, services, handlers });
  await advanceTime(100);
}

function preparePurchase(signedTransaction) {
  const transaction = createTransaction(signedTransaction);
  services.billing.purchase.mockResolvedValue({ status: 'purchased', transaction });
  return transaction;
}

describe('offers', () => {
  test.each([
    ['lesson', 'Every lesson comes with Plus', 'Get Plus'],
    ['practice-test', 'Practice tests come with Ultimate', 'Get Ultimate'],
    ['constructor', 'Speak more, learn faster', 'Get Ultimate'],
  ])('reason=%s has its title and its tier', async (reason, title, action) => {
    await openPaywall({ reason });

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByText(action)).toBeOnTheScreen();
  });

  test('the billing period switches the prices', async () => {
    await openPaywall();
    expect(screen.getByText('Yearly · save 33%')).toBeOnTheScreen();

    await pressButton('segment-monthly');

    expect(within(screen.getByTestId('plan-ultimate')).getByText('$14.99')).toBeOnTheScreen();
    expect(screen.getByText('Renews monthly at $7.99. Cancel any time.')).toBeOnTheScreen();
  });

  test('a device without a store says that a subscription still applies', async () => {
    services.billing.getOffers.mockResolvedValue([]);
    await openPaywall();

    expect(screen.getByText(/aren’t available on this device.*plan applies/)).toBeOnTheScreen();
    expect(screen.queryByTestId('purchase')).toBeNull();
  });

  test('a guest on a device without a store can sign in to a subscription', async () => {
    services.billing.getOffers.mockResolvedValue([]);
    await openPaywall({ isSignedIn: false, current: SAMPLE_ENTITLEMENT });

    fireEvent.press(screen.getByText('Sign in'));
    await pressButton('sign-in-with-apple');

    expect(screen.getByText('Renews on Jan 31, 2099')).toBeOnTheScreen();
  });

  test('an unavailable store can be retried', async () => {
    services.billing.getOffers.mockRejectedValueOnce(new Error('network'));
    await openPaywall();
    expect(screen.getByTestId('notice-store-unavailable')).toBeOnTheScreen();

    await pressButton('retry');

    expect(screen.getByTestId('purchase')).toBeEnabled();
  });

  test('no purchase starts offline', async () => {
    await openPaywall();

    act(() => services.connectivity.setIsOnline(false));

    expect(screen.getByTestId('purchase')).toBeDisabled();
  });

  test('the current plan is marked and cannot be bought again', async () => {
    await openPaywall({ current: SAMPLE_ENTITLEMENT });

    await pressButton('plan-plus');

    expect(within(screen.getByTestId('plan-plus')).getByText('Your plan')).toBeOnTheScreen();
    expect(screen.queryByTestId('purchase')).toBeNull();
  });
});

describe('purchase', () => {
  test('an acknowledged transaction is finished and activates the plan', async () => {
    const transaction = preparePurchase();
    await openPaywall();

    await pressButton('purchase');

    expect(screen.getByText('Welcome to Plus')).toBeOnTheScreen();
    expect(transaction.finish).toHaveBeenCalledTimes(1);
  });

  test('a guest signs in and returns to the chosen plan', async () => {
    await openPaywall({ isSignedIn: false });
    await pressButton('plan-ultimate');
    await pressButton('segment-monthly');

    await pressButton('purchase');
    expect(services.billing.purchase).not.toHaveBeenCalled();
    await pressButton('sign-in-with-apple');
    await pressButton('purchase');

    expect(services.billing.purchase.mock.calls).toEqual([
      ['ultimate', 'monthly', SAMPLE_PROFILE.id],
    ]);
  });

  test('a cancelled purchase says that nothing was charged', async () => {
    await openPaywall();

    await pressButton('purchase');

    expect(screen.getByText('Cancelled. You weren’t charged.')).toBeOnTheScreen();
  });

  test('a failed purchase can be retried', async () => {
    services.billing.purchase.mockRejectedValue(new Error('payment declined'));
    await openPaywall();

    await pressButton('purchase');

    expect(screen.getByTestId('notice-purchase-failed')).toBeOnTheScreen();
    expect(screen.getByTestId('purchase')).toBeEnabled();
  });

  test('a pending purchase activates once it is approved', async () => {
    services.billing.purchase.mockResolvedValue({ status: 'pending' });
    await openPaywall();
    await pressButton('purchase');
    expect(screen.getByTestId('notice-pending')).toBeOnTheScreen();

    services.billing.currentEntitlement.mockResolvedValue([createTransaction()]);
    await advanceTime(5_100);

    expect(screen.getByText('Welcome to Plus')).toBeOnTheScreen();
  });

  test('a purchase that the server missed stays unfinished and is sent again', async () => {
    const transaction = preparePurchase('service_unavailable');
    await openPaywall();
    await pressButton('purchase');
    expect(screen.getByTestId('notice-undelivered')).toBeOnTheScreen();
    expect(transaction.finish).not.toHaveBeenCalled();

    services.billing.currentEntitlement.mockResolvedValue([createTransaction()]);
    await advanceTime(5_100);

    expect(screen.getByText('Welcome to Plus')).toBeOnTheScreen();
  });

  test('a refused transaction stays unfinished and says why', async () => {
    const transaction = preparePurchase('transaction_other_account');
    await openPaywall();

    await pressButton('purchase');

    expect(screen.getByText(/belongs to another Kailiao account/)).toBeOnTheScreen();
    expect(transaction.finish).not.toHaveBeenCalled();
  });

  test('a transaction that grants nothing is a failed purchase', async () => {
    preparePurchase();
    await openPaywall({ granted: SAMPLE_PROFILE.entitlement });

    await pressButton('purchase');

    expect(screen.getByTestId('notice-purchase-failed')).toBeOnTheScreen();
  });

  test('a downgrade names its start date and is scheduled', async () => {
    preparePurchase();
    await openPaywall({ current: ULTIMATE, granted: ULTIMATE });
    await pressButton('plan-plus');
    expect(screen.getByText(/^Starts on Jan 31, 2099\./)).toBeOnTheScreen();

    await pressButton('purchase');

    expect(screen.getByTestId('notice-scheduled')).toBeOnTheScreen();
  });
});

describe('restore', () => {
  test.each([
    ['a subscription', [createTransaction()], 'Plus is restored'],
    ['no transaction', [], /no active Kailiao subscription/],
    ['a dismissed prompt', null, /^Cancelled/],
    ['another account', [createTransaction('transaction_other_account')], /another Kailiao/],
  ])('reports %s', async (_name, transactions, expectedText) => {
    services.billing.restore.mockResolvedValue(transactions);
    await openPaywall();

    await pressButton('restore-purchases');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('reports a store failure', async () => {
    services.billing.restore.mockRejectedValue(new Error('network'));
    await openPaywall();

    await pressButton('restore-purchases');

    expect(screen.getByTestId('notice-restore-failed')).toBeOnTheScreen();
  });
});
