import { seedPro } from '../../test/seed';
import { openTestDiary, type TestDiary } from '../../test/testDiary';
import { getGracePeriodEndMs, isProActive } from '../domain/entitlement';
import type { Unsubscribe } from '../services/device';
import { watchEntitlement } from './watchEntitlement';

let diary: TestDiary;
let stopWatching: Unsubscribe;

beforeEach(async () => {
  diary = await openTestDiary();
});

afterEach(() => stopWatching());

const flushTasks = () => jest.advanceTimersByTimeAsync(0);

async function startWatching() {
  stopWatching = watchEntitlement(diary);
  await flushTasks();
}

function isPro(): boolean {
  return isProActive(
    diary.store.getState().entitlement,
    diary.services.clock.now(),
  );
}

/** Caches Pro while the store lists no purchase. */
async function seedUnlistedPro() {
  await seedPro(diary);
  diary.services.billing.revokePurchase();
}

it('finds a purchase at launch', async () => {
  diary.services.billing.grantPurchase('yearly');

  await startWatching();

  expect(isPro()).toBe(true);
});

it('grants a pending purchase when it completes', async () => {
  const { billing } = diary.services;
  billing.setMode('pending');
  await billing.purchase('yearly');
  await startWatching();

  billing.completePendingPurchase();
  await flushTasks();

  expect(isPro()).toBe(true);
});

it('refreshes on foreground', async () => {
  await startWatching();
  await diary.services.billing.purchase('yearly');

  diary.services.lifecycle.enterForeground();
  await flushTasks();

  expect(isPro()).toBe(true);
});

it('keeps Pro when the store fails', async () => {
  await seedUnlistedPro();
  diary.services.billing.setMode('unreachable');

  await startWatching();

  expect(isPro()).toBe(true);
});

it('keeps Pro while offline', async () => {
  await seedUnlistedPro();
  diary.services.connectivity.setOnline(false);
  await startWatching();

  diary.services.lifecycle.enterForeground();
  await flushTasks();

  expect(isPro()).toBe(true);
});

it('keeps Pro while connectivity is unknown', async () => {
  await seedUnlistedPro();
  jest
    .spyOn(diary.services.connectivity, 'subscribe')
    .mockReturnValue(jest.fn());
  await startWatching();

  diary.services.lifecycle.enterForeground();
  await flushTasks();

  expect(isPro()).toBe(true);
});

it('revokes an unlisted purchase on reconnect', async () => {
  await seedUnlistedPro();
  diary.services.connectivity.setOnline(false);
  await startWatching();

  diary.services.connectivity.setOnline(true);
  await flushTasks();

  expect(isPro()).toBe(false);
});

it('notifies subscribers when the grace period ends offline', async () => {
  const { clock, connectivity } = diary.services;
  await seedPro(diary);
  const expiresAt = diary.store.getState().entitlement?.expiresAt ?? '';
  jest.setSystemTime(getGracePeriodEndMs(expiresAt) - 1000);
  clock.setTime(null);
  connectivity.setOnline(false);
  await startWatching();
  const observedValues: boolean[] = [];
  diary.store.subscribe(() => observedValues.push(isPro()));

  await jest.advanceTimersByTimeAsync(1001);

  expect(observedValues).toEqual([false]);
});
