import { requireOptionalNativeModule } from 'expo';

import {
  getProductId,
  type Billing,
  type Plan,
  type StoreTransaction,
} from '@/lib/services/billing';

interface NativeTransaction {
  id: string;
  signedTransaction: string;
}

/** Implemented in modules/store-billing/ios/StoreBillingModule.swift. */
interface StoreBillingModule {
  canMakePayments(): boolean;
  getProducts(productIds: string[]): Promise<{ id: string; price: number; displayPrice: string }[]>;
  purchaseProduct(
    productId: string,
    accountToken: string,
  ): Promise<({ status: 'purchased' } & NativeTransaction) | { status: 'pending' | 'cancelled' }>;
  /** Returns false when the learner dismisses the password prompt. */
  syncTransactions(): Promise<boolean>;
  listTransactions(): Promise<NativeTransaction[]>;
  finishTransaction(transactionId: string): Promise<void>;
}

const PLANS: Plan[] = [
  { tier: 'plus', period: 'monthly' },
  { tier: 'plus', period: 'yearly' },
  { tier: 'ultimate', period: 'monthly' },
  { tier: 'ultimate', period: 'yearly' },
];

const unsupportedBilling: Billing = {
  getOffers: () => Promise.resolve([]),
  purchase: () => Promise.reject(new Error('the StoreBilling module is absent on this platform')),
  restore: () => Promise.resolve([]),
  currentEntitlement: () => Promise.resolve([]),
};

function createStoreKitBilling(storeKit: StoreBillingModule): Billing {
  function wrapTransaction({ id, signedTransaction }: NativeTransaction): StoreTransaction {
    return { signedTransaction, finish: () => storeKit.finishTransaction(id) };
  }

  async function listTransactions(): Promise<StoreTransaction[]> {
    return (await storeKit.listTransactions()).map(wrapTransaction);
  }

  return {
    async getOffers() {
      if (!storeKit.canMakePayments()) return [];
      const products = await storeKit.getProducts(PLANS.map(getProductId));
      const offers = PLANS.flatMap((plan) =>
        products
          .filter(({ id }) => id === getProductId(plan))
          .map(({ price, displayPrice }) => ({ ...plan, price, displayPrice })),
      );
      if (offers.length === 0) throw new Error('the App Store returned none of the product ids');
      return offers;
    },
    async purchase(tier, period, userId) {
      const result = await storeKit.purchaseProduct(getProductId({ tier, period }), userId);
      if (result.status !== 'purchased') return result;
      return { status: 'purchased', transaction: wrapTransaction(result) };
    },
    restore: async () => ((await storeKit.syncTransactions()) ? listTransactions() : null),
    currentEntitlement: listTransactions,
  };
}

/** The module exists only in iOS builds; Android and Expo Go get no offers. */
export function createStoreBilling(): Billing {
  const storeKit = requireOptionalNativeModule<StoreBillingModule>('StoreBilling');
  return storeKit ? createStoreKitBilling(storeKit) : unsupportedBilling;
}
