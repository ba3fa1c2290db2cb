import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACING } from '../theme/tokens';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** Muted trailing text, such as "2 of 3". */
  detail?: string;
  /** `small` matches the label of a form field. */
  size?: 'large' | 'small';
  style?: StyleProp<ViewStyle>;
  /** A trailing control. */
  children?: ReactNode;
}

export function SectionHeader({
  title,
  detail,
  size = 'large',
  style,
  children,
}: SectionHeaderProps) {
  return (
    <View style={[styles.header, style]}>
      <Text
        role="heading"
        variant={size === 'large' ? 'section' : 'label'}
        style={styles.title}
      >
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  // With `flexShrink` too, Yoga would give the title a basis of 0, and the row would never wrap.
  title: { flexGrow: 1, maxWidth: '100%' },
});
