import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../hooks/useLargeText';
import { SPACING } from '../theme/tokens';
import { Button, type ButtonAction } from './Button';
import { EmojiCards, type EmojiTriple } from './EmojiCards';
import { Text } from './Text';

const MAX_CONTENT_WIDTH = 320;

interface EmptyStateProps {
  title: string;
  message?: string;
  emojis?: EmojiTriple;
  /** Replaces the emoji cards. Null leaves the illustration out. */
  illustration?: ReactNode;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
}

/** Centres itself in the free space of its container. */
export function EmptyState({
  title,
  message,
  emojis,
  illustration = <EmojiCards emojis={emojis} />,
  action,
  secondaryAction,
}: EmptyStateProps) {
  const isLargeText = useLargeText();
  return (
    <View style={styles.container}>
      {illustration}
      <View style={styles.text}>
        <Text
          role="heading"
          variant="title"
          align="center"
          style={styles.title}
        >
          {title}
        </Text>
        {message ? (
          <Text variant="callout" color="muted" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {(action ?? secondaryAction) && (
        <View style={[styles.actions, isLargeText && styles.wideActions]}>
          {action && <Button {...action} />}
          {secondaryAction && (
            <Button {...secondaryAction} variant="plain" isCompact />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingVertical: SPACING.xl,
    paddingHorizontal: SPACING.lg,
  },
  text: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, gap: SPACING.sm },
  title: { fontSize: 20 },
  actions: { minWidth: 220, maxWidth: '100%', gap: SPACING.sm },
  wideActions: { width: MAX_CONTENT_WIDTH },
});
