import { Platform } from 'react-native';

import { useToast } from '../../components';
import { useServices } from '../../services/ServicesContext';

export function buildDirectionsUrl({ name, lat, lng }, platform) {
  if (platform === 'ios') {
    return `https://maps.apple.com/?daddr=${lat},${lng}`;
  }
  // Parentheses delimit the label of a geo URI, and encodeURIComponent leaves them unescaped.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  return `geo:0,0?q=${lat},${lng}(${label})`;
}

/** @returns {(destination: {name: string, lat: number, lng: number}) => Promise<void>} */
export function useOpenDirections() {
  const { links } = useServices();
  const showToast = useToast();
  return destination =>
    links
      .openUrl(buildDirectionsUrl(destination, Platform.OS))
      .catch(() => showToast('No maps app was found on this phone.', { tone: 'danger' }));
}

/** Returns the store of `event` with its position, which the API puts on the event. */
export function getEventVenue({ store, lat, lng }) {
  return { ...store, lat, lng };
}
