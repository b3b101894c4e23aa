import { createPersistedValue } from './deviceState';

export function createFakePermissions({ backingStorage, initialStatuses, responses }) {
  const changedStatuses = createPersistedValue(backingStorage, 'permissions', {});
  const getStatus = name => changedStatuses.read()[name] ?? initialStatuses[name] ?? 'granted';

  function setPermission(name, status) {
    changedStatuses.write({ ...changedStatuses.read(), [name]: status });
  }

  return {
    service: {
      checkPermission: async name => getStatus(name),
      async requestPermission(name) {
        if (getStatus(name) === 'denied') {
          setPermission(name, responses[name] ?? 'granted');
        }
        return getStatus(name);
      },
      openSettings: async () => {},
    },
    controls: { getPermission: getStatus, setPermission },
  };
}
