import { View } from 'react-native';

import { Card, MapArt, StatRow, StorePin, Text } from '../../../components';
import { useStyles } from '../../../theme';
import { formatNumber, selectPlural } from '../../../utils/numbers';

/** The top card of a store's page. `subtitle` follows the name and `children` the figures. */
export function StoreBanner({ store, subtitle, children }) {
  const styles = useStyles(createStyles);
  const { followerCount, upcomingEventCount } = store;
  return (
    <Card padded={false}>
      <MapArt style={styles.map}>
        <StorePin />
      </MapArt>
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
  map: { height: theme.size.coverBanner },
  content: { gap: theme.spacing[4], padding: theme.spacing[4] },
  titles: { alignItems: 'center', gap: theme.spacing[1] },
});
