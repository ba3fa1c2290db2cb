import { StyleSheet, Text } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';

interface EmojiProps {
  emoji: string;
  size: number;
}

/** A decorative emoji whose size does not follow the text scale. */
export function Emoji({ emoji, size }: EmojiProps) {
  const { colors } = useTheme();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[
        styles.emoji,
        // Android applies the text colour's alpha to emoji, and its default colour is translucent.
        { color: colors.text, fontSize: size, lineHeight: size * 1.25 },
      ]}
    >
      {emoji}
    </Text>
  );
}

const styles = StyleSheet.create({
  emoji: { textAlign: 'center' },
});
