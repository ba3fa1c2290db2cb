import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { SPACING } from '../theme/tokens';
import { TabList } from './TabList';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TabStripProps<Value> {
  tabs: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Underlined tabs of equal width. */
export function TabStrip<Value extends string>({
  tabs,
  value,
  onChange,
}: TabStripProps<Value>) {
  const { colors } = useTheme();
  return (
    <TabList style={[styles.strip, { borderBottomColor: colors.border }]}>
      {tabs.map(tab => {
        const isSelected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            style={styles.tab}
          >
            <Text
              variant="label"
              color={isSelected ? 'primary' : 'muted'}
              align="center"
              maxFontSizeMultiplier={1.5}
            >
              {tab.label}
            </Text>
            {isSelected && (
              <View
                style={[styles.underline, { backgroundColor: colors.primary }]}
              />
            )}
          </Touchable>
        );
      })}
    </TabList>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', borderBottomWidth: 1 },
  tab: {
    flex: 1,
    justifyContent: 'center',
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  underline: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: 0,
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
  },
});
