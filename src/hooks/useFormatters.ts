import { useMemo } from 'react';
import { createDateFormatters } from '../i18n/dateFormatters';
import { createNumberFormatters } from '../i18n/numberFormatters';
import { useServices } from '../services/ServicesContext';

/** Formats dates and numbers for the device's locale and clock. */
export function useFormatters() {
  const { clock, locale } = useServices();
  return useMemo(
    () => ({
      ...createDateFormatters(() => clock.now(), locale.uses24HourClock()),
      ...createNumberFormatters(locale.getLanguageTag()),
    }),
    [clock, locale],
  );
}

export type Formatters = ReturnType<typeof useFormatters>;
