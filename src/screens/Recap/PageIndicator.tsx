import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { RADII, SPACING } from '../../theme/tokens';

interface PageIndicatorProps {
  pageIndex: number;
  pageCount: number;
  /** Read by screen readers. */
  label: string;
}

export function PageIndicator({
  pageIndex,
  pageCount,
  label,
}: PageIndicatorProps) {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={label} style={styles.segments}>
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            {
              backgroundColor: index <= pageIndex ? colors.text : colors.raised,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  segments: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingVertical: SPACING.lg,
  },
  segment: { flex: 1, height: 3, borderRadius: RADII.pill },
});
