import L from 'leaflet';
import {
  CenteredTextSymbolizer,
  leafletLayer,
  LineSymbolizer,
  PolygonSymbolizer,
} from 'protomaps-leaflet';

// The sample tiles exist at one zoom level, inside these bounds.
const DATA_ZOOM = 13;
const DATA_BOUNDS = [
  [41.772, -87.802],
  [41.967, -87.584],
];
// A rough outline that continues Lake Michigan beyond the tiles.
const LAKE_OUTLINE = [
  [43, -87.87],
  [42.3, -87.83],
  [42.07, -87.68],
  [41.967, -87.64],
  [41.8, -87.583],
  [41.71, -87.52],
  [41.62, -87.25],
  [41.8, -86.75],
  [42.4, -86.28],
  [43, -86.22],
];
const PARK_CLASSES = ['park', 'cemetery', 'grass', 'wood'];
const STREET_CLASSES = ['street', 'street_limited'];
const ROAD_CLASSES = ['primary', 'secondary', 'tertiary'];
const HIGHWAY_CLASSES = ['motorway', 'trunk'];
// Further out, Leaflet would iterate over millions of tile positions at `DATA_ZOOM`.
const MIN_STREET_ZOOM = 10;
const MIN_LABEL_ZOOM = 11;

const hasClassIn = classes => (zoom, feature) => classes.includes(feature.props.class);

function createTileLayer(rules) {
  const layer = leafletLayer({
    url: '/map-tiles/{z}-{x}-{y}.mvt',
    bounds: DATA_BOUNDS,
    levelDiff: 0,
    maxDataZoom: DATA_ZOOM,
    minNativeZoom: DATA_ZOOM,
    minZoom: MIN_STREET_ZOOM,
    pane: 'overlayPane',
    ...rules,
  });
  // This makes Chromium paint on the CPU, which is much faster than its emulated GPU in tests.
  return layer.on('tileloadstart', ({ tile }) =>
    tile.getContext('2d', { willReadFrequently: true }),
  );
}

function createRoadRule(classes, color, width) {
  return {
    dataLayer: 'road',
    filter: hasClassIn(classes),
    symbolizer: new LineSymbolizer({ color, width: zoom => width * 1.5 ** (zoom - DATA_ZOOM) }),
  };
}

/** Draws Chicago on `map` in the theme's colours, and returns a function that removes it. */
export function addStreetLayer(map, theme) {
  const colors = theme.color.map;
  const { fontFamily, fontSize } = theme.typography.caption;

  const lake = L.polygon(LAKE_OUTLINE, {
    pane: 'tilePane',
    interactive: false,
    stroke: false,
    fillColor: colors.water,
    fillOpacity: 1,
  });
  const streets = createTileLayer({
    backgroundColor: colors.land,
    paintRules: [
      {
        dataLayer: 'landuse',
        filter: hasClassIn(PARK_CLASSES),
        symbolizer: new PolygonSymbolizer({ fill: colors.park }),
      },
      { dataLayer: 'water', symbolizer: new PolygonSymbolizer({ fill: colors.water }) },
      createRoadRule(STREET_CLASSES, colors.street, 1.4),
      createRoadRule(ROAD_CLASSES, colors.road, 2.2),
      createRoadRule(HIGHWAY_CLASSES, colors.road, 4),
    ],
  });
  const labels = createTileLayer({
    minZoom: MIN_LABEL_ZOOM,
    labelRules: [
      {
        dataLayer: 'place_label',
        filter: (zoom, feature) => feature.props.localrank === 1,
        symbolizer: new CenteredTextSymbolizer({
          labelProps: ['name'],
          fill: colors.label,
          // Leaflet scales each tile to the map's zoom; this keeps a label's size on screen.
          font: tileZoom => `${fontSize * 2 ** (tileZoom - map.getZoom())}px ${fontFamily}`,
        }),
      },
    ],
  });
  const layers = L.layerGroup([lake, streets, labels]).addTo(map);

  function redrawLabels() {
    labels.clearLayout();
    labels.rerenderTiles();
  }

  map.on('zoomend', redrawLabels);
  return () => {
    map.off('zoomend', redrawLabels);
    layers.remove();
  };
}
