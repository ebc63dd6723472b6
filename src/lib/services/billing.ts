export type PaidTier = 'plus' | 'ultimate';
export type BillingPeriod = 'monthly' | 'yearly';

export interface Plan {
  tier: PaidTier;
  period: BillingPeriod;
}

export interface Offer extends Plan {
  /** The price as the store formats it. */
  displayPrice: string;
  price: number;
}

/** The store's proof of a purchase. Only the server reads it and grants a tier for it. */
export interface StoreTransaction {
  signedTransaction: string;
  /** Call after the server has acknowledged the transaction. Until then the store keeps it. */
  finish: () => Promise<void>;
}

export type PurchaseResult =
  { status: 'purchased'; transaction: StoreTransaction } | { status: 'pending' | 'cancelled' };

/** The platform's store. Each method rejects when the store fails. */
export interface Billing {
  /** Returns no offers on a device that cannot make purchases. */
  getOffers(): Promise<Offer[]>;
  /** The store signs `userId` into the transaction, which binds it to that account. */
  purchase(tier: PaidTier, period: BillingPeriod, userId: string): Promise<PurchaseResult>;
  /** Asks for the store account's password first. Returns null when the learner cancels. */
  restore(): Promise<StoreTransaction[] | null>;
  /** Returns the current subscription's transaction and any unfinished one, with no prompt. */
  currentEntitlement(): Promise<StoreTransaction[]>;
}

/** Returns the plan's product id in App Store Connect. */
export function getProductId({ tier, period }: Plan): string {
  return `app.kailiao.${tier}.${period}`;
}
