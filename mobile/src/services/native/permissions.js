import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';

import { serializeCalls } from '../../utils/serializeCalls';

const { ANDROID, IOS } = PERMISSIONS;

const SYSTEM_PERMISSIONS = Platform.select({
  android: {
    camera: [ANDROID.CAMERA],
    location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
  },
  ios: { camera: [IOS.CAMERA], location: [IOS.LOCATION_WHEN_IN_USE] },
});

/** One granted result is enough: Android's approximate location grants only the coarse one. */
function toStatus(results) {
  if (results.includes(RESULTS.GRANTED) || results.includes(RESULTS.LIMITED)) {
    return 'granted';
  }
  return results.includes(RESULTS.DENIED) ? 'denied' : 'blocked';
}

// Android reports `blocked` only in answer to a request; a later check says `denied`.
const blockedNames = new Set();

function recordStatus(name, status) {
  if (status === 'blocked' && Platform.OS === 'android') {
    blockedNames.add(name);
  } else {
    blockedNames.delete(name);
  }
  return status;
}

/** @type {import('../ServicesContext').PermissionService} */
export const permissions = {
  async checkPermission(name) {
    const status =
      name === 'notifications'
        ? toStatus([(await checkNotifications()).status])
        : toStatus(Object.values(await checkMultiple(SYSTEM_PERMISSIONS[name])));
    return recordStatus(name, status === 'denied' && blockedNames.has(name) ? 'blocked' : status);
  },
  // Android cancels a request while another prompt is open, and the library reports it as blocked.
  requestPermission: serializeCalls(async name => {
    const status =
      name === 'notifications'
        ? toStatus([(await requestNotifications(['alert', 'sound'])).status])
        : toStatus(Object.values(await requestMultiple(SYSTEM_PERMISSIONS[name])));
    return recordStatus(name, status);
  }),
  openSettings: () => openSettings('application'),
};
