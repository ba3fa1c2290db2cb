import { faFileImport } from '@fortawesome/free-solid-svg-icons/faFileImport';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PinIllustration } from '../../components/PinIllustration';
import { RaisedCard } from '../../components/RaisedCard';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useLargeText } from '../../hooks/useLargeText';
import { SHADOWS, SPACING } from '../../theme/tokens';

export function EmptyMapCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // With large text, the full card would hide the map.
  const isCompact = useLargeText();
  return (
    <RaisedCard style={styles.card}>
      <View style={styles.text}>
        <Text role="heading" variant="section">
          {t('map.empty.title')}
        </Text>
        {!isCompact && (
          <Text variant="subhead" color="muted">
            {t('map.empty.message')}
          </Text>
        )}
        <TextButton
          label={t('map.empty.importPlaces')}
          icon={faFileImport}
          weight="semibold"
          onPress={() => navigation.navigate('ImportPlaces')}
        />
      </View>
      {!isCompact && (
        <View style={styles.pins}>
          <PinIllustration emoji="🥐" status="want" style={styles.backPin} />
          <PinIllustration emoji="🍜" status="been" width={52} />
        </View>
      )}
    </RaisedCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingBottom: SPACING.xs,
    boxShadow: SHADOWS.floating,
  },
  text: { flex: 1, gap: SPACING.xs },
  pins: { width: 84, paddingTop: SPACING.lg },
  backPin: {
    position: 'absolute',
    top: SPACING.xs,
    right: SPACING.xs,
    transform: [{ rotate: '14deg' }],
  },
});
