import type { StorePurchase } from './specs/NativeBilling';
import { getNextRenewalTimeMs, toEntitlement } from './storePurchases';

const NOW = new Date('2027-01-10T12:00:00.000Z');

function createPurchase(plan: string, expiresAt?: string): StorePurchase {
  return {
    productId: `app.platemark.pro.${plan}`,
    purchaseTimeMs: Date.parse('2026-03-20T08:00Z'),
    expirationTimeMs: expiresAt ? Date.parse(expiresAt) : null,
  };
}

describe('getNextRenewalTimeMs', () => {
  it.each([
    ['in the first period', '2026-01-31', '2026-02-01', '2026-02-28'],
    ['after a short month', '2026-01-31', '2026-03-01', '2026-03-31'],
    ['at the moment of a renewal', '2026-01-15', '2026-02-15', '2026-03-15'],
    ['years later', '2020-01-15', '2026-07-20', '2026-08-15'],
    ['on a clock that is behind', '2026-01-15', '2025-06-01', '2026-02-15'],
  ] as const)('finds a monthly renewal %s', (_, purchase, now, expected) => {
    expect(
      getNextRenewalTimeMs('monthly', Date.parse(purchase), Date.parse(now)),
    ).toBe(Date.parse(expected));
  });

  it('finds the yearly renewal of a leap-day purchase', () => {
    const purchaseTimeMs = Date.parse('2024-02-29');

    expect(getNextRenewalTimeMs('yearly', purchaseTimeMs, NOW.getTime())).toBe(
      Date.parse('2027-02-28'),
    );
  });
});

describe('toEntitlement', () => {
  it('is free without a purchase', () => {
    expect(toEntitlement([], NOW)).toEqual({
      isPro: false,
      product: null,
      expiresAt: null,
      checkedAt: NOW.toISOString(),
    });
  });

  it('ignores an unknown product', () => {
    expect(toEntitlement([createPurchase('weekly')], NOW).isPro).toBe(false);
  });

  it("uses the store's expiration time", () => {
    const purchase = createPurchase('yearly', '2027-04-01T00:00:00.000Z');

    expect(toEntitlement([purchase], NOW)).toMatchObject({
      isPro: true,
      product: 'yearly',
      expiresAt: '2027-04-01T00:00:00.000Z',
    });
  });

  it('uses the next renewal when the store has no expiration time', () => {
    expect(toEntitlement([createPurchase('monthly')], NOW).expiresAt).toBe(
      '2027-01-20T08:00:00.000Z',
    );
  });

  it("does not expire during the store's billing grace period", () => {
    const purchase = createPurchase('monthly', '2027-01-01T00:00:00.000Z');

    expect(toEntitlement([purchase], NOW).expiresAt).toBe(NOW.toISOString());
  });

  it('prefers lifetime to a subscription', () => {
    const purchases = [createPurchase('yearly'), createPurchase('lifetime')];

    expect(toEntitlement(purchases, NOW)).toMatchObject({
      isPro: true,
      product: 'lifetime',
      expiresAt: null,
    });
  });

  it('prefers the subscription that expires later', () => {
    const purchases = [createPurchase('monthly'), createPurchase('yearly')];

    expect(toEntitlement(purchases, NOW).product).toBe('yearly');
  });
});
