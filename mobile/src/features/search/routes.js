import { ChooseCityScreen } from './screens/ChooseCityScreen';
import { FiltersScreen } from './screens/FiltersScreen';

const options = { animation: 'slide_from_bottom' };

export const searchRoutes = [
  { name: 'Filters', component: FiltersScreen, options },
  { name: 'ChooseCity', component: ChooseCityScreen, options },
];
