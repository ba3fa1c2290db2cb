import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { StyleSheet, View } from 'react-native';
import { TONES, type Tone } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { RADII } from '../theme/tokens';
import { Icon } from './Icon';

interface IconCircleProps {
  icon: IconDefinition;
  tone?: Tone;
  size?: number;
}

/** A decorative icon on a tinted circle. */
export function IconCircle({
  icon,
  tone = 'primary',
  size = 40,
}: IconCircleProps) {
  const { colors } = useTheme();
  const { foreground, fill } = TONES[tone];
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors[fill] },
      ]}
    >
      <Icon icon={icon} size={Math.round(size * 0.42)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
