import { useEffect } from 'react';

import { StackNavigator } from './StackNavigator';
import { TabNavigator } from './TabNavigator';
import { accountRoutes } from '../features/accounts/routes';
import { checkInRoutes } from '../features/checkins/routes';
import { useCheckInQueueSync } from '../features/checkins/useCheckInQueueSync';
import { DashboardScreen } from '../features/dashboard/screens/DashboardScreen';
import { eventEditorRoutes } from '../features/eventEditor/routes';
import { eventManagementRoutes } from '../features/eventManagement/routes';
import { notificationRoutes } from '../features/notifications/routes';
import { useNotificationPermissionRequest } from '../features/notifications/useNotificationPermissionRequest';
import { reportRoutes } from '../features/reports/routes';
import { resultRoutes } from '../features/results/routes';
import { roundOrganizerRoutes } from '../features/rounds/organizerRoutes';
import { storeOrganizerRoutes } from '../features/stores/organizerRoutes';
import { MyStoreScreen } from '../features/stores/screens/MyStoreScreen';
import { StoreSetupScreen } from '../features/stores/screens/StoreSetupScreen';

const TAB_ROUTES = [
  {
    name: 'Dashboard',
    component: DashboardScreen,
    options: { title: 'Events', icon: 'calendar-month-outline', selectedIcon: 'calendar-month' },
  },
  {
    name: 'MyStore',
    component: MyStoreScreen,
    options: { title: 'Store', icon: 'storefront-outline', selectedIcon: 'storefront' },
  },
];

function OrganizerTabs() {
  const requestNotificationPermission = useNotificationPermissionRequest();

  // The tabs first appear after store setup, when the organizer is waiting for the approval.
  useEffect(() => {
    requestNotificationPermission();
  }, [requestNotificationPermission]);

  return <TabNavigator routes={TAB_ROUTES} />;
}

const COMMON_ROUTES = [...accountRoutes, ...notificationRoutes, ...storeOrganizerRoutes];

const SETUP_ROUTES = [{ name: 'StoreSetup', component: StoreSetupScreen }, ...COMMON_ROUTES];

const STORE_ROUTES = [
  { name: 'OrganizerTabs', component: OrganizerTabs },
  ...COMMON_ROUTES,
  ...checkInRoutes,
  ...eventEditorRoutes,
  ...eventManagementRoutes,
  ...reportRoutes,
  ...resultRoutes,
  ...roundOrganizerRoutes,
];

export function OrganizerNavigator({ storeId }) {
  useCheckInQueueSync();

  // A changed `navigationKey` closes the common screens too, when a store is joined or left.
  const routes = (storeId ? STORE_ROUTES : SETUP_ROUTES).map(route => ({
    ...route,
    navigationKey: storeId ?? 'setup',
  }));
  return <StackNavigator routes={routes} />;
}
