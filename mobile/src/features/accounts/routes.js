import { CalendarScreen } from './screens/CalendarScreen';
import { CreditsScreen } from './screens/CreditsScreen';
import { EditDisplayNameScreen } from './screens/EditDisplayNameScreen';
import { FavouriteGamesScreen } from './screens/FavouriteGamesScreen';
import { OnboardingScreen } from './screens/OnboardingScreen';
import { SettingsScreen } from './screens/SettingsScreen';
import { ChangePasswordScreen } from '../auth/screens/ChangePasswordScreen';
import { ConfirmEmailScreen } from '../auth/screens/ConfirmEmailScreen';

export const onboardingRoutes = [{ name: 'Onboarding', component: OnboardingScreen }];

export const accountRoutes = [
  { name: 'Settings', component: SettingsScreen },
  { name: 'Credits', component: CreditsScreen },
  { name: 'EditDisplayName', component: EditDisplayNameScreen },
  { name: 'ConfirmEmail', component: ConfirmEmailScreen },
  { name: 'ChangePassword', component: ChangePasswordScreen },
];

export const playerAccountRoutes = [
  { name: 'FavouriteGames', component: FavouriteGamesScreen },
  { name: 'Calendar', component: CalendarScreen },
];
