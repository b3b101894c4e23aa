import * as Keychain from 'react-native-keychain';

const getServiceName = (name = 'session') => `com.turnout.app.${name}`;

/** @type {import('../ServicesContext').KeychainService} */
export const keychain = {
  async getToken(name) {
    const credentials = await Keychain.getGenericPassword({ service: getServiceName(name) });
    return credentials ? credentials.password : null;
  },
  async setToken(token, name) {
    // Background fetch reads the token while the phone is locked; no backup may carry it.
    await Keychain.setGenericPassword('token', token, {
      service: getServiceName(name),
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async clearToken(name) {
    await Keychain.resetGenericPassword({ service: getServiceName(name) });
  },
};
