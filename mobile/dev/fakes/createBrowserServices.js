import { createLeafletMap } from './browser/createLeafletMap';
import { DateTimeDialog } from './browser/DateTimeDialog';
import { createLocalFile, createSamplePhoto, openFileDialog } from './browser/files';
import { createFakeServices } from './createFakeServices';

/**
 * The fakes for the preview: device state survives a reload, and pickers use the browser's
 * dialogs. Playwright sets `window.turnoutServiceOptions` (the options of `createFakeServices`)
 * before the page loads, and reaches the controls through `window.turnoutServices`. The extra
 * option `hasStreets: false` skips painting the map's tiles.
 */
export function createBrowserServices() {
  const { hasStreets = true, ...options } = window.turnoutServiceOptions ?? {};
  const services = createFakeServices({
    isOnline: window.navigator.onLine,
    backingStorage: window.localStorage,
    dialogs: { DateTimeDialog, createLocalFile, createSamplePhoto, openFileDialog },
    map: createLeafletMap({ hasStreets }),
    async openUrl(url) {
      // An automated browser only records the call, so that a test never leaves the preview.
      if (!window.navigator.webdriver) {
        window.open(url, '_blank', 'noopener');
      }
    },
    ...options,
  });
  window.addEventListener('online', () => services.controls.setOnline(true));
  window.addEventListener('offline', () => services.controls.setOnline(false));
  window.turnoutServices = services;
  return services;
}
