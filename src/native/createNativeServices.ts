import { Platform } from 'react-native';
import type { Services } from '../services/services';
import { appIcon } from './appIcon';
import { billing } from './billing';
import { clock } from './clock';
import { connectivity } from './connectivity';
import { databases } from './databases';
import { DateTimePicker } from './DateTimePicker';
import { documentPicker } from './documentPicker';
import { fileSystem } from './fileSystem';
import { geolocation } from './geolocation';
import { haptics } from './haptics';
import { lifecycle } from './lifecycle';
import { createLinks } from './links';
import { locale } from './locale';
import { MapView } from './MapView';
import { mediaPicker } from './mediaPicker';
import { mediaProcessor } from './mediaProcessor';
import { Pager } from './Pager';
import { shareSheet } from './shareSheet';
import { widget } from './widget';
import { zipArchive } from './zipArchive';

/**
 * Call it once per mount of the root component. Android can start a new activity, with a new
 * launch URL, in a JavaScript runtime that is already running.
 */
export function createNativeServices(): Services {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    appIcon,
    billing,
    clock,
    connectivity,
    databases,
    documentPicker,
    fileSystem,
    geolocation,
    haptics,
    lifecycle,
    links: createLinks(),
    locale,
    mediaPicker,
    mediaProcessor,
    shareSheet,
    views: { MapView, Pager, DateTimePicker },
    widget,
    zipArchive,
  };
}
