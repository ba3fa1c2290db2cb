import { i18n } from './i18n';

/** Constructing an Intl.NumberFormat is too slow on Hermes to repeat for each list row. */
const numberFormatCache = new Map<string, Intl.NumberFormat>();

export function createNumberFormatters(languageTag: string) {
  function formatNumber(value: number, options: Intl.NumberFormatOptions) {
    const cacheKey = languageTag + JSON.stringify(options);
    const numberFormat =
      numberFormatCache.get(cacheKey) ??
      new Intl.NumberFormat(languageTag, options);
    numberFormatCache.set(cacheKey, numberFormat);
    return numberFormat.format(value);
  }

  /** "1,204". */
  const formatCount = (count: number) => formatNumber(count, {});

  /** "9.7" or "10.0". */
  const formatScore = (score: number) =>
    formatNumber(score, { minimumFractionDigits: 1, maximumFractionDigits: 1 });

  /** "$86.50". A currency without minor units shows decimals only if the amount has them. */
  const formatAmount = (hundredths: number, currency: string) =>
    formatNumber(hundredths / 100, {
      style: 'currency',
      currency,
      ...(hundredths % 100 !== 0 && {
        minimumFractionDigits: 2,
        maximumFractionDigits: 2,
      }),
    });

  /** "240 m", "1.2 km" or "38 km". */
  const formatDistance = (meters: number): string => {
    const roundedMeters = Math.round(meters / 10) * 10;
    if (roundedMeters < 1000) {
      return i18n.t('common.meters', { distance: formatCount(roundedMeters) });
    }
    return i18n.t('common.kilometers', {
      distance: formatNumber(meters / 1000, {
        maximumFractionDigits: meters < 10_000 ? 1 : 0,
      }),
    });
  };

  return { formatCount, formatScore, formatAmount, formatDistance };
}
