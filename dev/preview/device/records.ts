import type { AppIconName } from '../../../src/domain/appearance';
import type { HapticEvent, WidgetContent } from '../../../src/services/device';
import { EMPTY_STORE_ACCOUNT, type StoreAccount } from '../../fakes/billing';
import type { OutgoingLink } from '../../fakes/links';
import { createSharedStore } from './createSharedStore';

/** A request that the app made of the system. */
export type DeviceEvent =
  | OutgoingLink
  | { kind: 'sharedText'; message: string }
  | { kind: 'sharedFile'; name: string }
  | { kind: 'haptic'; event: HapticEvent };

/** What the simulated system remembers about the app. Only the phone's document writes it. */
export interface DeviceRecords {
  /** False until the scenario's initial data has been written. */
  isProvisioned: boolean;
  storeAccount: StoreAccount;
  widgetContent: WidgetContent | null;
  appIcon: AppIconName;
  /** Oldest first. */
  events: DeviceEvent[];
}

const MAX_EVENT_COUNT = 50;

export const useDeviceRecords = createSharedStore<DeviceRecords>('records', {
  isProvisioned: false,
  storeAccount: EMPTY_STORE_ACCOUNT,
  widgetContent: null,
  appIcon: 'classic',
  events: [],
});

export function recordEvent(event: DeviceEvent): void {
  useDeviceRecords.setState(({ events }) => ({
    events: [...events, event].slice(-MAX_EVENT_COUNT),
  }));
}
