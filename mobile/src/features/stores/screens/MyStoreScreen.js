import {
  Header,
  IconButton,
  ListGroup,
  ListRow,
  QueryView,
  Screen,
  ScreenScrollView,
} from '../../../components';
import { ConnectionBanner } from '../../connectivity/components/ConnectionBanner';
import { StoreBanner } from '../components/StoreBanner';
import { StoreSkeleton } from '../components/StoreSkeleton';
import { StoreStatusLabel } from '../components/StoreStatusLabel';
import { useOwnStoreQuery } from '../organizerQueries';
import { formatTimeZone } from '../regions';
import { useOwnStoreRefresh } from '../useOwnStoreRefresh';

export function MyStoreScreen({ navigation }) {
  const storeQuery = useOwnStoreQuery();
  const refreshStore = useOwnStoreRefresh();
  return (
    <Screen>
      <Header
        large
        title="Store"
        trailing={
          <IconButton
            icon="cog-outline"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        }
      />
      <QueryView query={storeQuery} skeleton={<StoreSkeleton />}>
        {store => (
          <ScreenScrollView onRefresh={refreshStore}>
            <ConnectionBanner />
            <StoreBanner store={store} subtitle={<StoreStatusLabel store={store} />} />
            <ListGroup>
              <ListRow
                icon="pencil-outline"
                title="Edit store details"
                onPress={() => navigation.navigate('EditStore')}
              />
              <ListRow
                icon="account-group-outline"
                title="Staff"
                onPress={() => navigation.navigate('Staff')}
              />
            </ListGroup>
            <ListGroup title="Details">
              <ListRow icon="map-marker-outline" title={store.address} />
              <ListRow icon="clock-outline" title={store.hours} />
              <ListRow icon="earth" title="Time zone" value={formatTimeZone(store.timeZone)} />
              <ListRow icon="cash" title="Currency" value={store.currency} />
            </ListGroup>
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}
