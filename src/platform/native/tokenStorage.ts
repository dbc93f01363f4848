import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {TokenStorage} from '../storage';

const service = 'com.loftline.app.session';

export const tokenStorage: TokenStorage = {
  async readToken() {
    const credentials = await getGenericPassword({service});
    return credentials ? credentials.password : null;
  },
  async writeToken(token) {
    // Readable during background navigation, and excluded from backups.
    await setGenericPassword('token', token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async deleteToken() {
    await resetGenericPassword({service});
  },
};
