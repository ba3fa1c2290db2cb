import type { Reason } from '../../../domain/decide/chooseReasons';
import type { Formatters } from '../../../hooks/useFormatters';
import { i18n } from '../../../i18n/i18n';

export function formatReason(
  reason: Reason,
  { formatMonth, formatShortDate }: Formatters,
): string {
  switch (reason.kind) {
    case 'notSince':
    case 'savedIn':
      return i18n.t(`decide.reason.${reason.kind}`, {
        month: formatMonth(reason.date),
      });
    case 'visitedRecently':
      return i18n.t('decide.reason.visitedRecently', {
        date: formatShortDate(reason.date),
      });
    case 'orderAgain':
      return i18n.t('decide.reason.orderAgain', { dishName: reason.dishName });
    case 'rank':
      return i18n.t('decide.reason.rank', { rank: reason.rank });
    case 'sharedCuisine':
    case 'untriedCuisine':
      return i18n.t(`decide.reason.${reason.kind}`, {
        cuisine: reason.cuisine,
      });
    case 'likeFavourite':
      return i18n.t('decide.reason.likeFavourite', {
        favouriteName: reason.favouriteName,
      });
    case 'nearby':
      return i18n.t('decide.reason.nearby');
  }
}
