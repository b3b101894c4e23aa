import { EarlierRoundScreen } from './screens/EarlierRoundScreen';
import { ManagedStandingsScreen } from './screens/ManagedStandingsScreen';
import { ManualPairingScreen } from './screens/ManualPairingScreen';
import { RoundManagementScreen } from './screens/RoundManagementScreen';

export const roundOrganizerRoutes = [
  { name: 'RoundManagement', component: RoundManagementScreen },
  { name: 'EarlierRound', component: EarlierRoundScreen },
  { name: 'RoundStandings', component: ManagedStandingsScreen },
  {
    name: 'ManualPairing',
    component: ManualPairingScreen,
    options: { animation: 'slide_from_bottom' },
  },
];
