import type { Billing } from './billing';
import type { Databases } from './database';
import type {
  AppIcon,
  Clock,
  Connectivity,
  DeviceLocale,
  Geolocation,
  Haptics,
  Lifecycle,
  Links,
  Widget,
} from './device';
import type {
  DocumentPicker,
  FileSystem,
  ShareSheet,
  ZipArchive,
} from './files';
import type { MediaPicker, MediaProcessor } from './media';
import type { Views } from './views';

/** Everything that the app needs from the device. An entry point passes it to `App`. */
export interface Services {
  /** Selects platform-specific wording and settings, such as the iPhone backup switch. */
  platform: 'ios' | 'android';
  appIcon: AppIcon;
  billing: Billing;
  clock: Clock;
  connectivity: Connectivity;
  databases: Databases;
  documentPicker: DocumentPicker;
  fileSystem: FileSystem;
  geolocation: Geolocation;
  haptics: Haptics;
  lifecycle: Lifecycle;
  links: Links;
  locale: DeviceLocale;
  mediaPicker: MediaPicker;
  mediaProcessor: MediaProcessor;
  shareSheet: ShareSheet;
  views: Views;
  widget: Widget;
  zipArchive: ZipArchive;
}
