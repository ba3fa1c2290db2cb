import { useTranslation } from 'react-i18next';
import type { DecideFilters } from '../../../domain/decide/filters';
import { formatPrice } from '../../../i18n/placeFormatters';
import { useDiaryState } from '../../../store/DiaryContext';

/** Formats the value of each filter, such as "Up to $$" or "Anywhere". */
export function useFilterLabels() {
  const { t } = useTranslation();
  const people = useDiaryState(state => state.people);

  function getPriceLabel(maxPrice: DecideFilters['maxPrice']): string {
    return maxPrice === null
      ? t('decide.price.any')
      : t('decide.price.upTo', { price: formatPrice(maxPrice) });
  }

  function getAreaLabel(area: DecideFilters['area']): string {
    return typeof area === 'number'
      ? t('decide.area.within', { distance: area / 1000 })
      : (area ?? t('decide.area.any'));
  }

  function getPersonLabel(personId: DecideFilters['personId']): string {
    const person = people.find(({ id }) => id === personId);
    return person
      ? t('decide.person.with', { name: person.name })
      : t('decide.person.any');
  }

  return { getPriceLabel, getAreaLabel, getPersonLabel };
}
