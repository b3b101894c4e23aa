import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';

import { useEventLinks } from './eventLinks';
import { useDismissOverlays } from '../components';
import { useCurrentUser } from '../features/accounts/queries';
import { getDestinationRoute } from '../features/notifications/getDestinationRoute';
import { useServices } from '../services/ServicesContext';

/** Opens the subject of a pressed notification or a link, also of one that launched the app. */
export function useExternalNavigation() {
  const navigation = useNavigation();
  const { push } = useServices();
  const eventLinks = useEventLinks();
  const dismissOverlays = useDismissOverlays();
  const { role } = useCurrentUser();

  useEffect(() => {
    function openDestination(subject) {
      const { name, params } = getDestinationRoute(subject, role) ?? { name: 'Notifications' };
      const currentRoute = navigation.getState().routes.at(-1);
      if (currentRoute.name !== name || !shallowEqual(currentRoute.params, params)) {
        dismissOverlays();
        navigation.push(name, params);
      }
    }
    const unsubscribeFromPresses = push.onPress(openDestination);
    const unsubscribeFromLinks = eventLinks.subscribe(openDestination);
    return () => {
      unsubscribeFromPresses();
      unsubscribeFromLinks();
    };
  }, [dismissOverlays, eventLinks, navigation, push, role]);
}
