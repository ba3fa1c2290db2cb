import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';
import { ChipRow } from '../../components/ChipRow';
import { CuisineFilterChip } from '../../components/CuisineFilterChip';
import { FilterChip } from '../../components/FilterChip';
import { IconButton } from '../../components/IconButton';
import { PersonAvatar } from '../../components/PersonAvatar';
import { PLACE_STATUSES, PRICES } from '../../domain/place';
import { useFormatters } from '../../hooks/useFormatters';
import { formatPrice } from '../../i18n/placeFormatters';
import { useDiaryState } from '../../store/DiaryContext';
import { getAllPlaces } from '../../store/selectors';
import { SPACING } from '../../theme/tokens';
import { EMPTY_FILTER, isFilterActive, type MapFilter } from './useMapFilter';

interface FilterBarProps {
  filter: MapFilter;
  onChange: (filter: MapFilter) => void;
}

export const FilterBar = memo(function FilterBarContent({
  filter,
  onChange,
}: FilterBarProps) {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const places = useDiaryState(getAllPlaces);
  const people = useDiaryState(state => state.people);
  const lists = useDiaryState(state => state.lists);
  const scrollRef = useRef<ScrollView>(null);

  // A list's screen can set this filter, whose chip is the last and starts off-screen.
  const [firstListId] = filter.listIds;
  useEffect(() => {
    if (firstListId) {
      scrollRef.current?.scrollToEnd({ animated: false });
    }
  }, [firstListId]);

  return (
    <ChipRow scrollRef={scrollRef} style={styles.bar}>
      {isFilterActive(filter) && (
        <IconButton
          icon={faXmark}
          label={t('map.filter.clear')}
          variant="floating"
          color="primary"
          size={34}
          onPress={() => onChange(EMPTY_FILTER)}
          style={styles.clearButton}
        />
      )}
      <FilterChip
        title={t('map.filter.status')}
        options={PLACE_STATUSES.map(status => ({
          value: status,
          label: t(`common.status.${status}`),
        }))}
        values={filter.statuses}
        onChange={statuses => onChange({ ...filter, statuses })}
        isFloating
      />
      <CuisineFilterChip
        places={places}
        selectedCuisines={filter.cuisines}
        onChange={cuisines => onChange({ ...filter, cuisines })}
        isFloating
      />
      <FilterChip
        title={t('map.filter.price')}
        options={PRICES.map(price => ({
          value: price,
          label: formatPrice(price),
          detail: t(`map.filter.priceLevel${price}`),
        }))}
        values={filter.prices}
        onChange={prices => onChange({ ...filter, prices })}
        isFloating
      />
      <FilterChip
        title={t('map.filter.person')}
        searchPlaceholder={t('map.filter.searchPeople')}
        emptyMessage={t('map.filter.noPeople')}
        options={people.map(({ id, name }) => ({
          value: id,
          label: name,
          leading: <PersonAvatar name={name} size={28} />,
        }))}
        values={filter.personIds}
        onChange={personIds => onChange({ ...filter, personIds })}
        isFloating
      />
      <FilterChip
        title={t('map.filter.list')}
        searchPlaceholder={t('map.filter.searchLists')}
        emptyMessage={t('map.filter.noLists')}
        options={lists.map(({ id, name, placeIds }) => ({
          value: id,
          label: name,
          detail: formatCount(placeIds.length),
        }))}
        values={filter.listIds}
        onChange={listIds => onChange({ ...filter, listIds })}
        isFloating
      />
    </ChipRow>
  );
});

const styles = StyleSheet.create({
  bar: { marginTop: SPACING.xs },
  clearButton: { marginHorizontal: -SPACING.xs },
});
