import type { AppIconName } from '../domain/appearance';
import type { Coordinates } from '../domain/geo';
import type { Result } from '../domain/result';

export type Unsubscribe = () => void;

export interface Position {
  coordinates: Coordinates;
  accuracyMeters: number;
}

export type PositionError = 'permissionDenied' | 'unavailable' | 'timeout';

export interface Geolocation {
  /** Shows the system prompt if the user has not answered it. Resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** Never prompts, never rejects, and settles within `timeoutMs`. */
  getPosition(timeoutMs: number): Promise<Result<Position, PositionError>>;
}

export interface Connectivity {
  /** Calls `listener` with the current state as soon as it is known, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface Lifecycle {
  /** Calls `listener` each time the app returns to the foreground. */
  subscribeToForeground(listener: () => void): Unsubscribe;
}

export type HapticEvent = 'selection' | 'answer' | 'success' | 'warning';

export interface Haptics {
  trigger(event: HapticEvent): void;
}

export interface Clock {
  now(): Date;
}

export interface DeviceLocale {
  /** A BCP 47 tag, such as `en-US`. */
  getLanguageTag(): string;
  /** An ISO 4217 code. */
  getCurrency(): string;
  getDecimalSeparator(): '.' | ',';
  uses24HourClock(): boolean;
}

export interface Links {
  /** Calls `listener` once for the link that launched the app, if any, and for each later link. */
  subscribe(listener: (url: string) => void): Unsubscribe;
  /** Rejects if no app can open `url`. */
  openUrl(url: string): Promise<void>;
  openDirections(destination: Coordinates, name: string): Promise<void>;
  openDeviceSettings(): Promise<void>;
}

export interface WidgetContent {
  lastVisit: {
    placeName: string;
    emoji: string;
    /** The visit's local date, `YYYY-MM-DD`. */
    day: string;
  } | null;
}

export interface Widget {
  update(content: WidgetContent): Promise<void>;
}

export interface AppIcon {
  setIcon(name: AppIconName): Promise<void>;
}
