import {
  getCurrencies,
  getLocales,
  getNumberFormatSettings,
  uses24HourClock,
} from 'react-native-localize';
import type { DeviceLocale } from '../services/device';

export const locale: DeviceLocale = {
  getLanguageTag: () => getLocales()[0]?.languageTag ?? 'en-US',
  getCurrency: () => getCurrencies()[0] ?? 'USD',
  getDecimalSeparator: () =>
    getNumberFormatSettings().decimalSeparator === ',' ? ',' : '.',
  uses24HourClock,
};
