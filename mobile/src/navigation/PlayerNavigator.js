import { StackNavigator } from './StackNavigator';
import { TabNavigator } from './TabNavigator';
import { accountRoutes, playerAccountRoutes } from '../features/accounts/routes';
import { eventRoutes } from '../features/events/routes';
import { useGamesPrefetch } from '../features/games/queries';
import { notificationRoutes } from '../features/notifications/routes';
import { progressionRoutes } from '../features/progression/routes';
import { ProfileScreen } from '../features/progression/screens/ProfileScreen';
import { useProfilePrefetch } from '../features/progression/useProfilePrefetch';
import { registrationRoutes } from '../features/registrations/routes';
import { MyEventsScreen } from '../features/registrations/screens/MyEventsScreen';
import { reportRoutes } from '../features/reports/routes';
import { roundPlayerRoutes } from '../features/rounds/playerRoutes';
import { searchRoutes } from '../features/search/routes';
import { MapScreen } from '../features/search/screens/MapScreen';
import { storePlayerRoutes } from '../features/stores/playerRoutes';

const TAB_ROUTES = [
  {
    name: 'Map',
    component: MapScreen,
    options: { title: 'Map', icon: 'map-outline', selectedIcon: 'map' },
  },
  {
    name: 'MyEvents',
    component: MyEventsScreen,
    options: {
      title: 'My events',
      icon: 'ticket-confirmation-outline',
      selectedIcon: 'ticket-confirmation',
    },
  },
  {
    name: 'Profile',
    component: ProfileScreen,
    options: { title: 'Profile', icon: 'account-circle-outline', selectedIcon: 'account-circle' },
  },
];

function PlayerTabs() {
  return <TabNavigator routes={TAB_ROUTES} />;
}

const STACK_ROUTES = [
  { name: 'PlayerTabs', component: PlayerTabs },
  ...accountRoutes,
  ...eventRoutes,
  ...notificationRoutes,
  ...playerAccountRoutes,
  ...progressionRoutes,
  ...registrationRoutes,
  ...reportRoutes,
  ...roundPlayerRoutes,
  ...searchRoutes,
  ...storePlayerRoutes,
];

export function PlayerNavigator() {
  useProfilePrefetch();
  useGamesPrefetch();
  return <StackNavigator routes={STACK_ROUTES} />;
}
