import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, PAGE_HEADER_HEIGHT, SPACING } from '../theme/tokens';
import { Text } from './Text';

interface PageHeaderProps {
  title: string;
  /** Trailing controls. */
  children?: ReactNode;
}

/** The large title of a tab root. */
export function PageHeader({ title, children }: PageHeaderProps) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="pageTitle" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: PAGE_HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
    paddingLeft: GUTTER,
    // An IconButton's target is 3 dp wider than its circle on each side.
    paddingRight: GUTTER - 3,
  },
  title: { flex: 1 },
});
