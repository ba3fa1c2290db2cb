import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../hooks/useLargeText';
import { Icon } from './Icon';
import { ROW_STYLE, RowContent, type RowContentProps } from './RowContent';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps extends RowContentProps {
  value?: string;
  /** Drawn before the chevron, such as a ProBadge. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row that is not destructive. */
  hasChevron?: boolean;
  isDisabled?: boolean;
}

/** A settings-style row. Its container supplies the horizontal padding. */
export function ListRow({
  value,
  trailing,
  onPress,
  hasChevron,
  isDisabled,
  ...contentProps
}: ListRowProps) {
  const isLargeText = useLargeText();
  const accessories = (
    <>
      {value ? (
        <Text
          variant="callout"
          color="muted"

          style={!isLargeText && styles.inlineValue}
        >
          {value}
        </Text>
      ) : null}
      {trailing}
    </>
  );
  const content = isLargeText ? (
    <RowContent {...contentProps}>{accessories}</RowContent>
  ) : (
    <>
      <RowContent {...contentProps} />
      {accessories}
    </>
  );
  if (!onPress) {
    return <View style={ROW_STYLE}>{content}</View>;
  }
  return (
    <Touchable onPress={onPress} isDisabled={isDisabled} style={ROW_STYLE}>
      {content}
      {(hasChevron ?? !contentProps.isDestructive) && (
        <Icon icon={faChevronRight} size={12} color="muted" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  inlineValue: { maxWidth: '50%', textAlign: 'right' },
});
