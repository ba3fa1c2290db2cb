import type { InboxItem } from '../../../src/domain/inboxItem';
import type { DiarySeed } from '../../sampleDiary/diarySeed';
import type { FakeBilling } from '../../fakes/billing';
import type { DeviceRecords } from './records';
import type { DeviceSettings } from './settings';

/** The fields that the native share sheet collects. */
export type ShareFields = Partial<
  Omit<InboxItem, 'version' | 'id' | 'sharedAt'>
>;

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** What the panel and the tests can do to the phone's document. */
export interface PreviewControls {
  updateSettings(changes: Partial<DeviceSettings>): void;
  getRecords(): DeviceRecords;
  /** The files shared or saved since the launch, oldest first. */
  getSharedFiles(): SharedFile[];
  /** Writes `seed` into the diary. The app must be closed. */
  seedDiary(seed: DiarySeed): Promise<void>;
  /** Marks the diary as written by the release with this schema version. The diary must not be open. */
  setSchemaVersion(version: number): Promise<void>;
  /** Removes every photo and video file, and leaves the visits that refer to them. */
  removeMediaFiles(): Promise<void>;
  /** Starts the app, or brings it to the foreground if it is running. */
  openApp(): Promise<void>;
  /** Ends the app by loading the home screen in its place. */
  quitApp(): void;
  /** Delivers `url` to the app, as a cold start if the app is closed. */
  openLink(url: string): Promise<void>;
  /** Writes an inbox file as the native share sheet does. A running app then enters the foreground. */
  sharePlace(place: ShareFields): Promise<void>;
  /** Writes `text` into the inbox unchanged, without notifying the app. */
  writeInboxFile(fileName: string, text: string): Promise<void>;
  /** Erases the app's files but keeps the store's purchases, then reloads. */
  reinstallApp(): Promise<void>;
  /** Returns the device to the initial state of its scenario, then reloads. */
  resetDevice(): Promise<void>;
  billing: FakeBilling;
}

declare global {
  interface Window {
    /** Resolves once the phone's document has loaded its files. Undefined in the panel's document. */
    previewControls: Promise<PreviewControls>;
  }
}
