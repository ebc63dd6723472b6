import { requireOptionalNativeModule } from 'expo';

import { createStoreBilling } from './store-billing';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

const NATIVE_TRANSACTION = { id: '2000000000000001', signedTransaction: 'a.b.c' };

function createBilling(overrides = {}) {
  const storeKit = {
    canMakePayments: () => true,
    getProducts: jest.fn(async () => []),
    purchaseProduct: jest.fn(async () => ({ status: 'purchased', ...NATIVE_TRANSACTION })),
    syncTransactions: jest.fn(async () => true),
    listTransactions: async () => [NATIVE_TRANSACTION],
    finishTransaction: jest.fn(async () => undefined),
    ...overrides,
  };
  requireOptionalNativeModule.mockReturnValue(storeKit);
  return { storeKit, billing: createStoreBilling() };
}

test('without the native module there are no offers and no transactions', async () => {
  requireOptionalNativeModule.mockReturnValue(null);
  const billing = createStoreBilling();

  expect(await billing.getOffers()).toEqual([]);
  expect(await billing.currentEntitlement()).toEqual([]);
});

test('offers carry the prices of the products that the store returns', async () => {
  const product = { id: 'app.kailiao.ultimate.yearly', price: 3990, displayPrice: '฿3,990.00' };
  const { billing } = createBilling({ getProducts: async () => [product] });

  expect(await billing.getOffers()).toEqual([
    { tier: 'ultimate', period: 'yearly', price: 3990, displayPrice: '฿3,990.00' },
  ]);
});

test('a device whose purchases are restricted has no offers', async () => {
  const { billing } = createBilling({ canMakePayments: () => false });

  expect(await billing.getOffers()).toEqual([]);
});

test('an empty product list is a store failure', async () => {
  await expect(createBilling().billing.getOffers()).rejects.toThrow('none of the product ids');
});

test('a purchase sends the product id and the account id', async () => {
  const { billing, storeKit } = createBilling();

  await billing.purchase('plus', 'monthly', 'user-id');

  expect(storeKit.purchaseProduct).toHaveBeenCalledWith('app.kailiao.plus.monthly', 'user-id');
});

test('a purchase stays unfinished until the caller finishes it', async () => {
  const { billing, storeKit } = createBilling();

  const { transaction } = await billing.purchase('plus', 'monthly', 'user-id');
  expect(storeKit.finishTransaction).not.toHaveBeenCalled();
  await transaction.finish();

  expect(storeKit.finishTransaction).toHaveBeenCalledWith(NATIVE_TRANSACTION.id);
});

test.each(['pending', 'cancelled'])('a %s purchase has no transaction', async (status) => {
  const { billing } = createBilling({ purchaseProduct: async () => ({ status }) });

  expect(await billing.purchase('plus', 'monthly', 'user-id')).toEqual({ status });
});

test('restore returns the transactions after the store has synced', async () => {
  const { billing, storeKit } = createBilling();

  expect(await billing.restore()).toMatchObject([{ signedTransaction: 'a.b.c' }]);
  expect(storeKit.syncTransactions).toHaveBeenCalled();
});

test('restore returns null when the password prompt is dismissed', async () => {
  const { billing } = createBilling({ syncTransactions: async () => false });

  expect(await billing.restore()).toBeNull();
});

test('currentEntitlement shows no password prompt', async () => {
  const { billing, storeKit } = createBilling();

  expect(await billing.currentEntitlement()).toHaveLength(1);
  expect(storeKit.syncTransactions).not.toHaveBeenCalled();
});
