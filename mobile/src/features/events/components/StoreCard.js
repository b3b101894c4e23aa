import { View } from 'react-native';

import { Card, Icon, MapArt, StorePin, Text, Touchable } from '../../../components';
import { useHasRowArtwork, useStyles } from '../../../theme';
import { formatDistance, getDistanceKm } from '../../../utils/distance';
import { joinDetails } from '../../../utils/text';
import { useSearchPosition } from '../../search/useSearchPosition';
import { useOpenDirections } from '../directions';

/** @param {{store: {name: string, address: string, lat: number, lng: number}}} props */
export function StoreCard({ store, onPress }) {
  const styles = useStyles(createStyles);
  const { position } = useSearchPosition();
  const openDirections = useOpenDirections();
  const hasArtwork = useHasRowArtwork();
  const distance = position && formatDistance(getDistanceKm(position, store));
  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityHint="Opens the store’s page"
        onPress={onPress}
        style={styles.summary}
      >
        {hasArtwork && (
          <MapArt style={styles.map}>
            <StorePin size={30} />
          </MapArt>
        )}
        <View style={styles.texts}>
          <Text variant="bodyStrong">{store.name}</Text>
          <Text variant="bodySmall" tone="muted">
            {joinDetails(distance, store.address)}
          </Text>
        </View>
      </Touchable>
      <Touchable role="link" onPress={() => openDirections(store)} style={styles.directions}>
        <Icon name="directions" size={26} tone="brand" />
        <Text variant="captionStrong" tone="brand" maxFontSizeMultiplier={1.2}>
          Directions
        </Text>
      </Touchable>
    </Card>
  );
}

const createStyles = theme => ({
  card: { flexDirection: 'row', gap: theme.spacing[2], padding: theme.spacing[3] },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: theme.spacing[3] },
  map: {
    width: theme.size.listRow,
    height: theme.size.listRow,
    borderRadius: theme.radius.thumbnail,
  },
  texts: { flex: 1 },
  directions: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing[0.5],
    paddingHorizontal: theme.spacing[1],
  },
});
