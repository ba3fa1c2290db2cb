import { useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { RADII, SHADOWS } from '../../theme/tokens';
import { Emoji } from '../Emoji';
import { Utensil } from './Utensil';

const MAX_PLATE_SIZE = 148;
const PLATE_FRACTION = 0.78;
/** The width of the plate with its cutlery, in plate diameters. */
const SETTING_WIDTH = 1.7;

interface TableSettingProps {
  emoji: string;
  hasCutlery: boolean;
  /** The available height until it has been measured. */
  initialHeight: number;
}

/** An emoji on a plate that fits the content box of its parent. */
export function TableSetting({
  emoji,
  hasCutlery,
  initialHeight,
}: TableSettingProps) {
  const { colors } = useTheme();
  const [{ width, height }, setSize] = useState({
    width: Infinity,
    height: initialHeight,
  });
  const plateSize = Math.min(
    MAX_PLATE_SIZE,
    Math.min(width, height) * PLATE_FRACTION,
  );
  const showsCutlery = hasCutlery && width >= plateSize * SETTING_WIDTH;

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.height > 0) {
      setSize(layout);
    }
  }

  return (
    <View
      onLayout={handleLayout}
      style={[styles.setting, { gap: plateSize * 0.1 }]}
    >
      {showsCutlery && <Utensil kind="fork" height={plateSize * 0.9} />}
      <View
        style={[
          styles.plate,
          {
            width: plateSize,
            height: plateSize,
            padding: plateSize * 0.1,
            backgroundColor: colors.tableware,
          },
        ]}
      >
        <View style={styles.well}>
          <Emoji emoji={emoji} size={plateSize * 0.5} />
        </View>
      </View>
      {showsCutlery && <Utensil kind="knife" height={plateSize * 0.9} />}
    </View>
  );
}

const styles = StyleSheet.create({
  setting: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  plate: { borderRadius: RADII.pill, boxShadow: SHADOWS.plate },
  well: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.plateWell,
  },
});
