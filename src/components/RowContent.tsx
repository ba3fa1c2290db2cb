import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { SPACING } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

/** The style of the container around a RowContent and its trailing control. */
export const ROW_STYLE: ViewStyle = {
  minHeight: 52,
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACING.md,
  paddingVertical: SPACING.sm,
};

export interface RowContentProps {
  label: string;
  description?: string;
  icon?: IconDefinition;
  /** Drawn before the label, such as an emoji or an avatar. */
  leading?: ReactNode;
  isDestructive?: boolean;
}

/** The icon, label and description that ListRow, SwitchRow, SelectionRow and ExternalLinkRow share. */
export function RowContent({
  label,
  description,
  icon,
  leading,
  isDestructive = false,
  children,
}: PropsWithChildren<RowContentProps>) {
  return (
    <>
      {icon && (
        <Icon
          icon={icon}
          size={18}
          color={isDestructive ? 'error' : 'primary'}
        />
      )}
      {leading}
      <View style={styles.text}>
        <Text color={isDestructive ? 'error' : 'text'} style={styles.label}>
          {label}
        </Text>
        {description ? (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        ) : null}
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, alignItems: 'flex-start' },
  // Breaks a word that is wider than the row.
  label: { maxWidth: '100%' },
});
