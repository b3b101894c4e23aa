import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { lazy, Suspense, useEffect, useMemo } from 'react';
import { useSelector } from 'react-redux';

import { useDismissOverlays } from '../components';
import { useCurrentUserQuery } from '../features/accounts/queries';
import { onboardingRoutes } from '../features/accounts/routes';
import { authRoutes } from '../features/auth/routes';
import { LaunchScreen } from '../features/auth/screens/LaunchScreen';
import { selectIsSignedIn } from '../features/auth/sessionSlice';
import { usePendingRevocation } from '../features/auth/usePendingRevocation';
import { AccountSync } from '../features/notifications/components/AccountSync';
import { useTheme } from '../theme';
import { PlayerNavigator } from './PlayerNavigator';
import { StackNavigator } from './StackNavigator';

// A player's start evaluates none of the organizer's modules.
const OrganizerNavigator = lazy(async () => {
  const module = await import('./OrganizerNavigator');
  return { default: module.OrganizerNavigator };
});

function createNavigationTheme(theme) {
  const baseTheme = theme.isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: theme.color.bg.screen } };
}

function RoleNavigator({ user }) {
  if (user.role === 'organizer') {
    return <OrganizerNavigator storeId={user.storeId} />;
  }
  return user.displayName ? <PlayerNavigator /> : <StackNavigator routes={onboardingRoutes} />;
}

function SignedInNavigator() {
  const { data: user, error, refetch } = useCurrentUserQuery();
  const dismissOverlays = useDismissOverlays();
  const storeId = user?.storeId;

  // Overlays are hosted above the navigator, so they would outlive a session or a store membership.
  useEffect(() => dismissOverlays, [dismissOverlays, storeId]);

  if (!user) {
    return <LaunchScreen error={error} onRetry={refetch} />;
  }
  return (
    <>
      <AccountSync isPlayer={user.role === 'player'} />
      <Suspense fallback={<LaunchScreen />}>
        <RoleNavigator user={user} />
      </Suspense>
    </>
  );
}

export function AppNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const isSignedIn = useSelector(selectIsSignedIn);
  usePendingRevocation();

  return (
    // The key discards one account's navigation history before the next signs in.
    <NavigationContainer key={isSignedIn} theme={navigationTheme}>
      {isSignedIn ? <SignedInNavigator /> : <StackNavigator routes={authRoutes} />}
    </NavigationContainer>
  );
}
