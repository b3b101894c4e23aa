import { AvatarCameraScreen } from './screens/AvatarCameraScreen';
import { BadgeEarnedScreen } from './screens/BadgeEarnedScreen';
import { LeaderboardScreen } from './screens/LeaderboardScreen';

export const progressionRoutes = [
  { name: 'Leaderboard', component: LeaderboardScreen },
  { name: 'BadgeEarned', component: BadgeEarnedScreen, options: { animation: 'fade' } },
  {
    name: 'AvatarCamera',
    component: AvatarCameraScreen,
    options: { animation: 'slide_from_bottom' },
  },
];
