import * as Keychain from 'react-native-keychain';

const SERVICE = 'com.turnout.app.session';

/** @type {import('../ServicesContext').KeychainService} */
export const keychain = {
  async getToken() {
    const credentials = await Keychain.getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },
  async setToken(token) {
    // Background fetch reads the token while the phone is locked; no backup may carry it.
    await Keychain.setGenericPassword('session', token, {
      service: SERVICE,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async clearToken() {
    await Keychain.resetGenericPassword({ service: SERVICE });
  },
};
