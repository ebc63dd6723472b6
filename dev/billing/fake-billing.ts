import type { Billing, StoreTransaction } from '@/lib/services';

import { updateDevSettings, useDevSettings } from '../settings';
import { createTransaction, type FakeAppStore } from './fake-app-store';
import { SAMPLE_OFFERS } from './offers';
import type { FakeOrder, FakeTransaction } from './types';

export function isActiveTransaction({ expiresDate, revocationDate }: FakeTransaction): boolean {
  return expiresDate > Date.now() && !revocationDate;
}

/** Charges `order` and leaves its transaction unfinished. */
export function completeOrder(order: FakeOrder): FakeTransaction {
  const storeTransaction = createTransaction(order, useDevSettings.getState().storeTransaction);
  updateDevSettings({ storeTransaction, pendingOrder: null });
  return storeTransaction;
}

/** Returns the running subscription if `order` changes only what it renews as. */
function findContinuingTransaction(order: FakeOrder): FakeTransaction | null {
  const current = useDevSettings.getState().storeTransaction;
  if (current?.userId !== order.userId || !isActiveTransaction(current)) return null;
  return current.tier === 'plus' && order.tier === 'ultimate' ? null : current;
}

function requireAvailableStore(): void {
  if (useDevSettings.getState().storeBehavior === 'unavailable') {
    throw new Error('the developer menu is set to storeBehavior=unavailable');
  }
}

function finishTransaction(transactionId: string): void {
  const current = useDevSettings.getState().storeTransaction;
  if (current?.transactionId !== transactionId) return;
  updateDevSettings({ storeTransaction: { ...current, isFinished: true } });
}

/** A store under the control of the developer menu. Its purchases take the production route. */
export function createFakeBilling(appStore: FakeAppStore): Billing {
  async function wrapTransaction(transaction: FakeTransaction): Promise<StoreTransaction> {
    return {
      signedTransaction: await appStore.signTransaction(transaction),
      finish: async () => finishTransaction(transaction.transactionId),
    };
  }

  async function listTransactions(): Promise<StoreTransaction[]> {
    const current = useDevSettings.getState().storeTransaction;
    if (!current || (current.isFinished && !isActiveTransaction(current))) return [];
    return [await wrapTransaction(current)];
  }

  return {
    async getOffers() {
      requireAvailableStore();
      return useDevSettings.getState().storeBehavior === 'unsupported' ? [] : SAMPLE_OFFERS;
    },
    async purchase(tier, period, userId) {
      const order = { tier, period, userId };
      const { storeBehavior } = useDevSettings.getState();
      if (storeBehavior === 'cancel') return { status: 'cancelled' };
      if (storeBehavior === 'pending') {
        updateDevSettings({ pendingOrder: order });
        return { status: 'pending' };
      }
      if (storeBehavior !== 'succeed') {
        throw new Error(`the developer menu is set to storeBehavior=${storeBehavior}`);
      }
      const continuingTransaction = findContinuingTransaction(order);
      if (continuingTransaction) await appStore.sendNotification(continuingTransaction, order);
      const transaction = await wrapTransaction(continuingTransaction ?? completeOrder(order));
      return { status: 'purchased', transaction };
    },
    async restore() {
      requireAvailableStore();
      return listTransactions();
    },
    currentEntitlement: listTransactions,
  };
}
