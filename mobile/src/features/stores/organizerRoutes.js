import { EditStoreScreen } from './screens/EditStoreScreen';
import { JoinStoreScreen } from './screens/JoinStoreScreen';
import { StaffScreen } from './screens/StaffScreen';

export const storeOrganizerRoutes = [
  { name: 'EditStore', component: EditStoreScreen },
  { name: 'JoinStore', component: JoinStoreScreen },
  { name: 'Staff', component: StaffScreen },
];
