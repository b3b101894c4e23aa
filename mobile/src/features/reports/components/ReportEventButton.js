import { useNavigation } from '@react-navigation/native';

import { IconButton } from '../../../components';

export function ReportEventButton({ event, variant }) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="flag-outline"
      label="Report this event"
      variant={variant}
      onPress={() =>
        navigation.navigate('Report', {
          targetType: 'event',
          eventId: event.id,
          subject: event.title,
        })
      }
    />
  );
}
