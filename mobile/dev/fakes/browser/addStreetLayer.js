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
const MIN_DETAIL_ZOOM = 11;

const hasClassIn = classes => (zoom, feature) => classes.includes(feature.props.class);

/** Draws Chicago's streets on `map` in the theme's colours, and returns a function that removes them. */
export function addStreetLayer(map, theme) {
  const colors = theme.color.map;
  const { fontFamily, fontSize } = theme.typography.caption;
  // Leaflet scales a tile to the map's zoom; this keeps lines and labels at their size on screen.
  const scaleSize = (size, tileZoom) => size * 2 ** (tileZoom - map.getZoom());
  const isDetailed = () => map.getZoom() >= MIN_DETAIL_ZOOM;

  const createRoadRule = (classes, color, width) => ({
    dataLayer: 'road',
    filter: hasClassIn(classes),
    symbolizer: new LineSymbolizer({
      color,
      width: tileZoom => scaleSize(width * 1.5 ** (map.getZoom() - DATA_ZOOM), tileZoom),
    }),
  });

  const streets = leafletLayer({
    url: '/map-tiles/{z}-{x}-{y}.mvt',
    bounds: DATA_BOUNDS,
    levelDiff: 0,
    maxDataZoom: DATA_ZOOM,
    minNativeZoom: DATA_ZOOM,
    pane: 'overlayPane',
    backgroundColor: colors.land,
    paintRules: [
      {
        dataLayer: 'landuse',
        filter: hasClassIn(PARK_CLASSES),
        symbolizer: new PolygonSymbolizer({ fill: colors.park }),
      },
      { dataLayer: 'water', symbolizer: new PolygonSymbolizer({ fill: colors.water }) },
      createRoadRule(STREET_CLASSES, colors.street, 1.2),
      createRoadRule(ROAD_CLASSES, colors.road, 2),
      createRoadRule(HIGHWAY_CLASSES, colors.road, 4),
    ],
    labelRules: [
      {
        dataLayer: 'place_label',
        filter: (zoom, feature) => isDetailed() && feature.props.localrank === 1,
        symbolizer: new CenteredTextSymbolizer({
          labelProps: ['name'],
          fill: colors.label,
          font: tileZoom => `${scaleSize(fontSize, tileZoom)}px ${fontFamily}`,
        }),
      },
    ],
  });
  const lake = L.polygon(LAKE_OUTLINE, {
    pane: 'tilePane',
    interactive: false,
    stroke: false,
    fillColor: colors.water,
    fillOpacity: 1,
  });
  const layers = L.layerGroup([lake, streets]).addTo(map);

  function redrawStreets() {
    streets.clearLayout();
    streets.rerenderTiles();
  }

  map.on('zoomend', redrawStreets);
  return () => {
    map.off('zoomend', redrawStreets);
    layers.remove();
  };
}
