import { createFakeCamera } from './createFakeCamera';
import { createFakeMap } from './createFakeMap';
import { createFakePermissions } from './createFakePermissions';
import { createFakePickers, HEADLESS_DIALOGS } from './createFakePickers';
import { createFakePushService } from './createFakePushService';
import { createMemoryStorage, createPersistedValue } from './deviceState';
import { createEmitter } from '../../src/services/createEmitter';

/** Wicker Park in Chicago, where the preview's map has streets. */
export const DEFAULT_POSITION = { lat: 41.9088, lng: -87.6776 };

const DEFAULT_DEVICE = {
  uses24HourClock: true,
  currency: 'USD',
};

/** Wraps each function of `services`, except components, so that it appends to `calls`. */
function recordCalls(services, calls) {
  for (const [serviceName, service] of Object.entries(services)) {
    const methods = Object.entries(service).filter(([name]) => /^[a-z]/.test(name));
    for (const [methodName, method] of methods) {
      service[methodName] = (...args) => {
        calls.push({ name: `${serviceName}.${methodName}`, args });
        return method(...args);
      };
    }
  }
  return services;
}

/**
 * Creates every service of `ServicesContext.js`, plus `controls`, which act as the device and
 * its user.
 *
 * @param {object} [options]
 * @param {object} [options.permissions] Initial status by permission name; `granted` by default.
 * @param {object} [options.permissionResponses] Status after a prompt; `granted` by default.
 * @param {object | null} [options.position] `null` makes the location lookup fail.
 * @param {boolean} [options.isOnline]
 * @param {object} [options.device] Overrides of `DEFAULT_DEVICE`.
 * @param {object} [options.backingStorage] Share one between two calls to simulate a restart.
 */
export function createFakeServices({
  permissions: initialStatuses = {},
  permissionResponses: responses = {},
  position = DEFAULT_POSITION,
  isOnline = true,
  device: deviceOverrides,
  backingStorage = createMemoryStorage(),
  dialogs = HEADLESS_DIALOGS,
  map = createFakeMap(),
  openUrl = async () => {},
} = {}) {
  const state = { position, isOnline, isBrightnessMaximized: false, backgroundTask: null };
  const device = { ...DEFAULT_DEVICE, ...deviceOverrides };
  const calls = [];
  const getKeychainEntry = (name = 'session') =>
    createPersistedValue(
      backingStorage,
      name === 'session' ? 'keychain' : `keychain:${name}`,
      null,
    );
  const connectivityChanges = createEmitter();
  const permissions = createFakePermissions({ backingStorage, initialStatuses, responses });
  const push = createFakePushService({
    backingStorage,
    isPermitted: () => permissions.controls.getPermission('notifications') === 'granted',
  });
  const pickers = createFakePickers(dialogs);
  const camera = createFakeCamera({ takePhoto: pickers.takePhoto });

  async function getCurrentPosition() {
    const status = permissions.controls.getPermission('location');
    if (status !== 'granted' || state.position === null) {
      throw new Error(`No position is available; location permission=${status}`);
    }
    return state.position;
  }

  const recordedServices = {
    backgroundFetch: {
      registerTask(task) {
        state.backgroundTask = task;
      },
    },
    brightness: {
      async maximizeBrightness() {
        state.isBrightnessMaximized = true;
      },
      async restoreBrightness() {
        state.isBrightnessMaximized = false;
      },
    },
    camera: camera.service,
    connectivity: {
      subscribe(listener) {
        listener(state.isOnline);
        return connectivityChanges.subscribe(listener);
      },
    },
    crashReports: { captureError() {}, recordFailedRequest() {} },
    device: {
      uses24HourClock: () => device.uses24HourClock,
      getCurrency: () => device.currency,
      getAppVersion: () => '1.0.0',
      setAppearance() {},
    },
    haptics: { triggerFeedback() {} },
    keychain: {
      getToken: async name => getKeychainEntry(name).read(),
      setToken: async (token, name) => getKeychainEntry(name).write(token),
      clearToken: async name => getKeychainEntry(name).write(null),
    },
    links: { openUrl },
    location: { getCurrentPosition },
    map: map.service,
    permissions: permissions.service,
    pickers: pickers.service,
    push: push.service,
  };

  return {
    ...recordCalls(recordedServices, calls),
    // Calls to `storage` are too large to keep.
    storage: {
      getItem: async key => backingStorage.getItem(key),
      async setItem(key, value) {
        backingStorage.setItem(key, value);
      },
      async removeItem(key) {
        backingStorage.removeItem(key);
      },
    },
    controls: {
      ...camera.controls,
      ...map.controls,
      ...permissions.controls,
      ...pickers.controls,
      ...push.controls,
      /** Returns the argument list of each call to `name`, such as `links.openUrl`. */
      getCalls: name => calls.filter(call => call.name === name).map(call => call.args),
      isBrightnessMaximized: () => state.isBrightnessMaximized,
      isOnline: () => state.isOnline,
      runBackgroundFetch: () => state.backgroundTask(),
      setOnline(value) {
        state.isOnline = value;
        connectivityChanges.emit(value);
      },
      setPosition(value) {
        state.position = value;
      },
    },
  };
}
