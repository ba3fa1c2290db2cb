import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GUTTER, MIN_TOUCH_SIZE, SPACING } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextButton } from './TextButton';

const LEADING_ICONS = { back: faChevronLeft, close: faXmark };

interface NavigationHeaderProps {
  title?: string;
  leading?: 'back' | 'cancel' | 'close' | 'none';
  /** Defaults to going back. */
  onLeadingPress?: () => void;
  /** Trailing controls. */
  children?: ReactNode;
}

/** The header of a pushed screen. */
export function NavigationHeader({
  title,
  leading = 'back',
  onLeadingPress,
  children,
}: NavigationHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const handleLeadingPress = onLeadingPress ?? (() => navigation.goBack());
  // Equal sides keep the title centred.
  const sideStyle = [
    styles.side,
    (leading === 'cancel' || Boolean(children)) && styles.wideSide,
  ];
  return (
    <View style={styles.header}>
      <View style={sideStyle}>
        {leading === 'cancel' && (
          <TextButton label={t('common.cancel')} onPress={handleLeadingPress} />
        )}
        {(leading === 'back' || leading === 'close') && (
          <IconButton
            icon={LEADING_ICONS[leading]}
            label={t(`common.${leading}`)}
            onPress={handleLeadingPress}
            style={styles.leadingIcon}
          />
        )}
      </View>
      {title ? (
        <Text
          role="heading"
          variant="headline"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      <View style={[sideStyle, styles.trailing]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
  },
  side: {
    flexGrow: 1,
    flexBasis: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
  },
  wideSide: { flexBasis: 88 },
  trailing: { justifyContent: 'flex-end' },
  leadingIcon: { marginLeft: -3 },
  title: { flexShrink: 1, fontSize: 17 },
});
