import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import EncryptedStorage from 'react-native-encrypted-storage';
import * as Keychain from 'react-native-keychain';

import type { CacheStorage, KeyValueStorage } from '../storage';

export const cacheStorage: CacheStorage = createAsyncStorage('cache');
export const intakeStorage: CacheStorage = createAsyncStorage('intake');

// EncryptedStorage.clear() is not exposed: on iOS it deletes every keychain item of the app.
export const secureStorage: KeyValueStorage = {
  getItem: async key => (await EncryptedStorage.getItem(key)) ?? null,
  setItem: (key, value) => EncryptedStorage.setItem(key, value),
  async removeItem(key) {
    // On iOS, removing an absent item rejects.
    if (await EncryptedStorage.getItem(key)) {
      await EncryptedStorage.removeItem(key);
    }
  },
};

export const keyStorage: KeyValueStorage = {
  async getItem(key) {
    const credentials = await Keychain.getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },
  async setItem(key, value) {
    await Keychain.setGenericPassword(key, value, {
      service: key,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async removeItem(key) {
    await Keychain.resetGenericPassword({ service: key });
  },
};
