import {
  EmptyState,
  Header,
  IconTile,
  ListRow,
  PagedList,
  QueryView,
  Screen,
  SkeletonList,
} from '../../../components';
import { useStyles } from '../../../theme';
import { formatCount } from '../../../utils/numbers';
import { ConnectionBanner } from '../../connectivity/components/ConnectionBanner';
import { useFollowedStoresQuery } from '../queries';

export function FollowedStoresScreen({ navigation }) {
  const styles = useStyles(createStyles);
  const storesQuery = useFollowedStoresQuery();
  return (
    <Screen edges={['top', 'bottom']}>
      <Header title="Followed stores" />
      <QueryView query={storesQuery} skeleton={<SkeletonList style={styles.inset} />}>
        {() => (
          <PagedList
            query={storesQuery}
            header={<ConnectionBanner style={styles.inset} />}
            renderItem={({ item: store }) => (
              <ListRow
                leading={<IconTile icon="storefront-outline" tone="brand" size={52} />}
                title={store.name}
                subtitle={`${store.address}\n${formatCount(store.upcomingEventCount, 'upcoming event')}`}
                onPress={() => navigation.navigate('StoreDetail', { storeId: store.id })}
                style={styles.inset}
              />
            )}
            empty={
              <EmptyState
                icon="storefront-outline"
                title="You don’t follow any stores yet"
                message="Open a store from one of its events and tap Follow to hear about new ones first."
                actionLabel="Find events"
                onAction={() => navigation.popTo('PlayerTabs', { screen: 'Map' })}
                style={styles.empty}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

const createStyles = theme => ({
  empty: { paddingTop: '35%' },
  inset: { marginHorizontal: theme.size.screenPadding },
});
