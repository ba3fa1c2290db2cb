import { useMemo } from 'react';
import { createDateFormatters } from '../i18n/dateFormatters';
import { createNumberFormatters } from '../i18n/numberFormatters';
import {
  formatPlaceSummary,
  formatPrice,
  joinDetails,
} from '../i18n/placeFormatters';
import { useServices } from '../services/ServicesContext';

/** Formats dates, numbers and place summaries for the device's locale and clock. */
export function useFormatters() {
  const { clock, locale } = useServices();
  return useMemo(
    () => ({
      ...createDateFormatters(() => clock.now(), locale.uses24HourClock()),
      ...createNumberFormatters(locale.getLanguageTag()),
      formatPlaceSummary,
      formatPrice,
      joinDetails,
    }),
    [clock, locale],
  );
}

export type Formatters = ReturnType<typeof useFormatters>;
