import { seedPro } from '../../../test/seed';
import {
  loadStoredData,
  openTestDiary,
  setWritesFailing,
  type TestDiary,
} from '../../../test/testDiary';
import {
  purchasePlan,
  refreshEntitlement,
  restorePurchases,
} from './entitlement';

let diary: TestDiary;

beforeEach(async () => {
  diary = await openTestDiary();
});

const getEntitlement = () => diary.store.getState().entitlement;

describe('purchasePlan', () => {
  it('caches the entitlement for the next launch', async () => {
    await purchasePlan(diary, 'monthly');

    const { entitlement } = await loadStoredData(diary);
    expect(entitlement).toMatchObject({ isPro: true, product: 'monthly' });
  });

  it.each([
    ['cancel', 'cancelled'],
    ['refuse', 'refused'],
    ['pending', 'pending'],
  ] as const)('grants nothing in %s mode', async (mode, expectedStatus) => {
    diary.services.billing.setMode(mode);

    expect(await purchasePlan(diary, 'yearly')).toBe(expectedStatus);
    expect(getEntitlement()).toBeNull();
  });

  it('grants a paid purchase when the database rejects the write', async () => {
    await setWritesFailing(diary, true);

    await purchasePlan(diary, 'yearly');

    expect(getEntitlement()?.isPro).toBe(true);
  });
});

describe('restorePurchases', () => {
  it('caches a purchase from another installation', async () => {
    diary.services.billing.grantPurchase('lifetime');

    expect(await restorePurchases(diary)).toBe(true);
    expect(getEntitlement()?.product).toBe('lifetime');
  });

  it('does not revoke when the store lists no purchase', async () => {
    await seedPro(diary);
    diary.services.billing.revokePurchase();

    expect(await restorePurchases(diary)).toBe(false);
    expect(getEntitlement()?.isPro).toBe(true);
  });
});

describe('refreshEntitlement', () => {
  /** Starts a refresh whose answer is read now and arrives when the returned function is called. */
  async function startDelayedRefresh() {
    const { billing } = diary.services;
    const answer = await billing.currentEntitlement();
    jest
      .spyOn(billing, 'currentEntitlement')
      .mockReturnValueOnce(
        new Promise(resolve => setTimeout(() => resolve(answer), 1000)),
      );
    const refresh = refreshEntitlement(diary);
    return () => Promise.all([refresh, jest.advanceTimersByTimeAsync(1000)]);
  }

  it('discards an answer that is older than a purchase', async () => {
    const finishRefresh = await startDelayedRefresh();
    await purchasePlan(diary, 'yearly');

    await finishRefresh();

    expect(getEntitlement()?.isPro).toBe(true);
  });

  it('discards an answer that arrives after the device went offline', async () => {
    await seedPro(diary);
    diary.services.billing.revokePurchase();
    const finishRefresh = await startDelayedRefresh();
    diary.store.setState({ isOnline: false });

    await finishRefresh();

    expect(getEntitlement()?.isPro).toBe(true);
  });
});
