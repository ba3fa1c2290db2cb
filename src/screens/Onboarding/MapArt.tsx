import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PinIllustration } from '../../components/PinIllustration';
import { ScoreBadge } from '../../components/ScoreBadge';
import { ArtCanvas } from './ArtCanvas';
import { ArtPlaceCard } from './ArtPlaceCard';
import { StreetBackdrop } from './StreetBackdrop';

const PINS = [
  { emoji: '🌮', status: 'been', width: 46, left: 36, top: 34 },
  { emoji: '☕', status: 'want', width: 42, left: 180, top: 10 },
  { emoji: '🍣', status: 'been', width: 44, left: 266, top: 78 },
  { emoji: '🥐', status: 'want', width: 44, left: 40, top: 156 },
  { emoji: '🍸', status: 'want', width: 42, left: 238, top: 174 },
  { emoji: '🍝', status: 'been', width: 76, left: 128, top: 108 },
] as const;

export function MapArt() {
  const { t } = useTranslation();
  return (
    <ArtCanvas tint="surface" backdrop={<StreetBackdrop />}>
      {PINS.map(({ left, top, ...pin }) => (
        <PinIllustration
          key={pin.emoji}
          {...pin}
          style={[styles.pin, { left, top }]}
        />
      ))}
      <ArtPlaceCard
        subtitle={t('onboarding.art.pastaSummary')}
        trailing={<ScoreBadge score={9.7} />}
        style={styles.card}
      />
    </ArtCanvas>
  );
}

const styles = StyleSheet.create({
  pin: { position: 'absolute' },
  card: { bottom: 12 },
});
