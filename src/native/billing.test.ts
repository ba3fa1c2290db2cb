import {
  billingModule,
  purchasesChangeEvent,
} from '../../test/native/appModules';
import { billing } from './billing';

const MONTHLY_ID = 'app.platemark.pro.monthly';
const YEARLY_ID = 'app.platemark.pro.yearly';
const LIFETIME_ID = 'app.platemark.pro.lifetime';

function addLifetimePurchase(): void {
  billingModule.getActivePurchases.mockResolvedValue([
    { productId: LIFETIME_ID, purchaseTimeMs: 0, expirationTimeMs: null },
  ]);
}

beforeEach(() => {
  jest.resetAllMocks();
  billingModule.getActivePurchases.mockResolvedValue([]);
});

describe('getProducts', () => {
  it('asks for subscriptions and the one-time product separately', async () => {
    billingModule.getProducts.mockResolvedValue([]);

    await billing.getProducts();

    expect(billingModule.getProducts).toHaveBeenCalledWith(
      [MONTHLY_ID, YEARLY_ID],
      [LIFETIME_ID],
    );
  });

  it('returns the plans that the store offers, in plan order', async () => {
    billingModule.getProducts.mockResolvedValue([
      { productId: LIFETIME_ID, displayPrice: '49 €', priceMicros: 49e6 },
      { productId: MONTHLY_ID, displayPrice: '3 €', priceMicros: 3e6 },
    ]);

    expect(await billing.getProducts()).toEqual([
      { plan: 'monthly', displayPrice: '3 €', priceMicros: 3e6 },
      { plan: 'lifetime', displayPrice: '49 €', priceMicros: 49e6 },
    ]);
  });
});

describe('purchase', () => {
  it.each([
    ['monthly', MONTHLY_ID, true],
    ['yearly', YEARLY_ID, true],
    ['lifetime', LIFETIME_ID, false],
  ] as const)('buys %s as %s', async (plan, productId, isSubscription) => {
    billingModule.purchase.mockResolvedValue('cancelled');

    await billing.purchase(plan);

    expect(billingModule.purchase).toHaveBeenCalledWith(
      productId,
      isSubscription,
    );
  });

  it('returns the entitlement of a completed purchase', async () => {
    billingModule.purchase.mockResolvedValue('purchased');
    addLifetimePurchase();

    expect(await billing.purchase('lifetime')).toMatchObject({
      status: 'purchased',
      entitlement: { isPro: true, product: 'lifetime' },
    });
  });

  it('is pending while the store does not list the purchase', async () => {
    billingModule.purchase.mockResolvedValue('purchased');

    expect(await billing.purchase('lifetime')).toEqual({ status: 'pending' });
  });

  it.each(['pending', 'cancelled', 'refused'])(
    'grants nothing when it is %s',
    async status => {
      billingModule.purchase.mockResolvedValue(status);

      expect(await billing.purchase('yearly')).toEqual({ status });
    },
  );

  it('rejects an unknown status', async () => {
    billingModule.purchase.mockResolvedValue('deferred');

    await expect(billing.purchase('yearly')).rejects.toThrow('"deferred"');
  });
});

it('reads the purchases after the sync of a restore', async () => {
  billingModule.syncPurchases.mockImplementation(() =>
    Promise.resolve().then(addLifetimePurchase),
  );

  expect((await billing.restore()).isPro).toBe(true);
});

it('reads the current entitlement without the sync that can prompt', async () => {
  await billing.currentEntitlement();

  expect(billingModule.syncPurchases).not.toHaveBeenCalled();
});

it('rejects on a store error instead of reporting the free tier', async () => {
  billingModule.getActivePurchases.mockRejectedValue(new Error('Unavailable'));

  await expect(billing.currentEntitlement()).rejects.toThrow('Unavailable');
});

it('reports changes of purchases until unsubscribe', () => {
  const listener = jest.fn();
  const unsubscribe = billing.subscribe(listener);

  purchasesChangeEvent.emit();
  unsubscribe();
  purchasesChangeEvent.emit();

  expect(listener).toHaveBeenCalledTimes(1);
});
