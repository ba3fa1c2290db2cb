import { MS_PER_DAY } from './calendar';

export const PRO_PLANS = ['monthly', 'yearly', 'lifetime'] as const;

export const PRO_FEATURES = [
  'media',
  'spending',
  'backup',
  'export',
  'avatars',
  'themes',
  'icons',
] as const;

export type ProPlan = (typeof PRO_PLANS)[number];
export type ProFeature = (typeof PRO_FEATURES)[number];

/** The last answer of the app store, cached for offline use. */
export interface Entitlement {
  isPro: boolean;
  product: ProPlan | null;
  /** Null for lifetime and for the free tier. */
  expiresAt: string | null;
  checkedAt: string;
}

const GRACE_PERIOD_MS = 3 * MS_PER_DAY;

/** The last instant at which a cached subscription holds: `expiresAt` plus the 3-day grace period. */
export function getGracePeriodEndMs(expiresAt: string): number {
  return Date.parse(expiresAt) + GRACE_PERIOD_MS;
}

export function isProActive(
  entitlement: Entitlement | null,
  now: Date,
): boolean {
  if (!entitlement?.isPro) {
    return false;
  }
  return (
    entitlement.expiresAt === null ||
    now.getTime() <= getGracePeriodEndMs(entitlement.expiresAt)
  );
}
