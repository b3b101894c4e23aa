import { backgroundFetch } from './backgroundFetch';
import { createBrightnessService } from './brightness';
import { connectivity } from './connectivity';
import { createCrashReportService } from './crashReports';
import { device } from './device';
import { haptics } from './haptics';
import { keychain } from './keychain';
import { links } from './links';
import { location } from './location';
import { createMapService } from './map/createMapService';
import { permissions } from './permissions';
import { DateTimePicker } from './pickers/DateTimePicker';
import { cropImage, pickDocument, pickImage } from './pickers/filePickers';
import { createPushService } from './push';
import { storage } from './storage';

// Evaluating the camera libraries starts their native modules, so it waits for the first use.
const camera = {
  get CodeScanner() {
    return require('./camera/CodeScanner').CodeScanner;
  },
  get PhotoCamera() {
    return require('./camera/PhotoCamera').PhotoCamera;
  },
};

/** @returns {import('../ServicesContext').Services} */
export function createNativeServices({ mapboxAccessToken, sentryDsn }) {
  return {
    // First, so that it reports a failure of the others.
    crashReports: createCrashReportService(sentryDsn),
    backgroundFetch,
    brightness: createBrightnessService(),
    camera,
    connectivity,
    device,
    haptics,
    keychain,
    links,
    location,
    map: createMapService(mapboxAccessToken),
    permissions,
    pickers: { DateTimePicker, cropImage, pickDocument, pickImage },
    push: createPushService(storage),
    storage,
  };
}
