import { useNavigation } from '@react-navigation/native';

import { Banner } from '../../../components';
import { useCurrentUser } from '../../accounts/queries';

/** Renders nothing once the user's address is confirmed. */
export function ConfirmEmailBanner({ style }) {
  const navigation = useNavigation();
  const { emailConfirmed } = useCurrentUser();

  if (emailConfirmed) {
    return null;
  }
  return (
    <Banner
      tone="brand"
      icon="email-alert-outline"
      message="Confirm your email so that updates reach your inbox."
      actionLabel="Confirm"
      onAction={() => navigation.navigate('ConfirmEmail')}
      style={style}
    />
  );
}
