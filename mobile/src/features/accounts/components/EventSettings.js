import { useNavigation } from '@react-navigation/native';

import { ListGroup, ListRow } from '../../../components';
import { useCurrentUser } from '../queries';
import { usePermissionSetting } from '../usePermissionSetting';

const LOCATION_LABELS = { granted: 'Allowed', denied: 'Off', blocked: 'Off' };

export function EventSettings() {
  const navigation = useNavigation();
  const { favouriteGames } = useCurrentUser();
  const location = usePermissionSetting('location');

  return (
    <ListGroup title="Events">
      <ListRow
        icon="heart-outline"
        title="Favourite games"
        value={favouriteGames.length || 'None'}
        onPress={() => navigation.navigate('FavouriteGames')}
      />
      <ListRow
        icon="storefront-outline"
        title="Followed stores"
        onPress={() => navigation.navigate('FollowedStores')}
      />
      <ListRow
        icon="map-marker-outline"
        title="Location"
        value={LOCATION_LABELS[location.status]}
        onPress={location.changePermission}
      />
      <ListRow
        icon="calendar-sync-outline"
        title="Calendar subscription"
        onPress={() => navigation.navigate('Calendar')}
      />
    </ListGroup>
  );
}
