import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { KeyValueStorage } from '../storage';

export const storage: KeyValueStorage = createAsyncStorage('slatebook');

function getServiceName(key: string): string {
  return `com.slatebook.app.${key}`;
}

export const secureStorage: KeyValueStorage = {
  async getItem(key) {
    const credentials = await getGenericPassword({ service: getServiceName(key) });
    return credentials ? credentials.password : null;
  },
  async setItem(key, value) {
    // Kept out of backups, so a restore onto another device does not copy the session.
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    await setGenericPassword(key, value, { service: getServiceName(key), accessible });
  },
  async removeItem(key) {
    await resetGenericPassword({ service: getServiceName(key) });
  },
};
