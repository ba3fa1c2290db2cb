import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { ROW_STYLE, RowContent, type RowContentProps } from './RowContent';

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  value,
  onChange,
  ...contentProps
}: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <View style={[ROW_STYLE, styles.row]}>
      {/* The switch is shorter than a touch target, so its label toggles it too. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={[ROW_STYLE, styles.label]}
      >
        <RowContent {...contentProps} />
      </Pressable>
      <Switch
        // The native Switch does not read aria-label.
        accessibilityLabel={contentProps.label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colors.controlBorder, true: colors.primary }}
        thumbColor={colors.onMedia}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 0 },
  label: { flex: 1 },
});
