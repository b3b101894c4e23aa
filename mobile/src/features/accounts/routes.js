import { EditDisplayNameScreen } from './screens/EditDisplayNameScreen';
import { FavouriteGamesScreen } from './screens/FavouriteGamesScreen';
import { OnboardingScreen } from './screens/OnboardingScreen';
import { ChangePasswordScreen } from '../auth/screens/ChangePasswordScreen';
import { ConfirmEmailScreen } from '../auth/screens/ConfirmEmailScreen';

export const onboardingRoutes = [{ name: 'Onboarding', component: OnboardingScreen }];

export const accountRoutes = [
  { name: 'EditDisplayName', component: EditDisplayNameScreen },
  { name: 'ConfirmEmail', component: ConfirmEmailScreen },
  { name: 'ChangePassword', component: ChangePasswordScreen },
];

export const playerAccountRoutes = [{ name: 'FavouriteGames', component: FavouriteGamesScreen }];
