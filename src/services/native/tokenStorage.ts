import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {TokenStorage} from '../tokenStorage';

const service = 'com.foyer.boxoffice.session';

export const tokenStorage: TokenStorage = {
  async getToken() {
    const credentials = await getGenericPassword({service});
    return credentials ? credentials.password : null;
  },

  async setToken(token) {
    await setGenericPassword('token', token, {
      service,
      // THIS_DEVICE_ONLY items are never restored to another device from a backup.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async removeToken() {
    await resetGenericPassword({service});
  },
};
