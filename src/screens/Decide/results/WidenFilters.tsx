import { faSliders } from '@fortawesome/free-solid-svg-icons/faSliders';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconCircle } from '../../../components/IconCircle';
import { Text } from '../../../components/Text';
import type {
  DecideContext,
  DecideFilters,
} from '../../../domain/decide/filters';
import {
  findNarrowestFilter,
  getPool,
} from '../../../domain/decide/findCandidates';
import { useDiaryState } from '../../../store/DiaryContext';
import { getUnrankedPlaces } from '../../../store/selectors';
import { RADII, SPACING } from '../../../theme/tokens';
import { useFilterLabels } from '../hooks/useFilterLabels';

interface WidenFiltersProps {
  filters: DecideFilters;
  context: DecideContext;
  onChange: (changes: Partial<DecideFilters>) => void;
}

/** Says why fewer than three places match, and offers the fix. */
export function WidenFilters({
  filters,
  context,
  onChange,
}: WidenFiltersProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getPriceLabel, getAreaLabel, getPersonLabel } = useFilterLabels();
  const unrankedPlaces = useDiaryState(getUnrankedPlaces);
  const exclusion = useMemo(
    () => findNarrowestFilter(filters, context),
    [context, filters],
  );

  if (exclusion) {
    const { filterName, excludedCount } = exclusion;
    const labels = {
      mood: filters.mood ? t(`decide.mood.${filters.mood}`) : '',
      maxPrice: getPriceLabel(filters.maxPrice),
      area: getAreaLabel(filters.area),
      personId: getPersonLabel(filters.personId),
    };
    return (
      <WidenCard
        message={t('decide.widen.exclusion', {
          filter: labels[filterName],
          count: excludedCount,
        })}
      >
        <Button
          label={t(`decide.widen.relax.${filterName}`)}
          onPress={() => onChange({ [filterName]: null })}
        />
      </WidenCard>
    );
  }

  const otherMode = filters.mode === 'new' ? 'favourite' : 'new';
  const canSwitchMode = getPool(otherMode, context).length > 0;
  const growPoolAction =
    filters.mode === 'favourite' && unrankedPlaces.length > 0
      ? {
          label: t('decide.widen.rank', { count: unrankedPlaces.length }),
          onPress: () =>
            navigation.navigate('Ranking', {
              placeIds: unrankedPlaces.map(place => place.id),
            }),
        }
      : {
          label: t('common.addPlace'),
          onPress: () => navigation.navigate('AddPlace'),
        };
  return (
    <WidenCard message={t(`decide.widen.smallPool.${filters.mode}`)}>
      {canSwitchMode && (
        <Button
          label={t(`decide.widen.switchTo.${otherMode}`)}
          onPress={() => onChange({ mode: otherMode })}
        />
      )}
      <Button
        {...growPoolAction}
        variant={canSwitchMode ? 'tinted' : 'primary'}
      />
    </WidenCard>
  );
}

interface WidenCardProps {
  message: string;
  children: ReactNode;
}

function WidenCard({ message, children }: WidenCardProps) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.explanation}>
        <IconCircle icon={faSliders} tone="primary" />
        <View style={styles.text}>
          <Text role="heading" variant="headline">
            {t('decide.widen.title')}
          </Text>
          <Text variant="subhead" color="muted">
            {message}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, borderRadius: RADII.lg },
  explanation: {
    flexDirection: 'row',
    gap: SPACING.md,
    marginBottom: SPACING.sm,
  },
  text: { flex: 1, gap: 2 },
});
