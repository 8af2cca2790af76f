import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStorage, TokenStorage } from '../Services';

const KEYCHAIN_SERVICE = 'ph.pasyal.app.session';
/** The iOS keychain outlives an uninstall. This key does not, so it marks a token as this install's. */
const HAS_TOKEN_KEY = 'hasToken';

export function createKeychainTokenStorage(storage: KeyValueStorage): TokenStorage {
  return {
    async getToken() {
      if ((await storage.getItem(HAS_TOKEN_KEY)) === null) return null;
      const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE });
      return credentials ? credentials.password : null;
    },
    async setToken(token) {
      await setGenericPassword('token', token, {
        service: KEYCHAIN_SERVICE,
        // iOS: never restored to another device. Android: no biometric prompt.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      await storage.setItem(HAS_TOKEN_KEY, 'true');
    },
    async deleteToken() {
      await storage.removeItem(HAS_TOKEN_KEY);
      await resetGenericPassword({ service: KEYCHAIN_SERVICE });
    },
  };
}
