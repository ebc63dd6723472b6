import type { Plan } from '@/lib/services';

export interface FakeOrder extends Plan {
  userId: string;
}

/** The latest transaction of the fake store account. Times are epoch milliseconds. */
export interface FakeTransaction extends FakeOrder {
  transactionId: string;
  originalTransactionId: string;
  purchaseDate: number;
  expiresDate: number;
  revocationDate?: number;
  isFinished: boolean;
}

export interface FakeStoreSettings {
  /** `unavailable` makes every request fail; `unsupported` is a device without a store. */
  storeBehavior: 'succeed' | 'cancel' | 'fail' | 'pending' | 'unavailable' | 'unsupported';
  storeTransaction: FakeTransaction | null;
  pendingOrder: FakeOrder | null;
}
