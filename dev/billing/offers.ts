import type { Offer } from '@/lib/services';

export const SAMPLE_OFFERS: Offer[] = [
  { tier: 'plus', period: 'monthly', price: 7.99, displayPrice: '$7.99' },
  { tier: 'plus', period: 'yearly', price: 63.99, displayPrice: '$63.99' },
  { tier: 'ultimate', period: 'monthly', price: 14.99, displayPrice: '$14.99' },
  { tier: 'ultimate', period: 'yearly', price: 119.99, displayPrice: '$119.99' },
];
