import Geolocation from '@react-native-community/geolocation';

import { MINUTE_MS, SECOND_MS } from '../../utils/durations';

// Low accuracy is enough to sort stores, works indoors and needs only the approximate permission.
const POSITION_OPTIONS = {
  enableHighAccuracy: false,
  timeout: 8 * SECOND_MS,
  maximumAge: 2 * MINUTE_MS,
};

Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  enableBackgroundLocationUpdates: false,
});

/** @type {import('../ServicesContext').LocationService} */
export const location = {
  getCurrentPosition: () =>
    new Promise((resolve, reject) => {
      Geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        ({ code, message }) =>
          reject(new Error(`Geolocation failed with code=${code}: ${message}`)),
        POSITION_OPTIONS,
      );
    }),
};
