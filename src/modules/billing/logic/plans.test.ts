import { SAMPLE_OFFERS } from '@dev/billing/offers';

import { calculateYearlySaving, getDefaultPlan, getPlanChange } from './plans';

function parsePlan(text) {
  const [tier, period] = text.split('.');
  return { tier, period };
}

test.each([
  ['plus.monthly', 'plus.monthly', 'none'],
  ['plus.yearly', 'ultimate.monthly', 'upgrade'],
  ['ultimate.monthly', 'plus.yearly', 'deferred'],
  ['plus.monthly', 'plus.yearly', 'deferred'],
])('the change from %s to %s is %s', (current, selected, expectedChange) => {
  expect(getPlanChange(parsePlan(current), parsePlan(selected))).toBe(expectedChange);
});

test('a subscriber is offered Ultimate in the current billing period', () => {
  expect(getDefaultPlan('plus', parsePlan('plus.monthly'))).toEqual(parsePlan('ultimate.monthly'));
});

describe('calculateYearlySaving', () => {
  const createOffers = (monthlyPrice, yearlyPrice) => [
    { tier: 'plus', period: 'monthly', price: monthlyPrice },
    { tier: 'plus', period: 'yearly', price: yearlyPrice },
  ];

  test('compares the yearly price with twelve monthly payments', () => {
    expect(calculateYearlySaving(createOffers(100_000, 900_000), 'plus')).toBe(0.25);
  });

  test.each([120, 130])('claims no saving when a year costs %d and a month 10', (yearlyPrice) => {
    expect(calculateYearlySaving(createOffers(10, yearlyPrice), 'plus')).toBeNull();
  });

  test('claims no saving without a monthly offer', () => {
    const yearlyOffers = SAMPLE_OFFERS.filter(({ period }) => period === 'yearly');

    expect(calculateYearlySaving(yearlyOffers, 'plus')).toBeNull();
  });
});
