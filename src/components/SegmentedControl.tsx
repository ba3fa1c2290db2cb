import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../hooks/useLargeText';
import { useTheme } from '../theme/ThemeProvider';
import { RADII, SHADOWS, SPACING } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INSET = 3;

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  const isLargeText = useLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.control, { backgroundColor: colors.surface }]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, !isLargeText && styles.equalWidth]}
          >
            <View
              style={[
                styles.segment,
                isSelected && styles.selected,
                isSelected && { backgroundColor: colors.raised },
              ]}
            >
              <Text
                variant="subhead"
                weight="semibold"
                color={isSelected ? 'text' : 'muted'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADII.md },
  target: { flexGrow: 1, padding: INSET },
  equalWidth: { flexBasis: 0 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADII.md - INSET,
  },
  selected: { boxShadow: SHADOWS.control },
});
