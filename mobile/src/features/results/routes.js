import { ResultsEntryScreen } from './screens/ResultsEntryScreen';
import { StandingsImportScreen } from './screens/StandingsImportScreen';

export const resultRoutes = [
  { name: 'ResultsEntry', component: ResultsEntryScreen },
  {
    name: 'StandingsImport',
    component: StandingsImportScreen,
    options: { animation: 'slide_from_bottom' },
  },
];
