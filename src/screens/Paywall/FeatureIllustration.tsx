import { StyleSheet, View } from 'react-native';
import { AppIconImage } from '../../components/AppIconImage';
import { EmojiCards, type EmojiTriple } from '../../components/EmojiCards';
import type { ProFeature } from '../../domain/entitlement';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';

export type IllustrationName = ProFeature | 'pro' | 'success';

const EMOJIS: Record<Exclude<IllustrationName, 'icons'>, EmojiTriple> = {
  pro: ['🥐', '👑', '🍸'],
  success: ['🥂', '👑', '🎉'],
  media: ['🍝', '📸', '🍰'],
  spending: ['🧾', '📊', '🍣'],
  backup: ['🍜', '📦', '📸'],
  export: ['🌮', '📋', '📈'],
  avatars: ['🦞', '😋', '🥨'],
  themes: ['🍅', '🎨', '🌿'],
};

interface FeatureIllustrationProps {
  name: IllustrationName;
}

export function FeatureIllustration({ name }: FeatureIllustrationProps) {
  if (name === 'icons') {
    return (
      <View aria-hidden style={styles.icons}>
        <View style={styles.leftIcon}>
          <AppIconImage name="tomato" size={72} />
        </View>
        <AppIconImage name="saffron" size={96} />
        <View style={styles.rightIcon}>
          <AppIconImage name="basil" size={72} />
        </View>
      </View>
    );
  }
  return (
    // The light tints stand out against the gradient.
    <ThemeProvider scheme="light">
      <EmojiCards emojis={EMOJIS[name]} />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  icons: {
    height: 128,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
  leftIcon: { transform: [{ translateY: 10 }, { rotate: '-12deg' }] },
  rightIcon: { transform: [{ translateY: 10 }, { rotate: '12deg' }] },
});
