import { faEarthEurope } from '@fortawesome/free-solid-svg-icons/faEarthEurope';
import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { faSignsPost } from '@fortawesome/free-solid-svg-icons/faSignsPost';
import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconCircle } from '../../../components/IconCircle';
import { PersonAvatar } from '../../../components/PersonAvatar';
import { Text } from '../../../components/Text';
import {
  RADII_METERS,
  type DecideFilters,
} from '../../../domain/decide/filters';
import { listAreas } from '../../../domain/decide/listAreas';
import { PRICES } from '../../../domain/place';
import { useDiaryState } from '../../../store/DiaryContext';
import { getAllPlaces } from '../../../store/selectors';
import { SPACING } from '../../../theme/tokens';
import { useFilterLabels } from '../hooks/useFilterLabels';
import { ChoiceChip } from './ChoiceChip';
import { FilterRow } from './FilterRow';

const MIN_SEARCHABLE_AREA_COUNT = 8;

const OPTION_ICON_SIZE = 32;

function AreaIcon({ area }: Pick<DecideFilters, 'area'>) {
  if (typeof area === 'number') {
    return <IconCircle icon={faLocationArrow} size={OPTION_ICON_SIZE} />;
  }
  const icon = area === null ? faEarthEurope : faSignsPost;
  return <IconCircle icon={icon} tone="neutral" size={OPTION_ICON_SIZE} />;
}

interface FilterChipsProps {
  filters: DecideFilters;
  onChange: (changes: Partial<DecideFilters>) => void;
}

export function FilterChips({ filters, onChange }: FilterChipsProps) {
  const { t } = useTranslation();
  const { getPriceLabel, getAreaLabel, getPersonLabel } = useFilterLabels();
  const places = useDiaryState(getAllPlaces);
  const people = useDiaryState(state => state.people);
  const areaNames = useMemo(() => listAreas(places), [places]);
  const person = people.find(({ id }) => id === filters.personId);

  const priceOptions = [null, ...PRICES].map(price => ({
    value: price,
    label: getPriceLabel(price),
  }));
  const areaOptions = [null, ...RADII_METERS, ...areaNames].map(area => ({
    value: area,
    label: getAreaLabel(area),
    description:
      typeof area === 'number' ? t('decide.area.aroundYou') : undefined,
    leading: <AreaIcon area={area} />,
  }));
  const personOptions = [
    {
      value: null,
      label: t('decide.person.any'),
      leading: (
        <IconCircle icon={faUserGroup} tone="neutral" size={OPTION_ICON_SIZE} />
      ),
    },
    ...people.map(({ id, name }) => ({
      value: id,
      label: name,
      leading: <PersonAvatar name={name} size={OPTION_ICON_SIZE} />,
    })),
  ];

  return (
    <>
      <FilterRow>
        <ChoiceChip
          title={t('decide.price.title')}
          message={t('decide.price.message')}
          label={getPriceLabel(filters.maxPrice)}
          value={filters.maxPrice}
          options={priceOptions}
          onChange={maxPrice => onChange({ maxPrice })}
        />
        <ChoiceChip
          title={t('decide.area.title')}
          label={getAreaLabel(filters.area)}
          value={filters.area}
          options={areaOptions}
          searchPlaceholder={
            areaNames.length >= MIN_SEARCHABLE_AREA_COUNT
              ? t('decide.area.search')
              : undefined
          }
          onChange={area => onChange({ area })}
        />
        <ChoiceChip
          title={t('decide.person.title')}
          message={t(
            people.length > 0
              ? `decide.person.${filters.mode}Message`
              : 'decide.person.none',
          )}
          label={getPersonLabel(filters.personId)}
          value={filters.personId}
          options={personOptions}
          onChange={personId => onChange({ personId })}
        />
      </FilterRow>
      {person && filters.mode === 'new' && (
        <Text variant="caption" color="muted" style={styles.explanation}>
          {t('decide.person.newExplanation', { name: person.name })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  explanation: { marginTop: -SPACING.xs, marginBottom: SPACING.sm },
});
