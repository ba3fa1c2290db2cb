import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../i18n/formatDuration';
import { useTheme } from '../theme/ThemeProvider';
import { RADII, SPACING } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

interface VideoBadgeProps {
  durationSec: number | null;
}

/** Marks a thumbnail as a video, in its bottom left corner. */
export function VideoBadge({ durationSec }: VideoBadgeProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: colors.scrim }]}>
      <Icon icon={faPlay} size={10} color="onMedia" />
      {durationSec !== null && (
        <Text
          variant="footnote"
          weight="semibold"
          color="onMedia"
          isTabular
          maxFontSizeMultiplier={1.3}
        >
          {formatDuration(durationSec)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    minHeight: 22,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
  },
});
