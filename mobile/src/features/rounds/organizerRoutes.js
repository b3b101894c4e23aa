import { ManualPairingScreen } from './screens/ManualPairingScreen';
import { RoundManagementScreen } from './screens/RoundManagementScreen';
import { RoundStandingsScreen } from './screens/RoundStandingsScreen';

export const roundOrganizerRoutes = [
  { name: 'RoundManagement', component: RoundManagementScreen },
  { name: 'RoundStandings', component: RoundStandingsScreen },
  {
    name: 'ManualPairing',
    component: ManualPairingScreen,
    options: { animation: 'slide_from_bottom' },
  },
];
