import { StyleSheet } from 'react-native';

import { Button, ErrorState, Logo, Screen, ScreenScrollView } from '../../../components';
import { useSignOut } from '../useSignOut';

/** Shown while a session has no saved profile or its navigator is loading. */
export function LaunchScreen({ error, onRetry }) {
  const signOut = useSignOut();

  if (error) {
    return (
      <Screen edges={['top', 'bottom']}>
        <ScreenScrollView>
          <ErrorState error={error} onRetry={onRetry} />
          <Button variant="ghost" label="Sign out" onPress={signOut} />
        </ScreenScrollView>
      </Screen>
    );
  }
  return (
    <Screen edges={[]} style={styles.centered}>
      <Logo size={96} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
});
