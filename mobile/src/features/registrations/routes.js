import { PersonalCodeScreen } from './screens/PersonalCodeScreen';
import { QrCodeScreen } from './screens/QrCodeScreen';

const options = { animation: 'slide_from_bottom' };

export const registrationRoutes = [
  { name: 'QrCode', component: QrCodeScreen, options },
  { name: 'PersonalCode', component: PersonalCodeScreen, options },
];
