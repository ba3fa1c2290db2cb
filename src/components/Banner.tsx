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
import { Icon } from './Icon';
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
  /** Adds a shadow, for a banner over the map. */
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
  const bannerStyle = [
    styles.banner,
    { backgroundColor: colors[fill] },
    isFloating && styles.floating,
    style,
  ];
  const content = (
    <>
      <View style={message || action ? styles.topIcon : null}>
        <Icon icon={icon ?? defaultIcon} size={18} color={foreground} />
      </View>
      <View style={styles.text}>
        <Text variant="label" color={foreground}>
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
      <Icon icon={faChevronRight} size={13} color={foreground} />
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
  topIcon: { alignSelf: 'flex-start', paddingTop: 1 },
  text: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginBottom: -SPACING.sm },
});
