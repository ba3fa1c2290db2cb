import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { IconCircle } from '../../components/IconCircle';
import { PinIllustration } from '../../components/PinIllustration';
import { useTheme } from '../../theme/ThemeProvider';
import { ArtCanvas } from './ArtCanvas';
import { ArtPlaceCard } from './ArtPlaceCard';
import { StreetBackdrop } from './StreetBackdrop';

const DOT_CENTER = { cx: 170, cy: 128 };
const HALO_RADII = [112, 72, 34];

export function LocationArt() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ArtCanvas tint="surface" backdrop={<StreetBackdrop />}>
      <Svg width="100%" height="100%">
        {HALO_RADII.map(radius => (
          <Circle
            key={radius}
            {...DOT_CENTER}
            r={radius}
            fill={colors.primary}
            opacity={0.12}
          />
        ))}
        <Circle
          {...DOT_CENTER}
          r={13}
          fill={colors.primary}
          stroke={colors.onMedia}
          strokeWidth={5}
        />
      </Svg>
      <PinIllustration
        emoji="🍝"
        status="been"
        width={58}
        style={styles.nearPin}
      />
      <PinIllustration emoji="☕" status="want" style={styles.farPin} />
      <ArtPlaceCard
        subtitle={t('onboarding.art.nearby')}
        trailing={<IconCircle icon={faPen} />}
        style={styles.card}
      />
    </ArtCanvas>
  );
}

const styles = StyleSheet.create({
  nearPin: { position: 'absolute', left: 190, top: 36 },
  farPin: { position: 'absolute', left: 66, top: 124 },
  card: { bottom: 12 },
});
