import { AnnouncementScreen } from './screens/AnnouncementScreen';
import { EventManagementScreen } from './screens/EventManagementScreen';

export const eventManagementRoutes = [
  { name: 'EventManagement', component: EventManagementScreen },
  {
    name: 'Announcement',
    component: AnnouncementScreen,
    options: { animation: 'slide_from_bottom' },
  },
];
