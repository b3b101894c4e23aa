export const toCoordinates = ({ lat, lng }) => [lng, lat];

/** Also wraps the longitude, which passes ±180 when the map is panned around the globe. */
export const toPosition = ([lng, lat]) => ({ lat, lng: lng - 360 * Math.round(lng / 360) });
