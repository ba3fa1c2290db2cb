import { isProActive, type Entitlement } from './entitlement';

const YEARLY: Entitlement = {
  isPro: true,
  product: 'yearly',
  expiresAt: '2027-03-01T00:00:00.000Z',
  checkedAt: '2027-01-01T00:00:00.000Z',
};

it('holds just before expiresAt plus three days', () => {
  expect(isProActive(YEARLY, new Date('2027-03-03T23:59:59.999Z'))).toBe(true);
});

it('lapses just after expiresAt plus three days', () => {
  expect(isProActive(YEARLY, new Date('2027-03-04T00:00:00.001Z'))).toBe(false);
});

it('never expires for lifetime', () => {
  const lifetime = { ...YEARLY, product: 'lifetime', expiresAt: null } as const;

  expect(isProActive(lifetime, new Date('2099-01-01T00:00:00Z'))).toBe(true);
});

it('is inactive before the app store has answered', () => {
  expect(isProActive(null, new Date(YEARLY.checkedAt))).toBe(false);
});
