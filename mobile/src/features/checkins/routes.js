import { ScannerScreen } from './screens/ScannerScreen';

export const checkInRoutes = [
  { name: 'Scanner', component: ScannerScreen, options: { animation: 'slide_from_bottom' } },
];
