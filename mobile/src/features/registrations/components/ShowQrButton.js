import { useNavigation } from '@react-navigation/native';

import { Button } from '../../../components';

export function ShowQrButton({ registration, ...buttonProps }) {
  const navigation = useNavigation();
  return (
    <Button
      label="Show QR"
      onPress={() => navigation.navigate('QrCode', { registrationId: registration.id })}
      {...buttonProps}
    />
  );
}
