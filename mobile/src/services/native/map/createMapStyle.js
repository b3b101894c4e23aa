const SOURCE = 'streets';
const FONT = ['DIN Pro Medium', 'Arial Unicode MS Regular'];

const matchClasses = classes => ['match', ['get', 'class'], classes, true, false];

function createLayer(id, type, sourceLayer, properties) {
  return { id, type, source: SOURCE, 'source-layer': sourceLayer, ...properties };
}

/** `width` is the line's width in points at zoom 12. */
function createRoadLayer(id, classes, color, width) {
  return createLayer(id, 'line', 'road', {
    filter: matchClasses(classes),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': [
        'interpolate',
        ['exponential', 1.5],
        ['zoom'],
        ...[5, width / 6, 12, width, 18, width * 10],
      ],
    },
  });
}

/**
 * A Mapbox style in the theme's colours. It is inline because a hosted style cannot load
 * offline, and a map without a style draws nothing.
 */
export function createMapStyle(theme) {
  const colors = theme.color.map;
  const labelLayout = {
    'text-field': ['get', 'name'],
    'text-font': FONT,
    'text-size': theme.typography.caption.fontSize,
  };
  const labelPaint = {
    'text-color': colors.label,
    'text-halo-color': colors.land,
    'text-halo-width': 1,
  };

  return {
    version: 8,
    glyphs: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf',
    sources: { [SOURCE]: { type: 'vector', url: 'mapbox://mapbox.mapbox-streets-v8' } },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': colors.land } },
      createLayer('parks', 'fill', 'landuse', {
        filter: matchClasses(['park', 'cemetery', 'grass', 'wood']),
        paint: { 'fill-color': colors.park },
      }),
      createLayer('water', 'fill', 'water', { paint: { 'fill-color': colors.water } }),
      createRoadLayer('streets', ['street', 'street_limited', 'pedestrian'], colors.street, 1.2),
      createRoadLayer('roads', ['primary', 'secondary', 'tertiary'], colors.road, 2),
      createRoadLayer('highways', ['motorway', 'trunk'], colors.road, 4),
      createLayer('road-labels', 'symbol', 'road', {
        minzoom: 14,
        layout: { ...labelLayout, 'symbol-placement': 'line' },
        paint: labelPaint,
      }),
      createLayer('place-labels', 'symbol', 'place_label', {
        filter: ['<=', ['get', 'filterrank'], 3],
        layout: { ...labelLayout, 'symbol-sort-key': ['get', 'symbolrank'], 'text-padding': 12 },
        paint: labelPaint,
      }),
    ],
  };
}
