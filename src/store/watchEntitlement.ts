import { Mutex } from 'async-mutex';
import { MS_PER_DAY } from '../domain/calendar';
import { getGracePeriodEndMs, isProActive } from '../domain/entitlement';
import type { Unsubscribe } from '../services/device';
import { refreshEntitlement } from './actions/entitlement';
import type { Diary } from './diary';
import { runInBackground } from './runInBackground';

/** Also keeps the delay within the 32-bit range of `setTimeout`. */
const MAX_CHECK_INTERVAL_MS = MS_PER_DAY;

/** The delay until the cached subscription needs a check, or null if there is none. */
function getCheckDelayMs({ services, store }: Diary): number | null {
  const { entitlement } = store.getState();
  const now = services.clock.now();
  if (!entitlement?.expiresAt || !isProActive(entitlement, now)) {
    return null;
  }
  const lapseTimeMs = getGracePeriodEndMs(entitlement.expiresAt) + 1;
  return Math.min(lapseTimeMs - now.getTime(), MAX_CHECK_INTERVAL_MS);
}

/** Checks the entitlement at launch, on foreground, on reconnect, on billing events and when it lapses. */
export function watchEntitlement(diary: Diary): Unsubscribe {
  const { billing, connectivity, lifecycle } = diary.services;
  const refreshMutex = new Mutex();
  let isKnownOnline = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function refreshIfOnline() {
    // Offline, StoreKit answers from a cache that lacks a renewal, which would end the grace period.
    if (isKnownOnline) {
      await refreshEntitlement(diary);
    }
  }

  function scheduleCheck() {
    clearTimeout(timer);
    const delayMs = getCheckDelayMs(diary);
    if (delayMs !== null) {
      timer = setTimeout(checkEntitlement, delayMs);
    }
  }

  function checkEntitlement() {
    // A lapse changes no state, so an empty update makes `useIsPro` read the clock again.
    diary.store.setState({});
    scheduleCheck();
    runInBackground(refreshMutex.runExclusive(refreshIfOnline));
  }

  scheduleCheck();
  const subscriptions = [
    diary.store.subscribe((state, previousState) => {
      if (state.entitlement !== previousState.entitlement) {
        scheduleCheck();
      }
    }),
    connectivity.subscribe(isOnline => {
      isKnownOnline = isOnline;
      checkEntitlement();
    }),
    lifecycle.subscribeToForeground(checkEntitlement),
    billing.subscribe(checkEntitlement),
  ];
  return () => {
    clearTimeout(timer);
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
