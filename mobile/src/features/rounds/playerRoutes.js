import { LiveRoundScreen } from './screens/LiveRoundScreen';
import { RoundStandingsScreen } from './screens/RoundStandingsScreen';

export const roundPlayerRoutes = [
  { name: 'LiveRound', component: LiveRoundScreen },
  { name: 'RoundStandings', component: RoundStandingsScreen },
];
