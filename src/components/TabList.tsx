import { Platform, View, type ViewProps } from 'react-native';

/** iOS has no trait for the `tablist` and `tab` roles. VoiceOver announces tabs by the `tabbar` trait of their container. */
const ROLE_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

/** The container of controls that have the `tab` role. */
export function TabList(viewProps: ViewProps) {
  return <View {...viewProps} {...ROLE_PROPS} collapsable={false} />;
}
