import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { IconCircle } from './IconCircle';
import { RaisedCard } from './RaisedCard';
import { Text } from './Text';

interface TopicCardProps {
  icon: IconDefinition;
  title: string;
  message: string;
  /** Links below the message. */
  children?: ReactNode;
}

/** One titled paragraph of an information page. */
export function TopicCard({ icon, title, message, children }: TopicCardProps) {
  return (
    <RaisedCard style={styles.card}>
      <View style={styles.header}>
        <IconCircle icon={icon} size={36} />
        <Text
          role="heading"
          variant="headline"
          maxFontSizeMultiplier={1.7}
          style={styles.title}
        >
          {title}
        </Text>
      </View>
      <Text variant="callout" color="muted">
        {message}
      </Text>
      {children ? <View style={styles.links}>{children}</View> : null}
    </RaisedCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  links: { marginBottom: -SPACING.md },
});
