import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { useTheme } from '../../theme/ThemeProvider';
import { RADII, SPACING } from '../../theme/tokens';

const DOT_SIZE = 8;
const CURRENT_DOT_WIDTH = 24;

function Dot({ isCurrent }: { isCurrent: boolean }) {
  const { colors } = useTheme();
  const targetWidth = isCurrent ? CURRENT_DOT_WIDTH : DOT_SIZE;
  const width = useAnimatedNumber(targetWidth, targetWidth);
  const widthStyle = useAnimatedStyle(() => ({ width: width.get() }));
  const backgroundColor = isCurrent ? colors.primary : colors.border;
  return (
    <Animated.View style={[styles.dot, { backgroundColor }, widthStyle]} />
  );
}

interface PageDotsProps {
  pageIndex: number;
  pageCount: number;
}

export function PageDots({ pageIndex, pageCount }: PageDotsProps) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('onboarding.pageOfTotal', {
        page: pageIndex + 1,
        total: pageCount,
      })}
      style={styles.dots}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <Dot key={index} isCurrent={index === pageIndex} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', alignSelf: 'center', gap: SPACING.sm },
  dot: { height: DOT_SIZE, borderRadius: RADII.pill },
});
