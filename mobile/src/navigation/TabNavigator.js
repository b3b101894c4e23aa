import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TabBar } from './TabBar';
import { useExternalNavigation } from './useExternalNavigation';

const Tab = createBottomTabNavigator();

const SCREEN_OPTIONS = { headerShown: false };

function renderTabBar(props) {
  return <TabBar {...props} />;
}

/** The root screen of a role. The `options` of each route are `{ title, icon, selectedIcon }`. */
export function TabNavigator({ routes }) {
  useExternalNavigation();

  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
      {routes.map(route => (
        <Tab.Screen key={route.name} {...route} />
      ))}
    </Tab.Navigator>
  );
}
