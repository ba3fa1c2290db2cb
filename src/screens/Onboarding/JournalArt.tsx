import { faHeart } from '@fortawesome/free-solid-svg-icons/faHeart';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmojiCards } from '../../components/EmojiCards';
import { Icon } from '../../components/Icon';
import { PersonAvatar } from '../../components/PersonAvatar';
import { useTheme } from '../../theme/ThemeProvider';
import { RADII, SHADOWS, SPACING } from '../../theme/tokens';
import { ArtCanvas } from './ArtCanvas';
import { ArtPlaceCard } from './ArtPlaceCard';
import { ArtText } from './ArtText';

const DISH_KEYS = ['firstDish', 'secondDish'] as const;

export function JournalArt() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ArtCanvas tint="primaryTint">
      <View style={styles.photos}>
        <EmojiCards emojis={['🍷', '🍝', '🍰']} />
      </View>
      <ArtPlaceCard
        subtitle={t('onboarding.art.visitDate')}
        style={styles.card}
      >
        <View style={styles.row}>
          {DISH_KEYS.map(key => (
            <View
              key={key}
              style={[styles.dish, { backgroundColor: colors.beenTint }]}
            >
              <Icon icon={faHeart} size={12} color="been" />
              <ArtText variant="caption" weight="medium" color="been">
                {t(`onboarding.art.${key}`)}
              </ArtText>
            </View>
          ))}
        </View>
        <View style={styles.row}>
          <PersonAvatar name={t('onboarding.art.firstCompanion')} />
          <PersonAvatar name={t('onboarding.art.secondCompanion')} />
          <ArtText variant="caption" color="muted">
            {t('onboarding.art.companions')}
          </ArtText>
        </View>
      </ArtPlaceCard>
      <View style={[styles.privacy, { backgroundColor: colors.inverse }]}>
        <Icon icon={faLock} size={12} color="onInverse" />
        <ArtText variant="caption" weight="semibold" color="onInverse">
          {t('onboarding.art.privacy')}
        </ArtText>
      </View>
    </ArtCanvas>
  );
}

const styles = StyleSheet.create({
  photos: { marginTop: 20, transform: [{ scale: 1.2 }] },
  card: { top: 132 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dish: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.sm,
  },
  privacy: {
    position: 'absolute',
    bottom: 10,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.floating,
  },
});
