import { StyleSheet, View } from 'react-native';
import { Emoji } from '../../components/Emoji';
import type { ThemeName } from '../../domain/appearance';
import { getColors } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { RADII, SPACING } from '../../theme/tokens';

const THEME_EMOJIS: Record<ThemeName, readonly string[]> = {
  classic: ['🍜', '🥐'],
  tomato: ['🍅', '🍕'],
  basil: ['🌿', '🥑'],
  plum: ['🍇', '🍷'],
  lagoon: ['🐟', '🦪'],
  espresso: ['☕', '🍩'],
};

interface ThemePreviewProps {
  themeName: ThemeName;
}

/** A miniature screen in the theme's own colours, for the current scheme. */
export function ThemePreview({ themeName }: ThemePreviewProps) {
  const colors = getColors(themeName, useTheme().scheme);
  const accent = { backgroundColor: colors.primary };
  const card = { backgroundColor: colors.card };
  return (
    <View style={[styles.screen, { backgroundColor: colors.primaryTint }]}>
      <View style={styles.chips}>
        <View style={[styles.chip, accent]} />
        <View style={[styles.chip, card]} />
        <View style={[styles.chip, card]} />
      </View>
      {THEME_EMOJIS[themeName].map(emoji => (
        <View key={emoji} style={[styles.row, card]}>
          <Emoji emoji={emoji} size={14} />
          <View style={styles.lines}>
            <View style={[styles.line, { backgroundColor: colors.text }]} />
            <View style={[styles.line, styles.shortLine, accent]} />
          </View>
        </View>
      ))}
      <View style={[styles.button, accent]}>
        <View
          style={[
            styles.line,
            styles.shortLine,
            { backgroundColor: colors.onPrimary },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { gap: 6, padding: SPACING.sm, borderRadius: RADII.md },
  chips: { flexDirection: 'row', gap: SPACING.xs },
  chip: { flex: 1, height: 10, borderRadius: RADII.pill },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: 5,
    borderRadius: 6,
  },
  lines: { flex: 1, gap: SPACING.xs },
  line: { width: '85%', height: 3, borderRadius: RADII.pill },
  shortLine: { width: '45%' },
  button: {
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
  },
});
