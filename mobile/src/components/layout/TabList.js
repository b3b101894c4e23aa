import { Platform, View } from 'react-native';

// iOS has no trait for the roles `tab` and `tablist`. VoiceOver says "tab, 1 of 2" only for the
// children of a native view with the tab bar trait.
const ROLE_PROPS = Platform.select({
  ios: { accessibilityRole: 'tabbar', collapsable: false },
  default: { role: 'tablist' },
});

/** The container of controls with the role `tab`. */
export function TabList(props) {
  return <View {...ROLE_PROPS} {...props} />;
}
