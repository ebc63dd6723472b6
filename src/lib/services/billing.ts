export type PaidTier = 'plus' | 'ultimate';
export type BillingPeriod = 'monthly' | 'yearly';

export interface Offer {
  tier: PaidTier;
  period: BillingPeriod;
  /** The price as the store formats it. */
  displayPrice: string;
  price: number;
}

export interface Billing {
  /** Returns no offers on a device that cannot make purchases. */
  getOffers(): Promise<Offer[]>;
}
