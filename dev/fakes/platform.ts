import { createFakeBiometrics } from './biometrics';
import { createFakeFileTransfer } from './fileTransfer';
import { createMemoryStorage } from './storage';
import type { DevicePlatform } from '../../src/services/platform';
import type { CacheStorage } from '../../src/services/platform/storage';

/** Returns a device for the browser preview and for tests. `setOnline` controls its network status. */
export function createFakePlatform(
  createStorage: (name: string) => CacheStorage = createMemoryStorage,
) {
  const networkListeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  const platform = {
    keyStorage: createStorage('keys'),
    secureStorage: createStorage('secure'),
    cacheStorage: createStorage('cache'),
    biometrics: createFakeBiometrics(createStorage('biometrics')),
    files: createFakeFileTransfer(),
    subscribeToNetwork(listener) {
      listener(isOnline);
      networkListeners.add(listener);
      return () => networkListeners.delete(listener);
    },
    triggerHaptic() {},
    getDeviceName: async () => 'Preview device',
    setKeepAwake() {},
  } satisfies DevicePlatform;

  function setOnline(value: boolean): void {
    isOnline = value;
    networkListeners.forEach(listener => listener(value));
  }

  return { ...platform, setOnline };
}
