import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { RADII, SPACING } from '../theme/tokens';

export interface CardProps extends ViewProps {
  /** `rows` pads only the sides, for rows that have their own vertical padding. */
  padding?: 'all' | 'rows' | 'none';
}

/** A flat, bordered card. */
export function Card({ padding = 'all', style, ...viewProps }: CardProps) {
  const { colors } = useTheme();
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        { backgroundColor: colors.card, borderColor: colors.border },
        padding === 'all' && styles.padded,
        padding === 'rows' && styles.rows,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADII.md },
  padded: { padding: SPACING.lg },
  rows: { paddingHorizontal: SPACING.lg },
});
