import { useNavigation } from '@react-navigation/native';

import { Banner } from '../../../components';
import { useCurrentUser } from '../../accounts/queries';
import { useIsServerReachable } from '../../connectivity/reachability';

/** Renders nothing once the user's address is confirmed, or while offline. */
export function ConfirmEmailBanner({ style }) {
  const navigation = useNavigation();
  const { emailConfirmed } = useCurrentUser();
  const isServerReachable = useIsServerReachable();

  if (emailConfirmed || !isServerReachable) {
    return null;
  }
  return (
    <Banner
      tone="brand"
      icon="email-alert-outline"
      message="Confirm your email to get updates in your inbox."
      actionLabel="Confirm"
      onAction={() => navigation.navigate('ConfirmEmail')}
      style={style}
    />
  );
}
