import { useSelector } from 'react-redux';

import { EmptyState, Screen, ScreenScrollView } from '../components';
import { selectIsSignedIn } from '../features/auth/sessionSlice';
import { useSignOut } from '../features/auth/useSignOut';

export function CrashScreen({ onRetry }) {
  const isSignedIn = useSelector(selectIsSignedIn);
  const signOut = useSignOut();

  // Signing out erases the saved data, which is the way out when that data causes the error.
  async function handleSignOut() {
    if (await signOut()) {
      onRetry();
    }
  }

  return (
    <Screen edges={['top', 'bottom']}>
      <ScreenScrollView>
        <EmptyState
          icon="dice-1-outline"
          title="Something went wrong"
          message="Turnout hit a problem on this screen. Your registrations and check-ins are safe."
          actionLabel="Try again"
          onAction={onRetry}
          secondaryLabel={isSignedIn ? 'Sign out' : undefined}
          onSecondaryAction={handleSignOut}
        />
      </ScreenScrollView>
    </Screen>
  );
}
