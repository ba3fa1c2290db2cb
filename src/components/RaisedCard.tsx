import { StyleSheet } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { RADII, SHADOWS } from '../theme/tokens';
import { Card, type CardProps } from './Card';

/** A raised card with large corners and a soft shadow. */
export function RaisedCard({ style, ...cardProps }: CardProps) {
  const { colors } = useTheme();
  return (
    <Card
      {...cardProps}
      style={[styles.card, { borderColor: colors.divider }, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.lg, boxShadow: SHADOWS.card },
});
