import { useNavigation } from '@react-navigation/native';

import { ListGroup, ListRow } from '../../../components';
import { useToastCallbacks } from '../../auth/useToastCallbacks';
import { useIsServerReachable } from '../../connectivity/reachability';
import { useCurrentUser } from '../queries';
import { useDataExportMutation } from '../settingsQueries';

function DataExportRow({ user }) {
  const navigation = useNavigation();
  const isServerReachable = useIsServerReachable();
  const toastCallbacks = useToastCallbacks(`Your data is on its way to ${user.email}.`);
  const mutation = useDataExportMutation();

  const action = user.emailConfirmed
    ? { hasChevron: false, onPress: () => mutation.mutate(undefined, toastCallbacks) }
    : { subtitle: 'Confirm your email first', onPress: () => navigation.navigate('ConfirmEmail') };

  return (
    <ListRow
      icon="email-fast-outline"
      title="Email me my data"
      disabled={!isServerReachable || mutation.isPending}
      {...action}
    />
  );
}

export function AccountSettings() {
  const navigation = useNavigation();
  const user = useCurrentUser();

  return (
    <ListGroup title="Account">
      <ListRow
        icon="account-outline"
        title="Display name"
        value={user.displayName ?? 'Not set'}
        onPress={() => navigation.navigate('EditDisplayName')}
      />
      <ListRow
        icon="lock-outline"
        title="Change password"
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <DataExportRow user={user} />
    </ListGroup>
  );
}
