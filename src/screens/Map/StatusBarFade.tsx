import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient } from '../../components/Gradient';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';

/** Keeps the status bar legible over the map's labels and pins. */
export function StatusBarFade() {
  const { background } = useTheme().colors;
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.fade, { height: insets.top + SPACING.xxl }]}>
      <Gradient
        colors={[background, background, background]}
        opacities={[0.9, 0.7, 0]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});
