import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { RADII } from '../theme/tokens';
import { Icon } from './Icon';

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
