import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { StorePinButton } from './StorePinButton';
import { Text, Touchable } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { useStyles } from '../../../theme';
import { formatCount } from '../../../utils/numbers';
import { createClusterIndex, getVisibleMarkers } from '../map/clusters';

const HALO_SIZE = 52;
const PLAYER_DOT_SIZE = 20;
const STORE_NAME_MAX_WIDTH = 220;

function ClusterButton({ cluster, onPress }) {
  const styles = useStyles(createStyles);
  const { eventCount, storeCount, colocatedStores } = cluster;
  const summary = `${formatCount(eventCount, 'event')} at ${storeCount} stores`;
  return (
    <Touchable
      aria-label={colocatedStores ? summary : `Zoom in on ${summary}`}
      onPress={() => onPress(cluster)}
      style={styles.cluster}
    >
      <View style={[styles.halo, styles.clusterHalo]} />
      <View style={styles.clusterBody}>
        <Text variant="bodyStrong" maxFontSizeMultiplier={1.3} style={styles.clusterCount}>
          {eventCount}
        </Text>
      </View>
    </Touchable>
  );
}

function PlayerDot() {
  const styles = useStyles(createStyles);
  return (
    <View accessible role="img" aria-label="Your position" style={styles.player}>
      <View style={[styles.halo, styles.playerHalo]} />
      <View style={styles.playerDot} />
    </View>
  );
}

/** `radiusCircle` is `{ center, radiusKm }` or `null`. Other props go to the map service's view. */
export function EventMap({
  camera,
  size,
  stores,
  selectedStore,
  playerPosition,
  radiusCircle,
  onStorePress,
  onClusterPress,
  ...mapProps
}) {
  const { MapView, Marker, RadiusCircle } = useServices().map;
  const styles = useStyles(createStyles);
  const index = useMemo(() => createClusterIndex(stores), [stores]);
  const markers = useMemo(() => getVisibleMarkers(index, camera, size), [camera, index, size]);

  // The selected store keeps its own pin, even inside a cluster.
  const isSelected = store => store.storeId === selectedStore?.storeId;
  const isSelectionHidden = selectedStore && !markers.stores.some(isSelected);
  const pinnedStores = isSelectionHidden ? [...markers.stores, selectedStore] : markers.stores;
  // That pin replaces the marker of the stores that share its position.
  const clusters = markers.clusters.filter(cluster => !cluster.colocatedStores?.some(isSelected));

  return (
    <MapView initialCamera={camera} style={StyleSheet.absoluteFill} {...mapProps}>
      {radiusCircle && <RadiusCircle {...radiusCircle} />}
      {playerPosition && (
        <Marker position={playerPosition}>
          <PlayerDot />
        </Marker>
      )}
      {clusters.map(cluster => (
        <Marker key={cluster.id} position={cluster.position}>
          <ClusterButton cluster={cluster} onPress={onClusterPress} />
        </Marker>
      ))}
      {pinnedStores.map(store => (
        <Marker key={store.storeId} position={store} anchor="bottom" isSelected={isSelected(store)}>
          <StorePinButton store={store} isSelected={isSelected(store)} onPress={onStorePress} />
        </Marker>
      ))}
      {selectedStore && (
        <Marker position={selectedStore} anchor="top" isSelected>
          <Text aria-hidden variant="label" numberOfLines={1} style={styles.storeName}>
            {selectedStore.name}
          </Text>
        </Marker>
      )}
    </MapView>
  );
}

const createStyles = ({ color, radius, size, spacing }) => ({
  halo: { position: 'absolute', inset: 0, borderRadius: radius.pill, opacity: 0.22 },
  cluster: { padding: spacing[1] },
  clusterHalo: { backgroundColor: color.fg.default },
  clusterBody: {
    minWidth: size.touchTarget - spacing[2],
    height: size.touchTarget - spacing[2],
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing[1.5],
    borderRadius: radius.pill,
    backgroundColor: color.fg.default,
  },
  clusterCount: { color: color.fg.inverse },
  player: {
    width: HALO_SIZE,
    height: HALO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  playerHalo: { backgroundColor: color.map.userLocation },
  playerDot: {
    width: PLAYER_DOT_SIZE,
    height: PLAYER_DOT_SIZE,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: color.fixed.white,
    backgroundColor: color.map.userLocation,
  },
  storeName: {
    maxWidth: STORE_NAME_MAX_WIDTH,
    marginTop: spacing[1],
    paddingHorizontal: spacing[2],
    paddingVertical: spacing[0.5],
    borderRadius: radius.tag,
    backgroundColor: color.bg.floating,
    overflow: 'hidden',
  },
});
