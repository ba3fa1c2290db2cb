import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { RADII } from '../theme/tokens';
import { Icon } from './Icon';
import { ROW_STYLE, RowContent, type RowContentProps } from './RowContent';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectionRowProps extends RowContentProps {
  role: 'checkbox' | 'radio';
  isChecked: boolean;
  onPress: () => void;
  /** Muted text before the indicator, such as a count. */
  detail?: string;
  isDisabled?: boolean;
}

export function SelectionRow({
  role,
  isChecked,
  onPress,
  detail,
  isDisabled,
  ...contentProps
}: SelectionRowProps) {
  return (
    <Touchable
      role={role}
      aria-label={[contentProps.label, contentProps.description, detail]
        .filter(Boolean)
        .join(', ')}
      aria-checked={isChecked}
      onPress={onPress}
      isDisabled={isDisabled}
      style={ROW_STYLE}
    >
      <RowContent {...contentProps} />
      {detail ? (
        <Text variant="subhead" color="muted" isTabular>
          {detail}
        </Text>
      ) : null}
      <CheckIndicator isChecked={isChecked} isRound={role === 'radio'} />
    </Touchable>
  );
}

interface CheckIndicatorProps {
  isChecked: boolean;
  isRound?: boolean;
}

/** Decorative: the control around it announces the state. */
export function CheckIndicator({ isChecked, isRound }: CheckIndicatorProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.indicator,
        isRound && styles.radio,
        isChecked
          ? { backgroundColor: colors.primary, borderColor: colors.primary }
          : { borderColor: colors.controlBorder },
      ]}
    >
      {isChecked && <Icon icon={faCheck} size={12} color="onPrimary" />}
    </View>
  );
}

export function CheckRow(props: Omit<SelectionRowProps, 'role'>) {
  return <SelectionRow {...props} role="checkbox" />;
}

export function RadioRow(props: Omit<SelectionRowProps, 'role'>) {
  return <SelectionRow {...props} role="radio" />;
}

const styles = StyleSheet.create({
  indicator: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: 7,
  },
  radio: { borderRadius: RADII.pill },
});
