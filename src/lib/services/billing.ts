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

export interface Billing {
  /** Returns no offers on a device that cannot make purchases. */
  getOffers(): Promise<Offer[]>;
}
