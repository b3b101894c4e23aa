import Supercluster from 'supercluster';

import { getBounds } from './camera';

// Mapbox handles about 100 marker views. The player, the selected pin and its name take three.
const MAX_MARKER_COUNT = 97;
// Markers this far outside the screen are mounted, so that a short pan reveals no empty map.
const BOUNDS_MARGIN = 160;
// Stores whose pins overlap at this zoom, about 20 m apart or less, stay in one cluster.
const MAX_CLUSTER_ZOOM = 17;

export function createClusterIndex(stores) {
  const index = new Supercluster({
    radius: 44,
    maxZoom: MAX_CLUSTER_ZOOM,
    map: store => ({ eventCount: store.eventCount }),
    reduce(total, { eventCount }) {
      total.eventCount += eventCount;
    },
  });
  return index.load(
    stores.map(store => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [store.lng, store.lat] },
      properties: store,
    })),
  );
}

/** `colocatedStores` lists the stores of a cluster that no zoom splits, and is otherwise `null`. */
function buildCluster(index, { id, geometry, properties }, camera) {
  const splitZoom = index.getClusterExpansionZoom(id);
  return {
    id,
    position: { lat: geometry.coordinates[1], lng: geometry.coordinates[0] },
    storeCount: properties.point_count,
    eventCount: properties.eventCount,
    expansionZoom: Math.max(splitZoom, camera.zoom + 0.5) + 0.5,
    colocatedStores:
      splitZoom > MAX_CLUSTER_ZOOM
        ? index.getLeaves(id, Infinity).map(leaf => leaf.properties)
        : null,
  };
}

/** Returns the `stores` and `clusters` in view, with larger clusters when there are too many. */
export function getVisibleMarkers(index, camera, size) {
  const bounds = getBounds(camera, size, BOUNDS_MARGIN);
  let zoom = Math.min(Math.floor(camera.zoom), MAX_CLUSTER_ZOOM);
  let features = index.getClusters(bounds, zoom);
  while (features.length > MAX_MARKER_COUNT && zoom > 0) {
    zoom -= 1;
    features = index.getClusters(bounds, zoom);
  }

  return {
    stores: features.map(feature => feature.properties).filter(({ cluster }) => !cluster),
    clusters: features
      .filter(feature => feature.properties.cluster)
      .map(feature => buildCluster(index, feature, camera)),
  };
}
