import { setGenericPassword } from 'react-native-keychain';

import { keychain } from './keychain';

jest.mock('react-native-keychain', () => {
  const entries = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
    getGenericPassword: async ({ service }) => entries.get(service) ?? false,
    setGenericPassword: jest.fn(async (username, password, { service }) => {
      entries.set(service, { username, password });
    }),
    resetGenericPassword: async ({ service }) => entries.delete(service),
  };
});

test('a saved token is read back', async () => {
  await keychain.setToken('token-1');

  expect(await keychain.getToken()).toBe('token-1');
});

test('a cleared token reads as null', async () => {
  await keychain.setToken('token-1');

  await keychain.clearToken();

  expect(await keychain.getToken()).toBeNull();
});

test('clearing the session token keeps an entry of another name', async () => {
  await keychain.setToken('token-1', 'pendingRevocation');

  await keychain.clearToken();

  expect(await keychain.getToken('pendingRevocation')).toBe('token-1');
});

test('the token is readable while the phone is locked and stays on this device', async () => {
  await keychain.setToken('token-1');

  expect(setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});
