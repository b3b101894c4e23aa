import { View } from 'react-native';

import { Card, StatRow, StorePin, Text } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { useStyles } from '../../../theme';
import { formatNumber, selectPlural } from '../../../utils/numbers';

const MAP_ZOOM = 13;

/** The top card of a store's page. `subtitle` follows the name and `children` the figures. */
export function StoreBanner({ store, subtitle, children }) {
  const styles = useStyles(createStyles);
  const { MapView, Marker } = useServices().map;
  const { lat, lng, followerCount, upcomingEventCount } = store;
  return (
    <Card padded={false}>
      <View style={styles.mapFrame}>
        <MapView
          key={`${lat},${lng}`}
          isInteractive={false}
          initialCamera={{ center: { lat, lng }, zoom: MAP_ZOOM }}
          style={styles.map}
        >
          <Marker position={{ lat, lng }} anchor="bottom">
            <StorePin size={48} />
          </Marker>
        </MapView>
      </View>
      <View style={styles.content}>
        <View style={styles.titles}>
          <Text role="heading" variant="headingMedium" align="center">
            {store.name}
          </Text>
          {subtitle}
        </View>
        <StatRow
          stats={[
            {
              value: formatNumber(upcomingEventCount),
              label: selectPlural(upcomingEventCount, 'Upcoming event'),
            },
            { value: formatNumber(followerCount), label: selectPlural(followerCount, 'Follower') },
          ]}
        />
        {children}
      </View>
    </Card>
  );
}

const createStyles = theme => ({
  mapFrame: { height: theme.size.coverBanner, backgroundColor: theme.color.map.land },
  map: { flex: 1 },
  content: { gap: theme.spacing[4], padding: theme.spacing[4] },
  titles: { alignItems: 'center', gap: theme.spacing[1] },
});
