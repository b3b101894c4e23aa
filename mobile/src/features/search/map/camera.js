import { EARTH_RADIUS_KM, toRadians } from '../../../utils/distance';

// Web Mercator geometry. A point's `x` and `y` are fractions of the world's width. A viewport is
// `{ width, height, topInset, bottomInset }`; the insets are the heights that controls cover,
// and the focus is the middle of what they leave visible.

const TILE_SIZE = 512;
const MAX_LATITUDE = 85;
const MAX_FIT_ZOOM = 14;
const MIN_FIT_SIZE = 60;

const getWorldSize = zoom => TILE_SIZE * 2 ** zoom;
const getFocusOffset = ({ topInset, bottomInset }) => (topInset - bottomInset) / 2;

function toPoint({ lat, lng }) {
  const latitude = toRadians(Math.max(-MAX_LATITUDE, Math.min(lat, MAX_LATITUDE)));
  return { x: lng / 360, y: -Math.asinh(Math.tan(latitude)) / (2 * Math.PI) };
}

function toPosition({ x, y }) {
  return {
    lat: (Math.atan(Math.sinh(-2 * Math.PI * y)) * 180) / Math.PI,
    lng: (x - Math.round(x)) * 360,
  };
}

/** The vector from `origin` to `position`, across the antimeridian when that is shorter. */
function getVector(origin, position) {
  const [start, end] = [toPoint(origin), toPoint(position)];
  const x = end.x - start.x;
  return { x: x - Math.round(x), y: end.y - start.y };
}

function translatePosition(position, vector, scale = 1) {
  const { x, y } = toPoint(position);
  return toPosition({ x: x + vector.x / scale, y: y + vector.y / scale });
}

export function getFocus({ center, zoom }, viewport) {
  return translatePosition(center, { x: 0, y: getFocusOffset(viewport) }, getWorldSize(zoom));
}

/** Returns the camera that has `position` at its focus. */
export function focusPosition(position, zoom, viewport) {
  const offset = { x: 0, y: -getFocusOffset(viewport) };
  return { center: translatePosition(position, offset, getWorldSize(zoom)), zoom };
}

/** Returns the closest camera that shows all `positions`, `padding` points inside the edges. */
export function fitPositions(positions, viewport, padding) {
  const vectors = positions.map(position => getVector(positions[0], position));
  const [horizontal, vertical] = ['x', 'y'].map(axis => {
    const values = vectors.map(vector => vector[axis]);
    const [min, max] = [Math.min(...values), Math.max(...values)];
    return { middle: (min + max) / 2, span: max - min };
  });
  const getZoom = (size, span) =>
    Math.log2(Math.max(size - 2 * padding, MIN_FIT_SIZE) / (span * TILE_SIZE));
  const zoom = Math.min(
    getZoom(viewport.width, horizontal.span),
    getZoom(viewport.height - viewport.topInset - viewport.bottomInset, vertical.span),
    MAX_FIT_ZOOM,
  );
  const middle = translatePosition(positions[0], { x: horizontal.middle, y: vertical.middle });
  return focusPosition(middle, zoom, viewport);
}

/** Returns two opposite corners of the square around a circle. */
export function getCircleCorners(center, radiusKm) {
  const radius = radiusKm / (2 * Math.PI * EARTH_RADIUS_KM * Math.cos(toRadians(center.lat)));
  return [-radius, radius].map(offset => translatePosition(center, { x: offset, y: offset }));
}

/** Returns `[west, south, east, north]` of the map plus `margin` points on each side. */
export function getBounds({ center, zoom }, { width, height }, margin) {
  const worldSize = getWorldSize(zoom);
  const x = width / 2 + margin;
  const y = height / 2 + margin;
  const southWest = translatePosition(center, { x: -x, y }, worldSize);
  const northEast = translatePosition(center, { x, y: -y }, worldSize);
  return 2 * x >= worldSize
    ? [-180, southWest.lat, 180, northEast.lat]
    : [southWest.lng, southWest.lat, northEast.lng, northEast.lat];
}

/** The distance between two positions on screen, in points. */
export function getScreenDistance(origin, position, zoom) {
  const { x, y } = getVector(origin, position);
  return Math.hypot(x, y) * getWorldSize(zoom);
}
