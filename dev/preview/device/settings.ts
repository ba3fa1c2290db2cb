import type { Coordinates } from '../../../src/domain/geo';
import type { Services } from '../../../src/services/services';
import type { BillingMode } from '../../fakes/billing';
import {
  DEFAULT_COORDINATES,
  type LocationSignal,
} from '../../fakes/geolocation';
import { createSharedStore } from './createSharedStore';

export const LOCALES = {
  'en-US': { currency: 'USD', decimalSeparator: '.', uses24HourClock: false },
  'en-GB': { currency: 'GBP', decimalSeparator: '.', uses24HourClock: true },
  'de-DE': { currency: 'EUR', decimalSeparator: ',', uses24HourClock: true },
} as const;

export const READ_MODES = ['succeed', 'stall', 'fail'] as const;

/** The state of the simulated device. The panel and the tests write it; the services read it. */
export interface DeviceSettings {
  coordinates: Coordinates;
  locationSignal: LocationSignal;
  isLocationAllowed: boolean;
  isPhotoAccessAllowed: boolean;
  isOnline: boolean;
  /** From 1 to 2. */
  textScale: number;
  /** An ISO 8601 time at which the clock stands still; null follows the system clock. */
  fixedTime: string | null;
  billingMode: BillingMode;
  /** Database and file writes fail as they do on a full disk. */
  isDiskFull: boolean;
  /** `stall` delays the diary's SQL statements until the mode changes; `fail` rejects them. */
  readMode: (typeof READ_MODES)[number];
  /** The user dismisses every share sheet and save dialog. */
  isSharingCancelled: boolean;
  languageTag: keyof typeof LOCALES;
  /** Takes effect at the next launch. */
  platform: Services['platform'];
}

export const useDeviceSettings = createSharedStore<DeviceSettings>('settings', {
  coordinates: DEFAULT_COORDINATES,
  locationSignal: 'accurate',
  isLocationAllowed: true,
  isPhotoAccessAllowed: true,
  isOnline: true,
  textScale: 1,
  fixedTime: null,
  billingMode: 'succeed',
  isDiskFull: false,
  readMode: 'succeed',
  isSharingCancelled: false,
  languageTag: 'en-US',
  platform: 'ios',
});
