import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faCrown } from '@fortawesome/free-solid-svg-icons/faCrown';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { TONES } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, RADII, SHADOWS, SPACING } from '../theme/tokens';
import type { ButtonAction } from './Button';
import { InlineIcon } from './InlineIcon';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { Touchable } from './Touchable';

const VARIANTS = {
  info: { ...TONES.primary, defaultIcon: faCircleInfo },
  warning: { ...TONES.want, defaultIcon: faTriangleExclamation },
  error: { ...TONES.error, defaultIcon: faCircleExclamation },
  pro: { ...TONES.pro, defaultIcon: faCrown },
};

interface BannerProps {
  title: string;
  message?: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconDefinition;
  /** Makes the whole banner a button with a chevron. Not for use with `action`. */
  onPress?: () => void;
  /** A button below the text. */
  action?: ButtonAction;
  /** For a banner over the map: adds a shadow, and shrinks a lone title to a pill. */
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  title,
  message,
  variant = 'info',
  icon,
  onPress,
  action,
  isFloating = false,
  style,
}: BannerProps) {
  const { colors } = useTheme();
  const { foreground, fill, defaultIcon } = VARIANTS[variant];
  // A phone's screen reader does not announce the `status` role.
  const isProblem = variant === 'warning' || variant === 'error';
  useAnnouncement(isProblem && !onPress ? title : null);
  const isPill = isFloating && !message && !action;
  const bannerStyle = [
    styles.banner,
    { backgroundColor: colors[fill] },
    isFloating && styles.floating,
    isPill && styles.pill,
    style,
  ];
  const content = (
    <>
      <InlineIcon
        icon={icon ?? defaultIcon}
        size={isPill ? 14 : 18}
        color={foreground}
        firstLineVariant={message || action ? 'label' : undefined}
      />
      <View style={isPill ? styles.pillText : styles.text}>
        <Text
          variant={isPill ? 'caption' : 'label'}
          weight="semibold"
          color={foreground}
        >
          {title}
        </Text>
        {message ? <Text variant="subhead">{message}</Text> : null}
        {action && (
          <View style={styles.action}>
            <TextButton {...action} color={foreground} weight="semibold" />
          </View>
        )}
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View role="status" style={bannerStyle}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={bannerStyle}>
      {content}
      <InlineIcon icon={faChevronRight} size={13} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.md,
  },
  floating: { boxShadow: SHADOWS.floating },
  pill: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  pillText: { flexShrink: 1 },
  text: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginBottom: -SPACING.sm },
});
