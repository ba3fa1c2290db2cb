import { faLayerGroup } from '@fortawesome/free-solid-svg-icons/faLayerGroup';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import type { Place } from '../../../domain/place';
import { useDiaryState } from '../../../store/DiaryContext';
import { GUTTER, SPACING } from '../../../theme/tokens';
import { FactsCard } from './FactsCard';
import { MapCard } from './MapCard';

interface AboutTabProps {
  place: Place;
  onAddToList: () => void;
}

export function AboutTab({ place, onAddToList }: AboutTabProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const allLists = useDiaryState(state => state.lists);
  const lists = allLists.filter(list => list.placeIds.includes(place.id));
  return (
    <View style={styles.container}>
      {place.note !== '' && (
        <Card style={styles.section}>
          <Text
            role="heading"
            variant="caption"
            weight="semibold"
            color="muted"
          >
            {t('placeDetail.about.note')}
          </Text>
          <Text selectable>{place.note}</Text>
        </Card>
      )}
      {place.location && <MapCard place={place} location={place.location} />}
      <FactsCard place={place} />
      <View style={styles.section}>
        <SectionHeader title={t('placeDetail.about.lists')} size="small" />
        <ChipRow layout="wrap">
          {lists.map(list => (
            <Chip
              key={list.id}
              label={list.name}
              icon={faLayerGroup}
              onPress={() =>
                navigation.navigate('ListDetail', { listId: list.id })
              }
            />
          ))}
          <Chip
            label={t('placeDetail.about.addToList')}
            icon={faPlus}
            onPress={onAddToList}
          />
        </ChipRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.lg, padding: GUTTER },
  section: { gap: SPACING.xs },
});
