import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import EncryptedStorage from 'react-native-encrypted-storage';
import * as Keychain from 'react-native-keychain';

import type { CacheStorage, KeyValueStorage } from '../storage';

import { hasNativeErrorCode } from './nativeError';
import { createStagedStorage } from './stagedStorage';

/** The iOS keychain's `errSecItemNotFound`. */
const ITEM_NOT_FOUND_CODE = '-25300';

export const cacheStorage: CacheStorage = createAsyncStorage('cache');
export const intakeStorage: CacheStorage = createAsyncStorage('intake');

// EncryptedStorage.clear() is not exposed: on iOS it deletes every keychain item of the app.
const encryptedStorage: KeyValueStorage = {
  getItem: async key => (await EncryptedStorage.getItem(key)) ?? null,
  setItem: (key, value) => EncryptedStorage.setItem(key, value),
  async removeItem(key) {
    try {
      await EncryptedStorage.removeItem(key);
    } catch (error) {
      if (!hasNativeErrorCode(error, ITEM_NOT_FOUND_CODE)) {
        throw error;
      }
    }
  },
};

// On iOS, setItem deletes the old item and then adds the new one, which fails on a locked device.
export const secureStorage =
  Platform.OS === 'ios' ? createStagedStorage(encryptedStorage) : encryptedStorage;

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
