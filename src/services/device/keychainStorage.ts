import type { ReactNativeAsyncStorage } from 'firebase/auth';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

/** Keeps the session in the keychain, one service per key, excluded from backups. */
export const keychainStorage: ReactNativeAsyncStorage = {
  async getItem(service) {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  async setItem(service, value) {
    await setGenericPassword('session', value, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async removeItem(service) {
    await resetGenericPassword({ service });
  },
};
