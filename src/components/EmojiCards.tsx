import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { RADII, SHADOWS } from '../theme/tokens';
import { Emoji } from './Emoji';

export type EmojiTriple = readonly [
  left: string,
  center: string,
  right: string,
];

interface EmojiCardsProps {
  emojis?: EmojiTriple;
}

/** Three fanned cards: the illustration of empty states. */
export function EmojiCards({ emojis = ['🥐', '🍜', '🍸'] }: EmojiCardsProps) {
  const { colors } = useTheme();
  const [leftEmoji, centerEmoji, rightEmoji] = emojis;
  const cards = [
    { emoji: leftEmoji, fill: colors.amberTint, position: styles.left },
    { emoji: rightEmoji, fill: colors.lavenderTint, position: styles.right },
    { emoji: centerEmoji, fill: colors.mintTint, position: styles.center },
  ];
  return (
    <View aria-hidden style={styles.container}>
      {cards.map(({ emoji, fill, position }, index) => (
        <View
          key={index}
          style={[
            styles.card,
            position,
            { backgroundColor: fill, borderColor: colors.raised },
          ]}
        >
          <Emoji emoji={emoji} size={44} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: 220, height: 128, alignSelf: 'center' },
  card: {
    position: 'absolute',
    width: 88,
    height: 100,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: RADII.lg,
    boxShadow: SHADOWS.floating,
  },
  left: { left: 8, top: 18, transform: [{ rotate: '-12deg' }] },
  right: { right: 8, top: 18, transform: [{ rotate: '12deg' }] },
  center: { left: 66, top: 0 },
});
