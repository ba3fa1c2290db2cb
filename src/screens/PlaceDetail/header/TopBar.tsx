import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient } from '../../../components/Gradient';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import type { Place } from '../../../domain/place';
import { useAnimatedNumber } from '../../../hooks/useAnimatedNumber';
import { getColors } from '../../../theme/colors';
import { useTheme } from '../../../theme/ThemeProvider';
import { DURATIONS_MS, SPACING } from '../../../theme/tokens';
import { hasCoverPhoto } from './Cover';
import { TOP_BAR_HEIGHT } from './metrics';

interface TopBarProps {
  place: Place;
  isOpaque: boolean;
  hasTitle: boolean;
  onMenuPress: () => void;
  /** Pinned below the bar. */
  children: ReactNode;
}

/** Floats over the cover, and becomes an ordinary header once the cover has scrolled away. */
export function TopBar({
  place,
  isOpaque,
  hasTitle,
  onMenuPress,
  children,
}: TopBarProps) {
  const { t } = useTranslation();
  const { colors, name: themeName } = useTheme();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const fillOpacity = useAnimatedNumber(Number(isOpaque), 0, DURATIONS_MS.fast);
  const fillStyle = useAnimatedStyle(() => ({ opacity: fillOpacity.get() }));
  const isOverPhoto = hasCoverPhoto(place) && !isOpaque;
  const scrimColor = getColors(themeName, 'dark').background;
  const buttonVariant = isOpaque ? 'neutral' : 'floating';

  return (
    <View style={styles.container}>
      {isFocused && isOverPhoto && <StatusBar barStyle="light-content" />}
      <View
        style={[
          styles.bar,
          { height: insets.top + TOP_BAR_HEIGHT, paddingTop: insets.top },
        ]}
      >
        {isOverPhoto && (
          <Gradient
            colors={[scrimColor, scrimColor, scrimColor]}
            opacities={[0.65, 0.35, 0]}
          />
        )}
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: colors.background },
            fillStyle,
          ]}
        />
        <IconButton
          icon={faChevronLeft}
          label={t('common.back')}
          variant={buttonVariant}
          onPress={() => navigation.goBack()}
        />
        {hasTitle && (
          <Text
            variant="headline"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.title}
          >
            {place.name}
          </Text>
        )}
        <IconButton
          icon={faEllipsis}
          label={t('common.more')}
          variant={buttonVariant}
          onPress={onMenuPress}
        />
      </View>
      <View style={{ backgroundColor: colors.background }}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  title: { flex: 1, fontSize: 17 },
});
