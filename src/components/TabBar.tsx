import {
  TabBarLayoutCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { useContext } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { SPACING } from '../theme/tokens';
import { TabList } from './TabList';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICON_SIZE = 22;

/** Overlays the bottom of the tab roots, which read its height with `useBottomInset`. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps) {
  const { colors, scheme } = useTheme();
  const reportLayout = useContext(TabBarLayoutCallbackContext);
  // Android can blur only a dedicated target view, so its bar is opaque.
  const fill = Platform.OS === 'android' ? colors.card : colors.glass;

  return (
    <View
      onLayout={event => reportLayout?.(event.nativeEvent.layout)}
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, borderTopColor: colors.divider },
      ]}
    >
      <BlurView tint={scheme} intensity={60} style={StyleSheet.absoluteFill} />
      <View style={[StyleSheet.absoluteFill, { backgroundColor: fill }]} />
      <TabList style={styles.tabs}>
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options;
          const title = options?.title ?? route.name;
          const isFocused = index === state.index;
          const color = isFocused ? 'primary' : 'muted';

          function handlePress() {
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!isFocused && !event.defaultPrevented) {
              navigation.navigate(route.name);
            }
          }

          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={title}
              aria-selected={isFocused}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={title}
              onPress={handlePress}
              style={styles.tab}
            >
              {options?.tabBarIcon?.({
                focused: isFocused,
                color: colors[color],
                size: ICON_SIZE,
              })}
              <Text
                variant="micro"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {title}
              </Text>
            </Touchable>
          );
        })}
      </TabList>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  tabs: { flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 3,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
});
