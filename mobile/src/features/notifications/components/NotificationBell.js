import { useNavigation } from '@react-navigation/native';

import { IconButton } from '../../../components';
import { useUnreadCount } from '../queries';

/** Opens the notification list. Takes the props of `IconButton`, such as `variant`. */
export function NotificationBell(props) {
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();

  return (
    <IconButton
      icon="bell-outline"
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      hasDot={unreadCount > 0}
      onPress={() => navigation.navigate('Notifications')}
      {...props}
    />
  );
}
