import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { SectionHeader, useConfirm } from '../../../components';
import { useStyles } from '../../../theme';
import { FormScreen } from '../../auth/components/FormScreen';
import { useMutationForm } from '../../auth/useMutationForm';
import { useSignOut } from '../../auth/useSignOut';
import { GameChips } from '../../games/components/GameChips';
import { locationRequested, selectHasRequestedLocation } from '../../search/searchSlice';
import { DisplayNameField } from '../components/DisplayNameField';
import { LocationPermissionCard } from '../components/LocationPermissionCard';
import { useUpdateProfileMutation } from '../queries';
import { displayNameSchema } from '../schemas';
import { usePermissionSetting } from '../usePermissionSetting';

/** `AppNavigator` replaces this screen with the map once the player has a display name. */
export function OnboardingScreen() {
  const styles = useStyles(createStyles);
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const signOut = useSignOut();
  const location = usePermissionSetting('location');
  const hasRequestedLocation = useSelector(selectHasRequestedLocation);
  const mutation = useUpdateProfileMutation();
  const { control, submitForm } = useMutationForm({
    schema: displayNameSchema,
    defaultValues: { displayName: '', favouriteGames: [] },
    mutation,
    beforeSubmit: requestLocationOnce,
  });
  const { field: gamesField } = useController({ control, name: 'favouriteGames' });

  function requestLocation() {
    dispatch(locationRequested());
    return location.changePermission();
  }

  // The location card is out of view on a small screen and behind the keyboard.
  async function requestLocationOnce() {
    if (location.status === 'denied' && !hasRequestedLocation) {
      await requestLocation();
    }
  }

  async function leaveOnboarding() {
    const isConfirmed = await confirm({
      title: 'Finish later?',
      message: 'Your account is ready. Sign in again any time to choose your name.',
      icon: 'logout',
      confirmLabel: 'Sign out',
      cancelLabel: 'Keep going',
    });
    if (isConfirmed) {
      await signOut();
    }
  }

  return (
    <FormScreen
      title="Make it yours"
      subtitle="Your name appears in standings."
      stepLabel="Step 3 of 3"
      submitLabel="Find events"
      mutation={mutation}
      onSubmit={submitForm}
      onBack={leaveOnboarding}
    >
      <DisplayNameField control={control} />
      <View style={styles.games}>
        <SectionHeader title="Favourite games" detail="Optional" />
        <GameChips selectedIds={gamesField.value} onChange={gamesField.onChange} />
      </View>
      <LocationPermissionCard status={location.status} onChange={requestLocation} />
    </FormScreen>
  );
}

const createStyles = theme => ({
  games: { gap: theme.spacing[3], marginVertical: theme.spacing[2] },
});
