import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import type { Coordinates } from '../../domain/geo';
import { MAP_LOGO_HEIGHT } from '../../services/views';
import { GUTTER, SHADOWS, SPACING } from '../../theme/tokens';
import { EmptyMapCard } from './EmptyMapCard';
import { LocateButton } from './LocateButton';

interface MapActionsProps {
  hasPlaces: boolean;
  hasPosition: boolean;
  onLocate: (position: Coordinates) => void;
}

/** The controls along the bottom of the map, above the provider's logo. */
export function MapActions({ hasPlaces, ...locateProps }: MapActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.actions}>
      <LocateButton {...locateProps} />
      {!hasPlaces && <EmptyMapCard />}
      <View style={styles.buttons}>
        <Button
          label={t('common.addPlace')}
          icon={faPlus}
          variant={hasPlaces ? 'floating' : 'primary'}
          onPress={() => navigation.navigate('AddPlace')}
          style={styles.button}
        />
        <Button
          label={t('common.logVisit')}
          icon={faPen}
          variant={hasPlaces ? 'primary' : 'floating'}
          onPress={() => navigation.navigate('VisitEditor')}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    bottom: MAP_LOGO_HEIGHT,
    gap: SPACING.md,
    pointerEvents: 'box-none',
  },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1, boxShadow: SHADOWS.floating },
});
