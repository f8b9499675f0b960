import type { DevicePlatform } from '../../src/services/platform';
import type { CacheStorage } from '../../src/services/platform/storage';

import { createFakeBiometrics } from './biometrics';
import { createFakeCamera } from './camera';
import { createFakeDocumentPicker } from './documentPicker';
import { createFakeFileTransfer } from './fileTransfer';
import { createFakeIdentityProvider } from './identity';
import { createFakeNotifier } from './notifier';
import { createMemoryStorage } from './storage';

/** Returns a device for the browser preview and for tests. `setOnline` and `setInBackground` control it. */
export function createFakePlatform(
  createStorage: (name: string) => CacheStorage = createMemoryStorage,
) {
  const networkListeners = new Set<(isOnline: boolean) => void>();
  const visibilityListeners = new Set<(isInBackground: boolean) => void>();
  let isOnline = true;

  const platform = {
    keyStorage: createStorage('keys'),
    secureStorage: createStorage('secure'),
    cacheStorage: createStorage('cache'),
    intakeStorage: createStorage('intake'),
    biometrics: createFakeBiometrics(createStorage('biometrics')),
    identityProviders: {
      apple: createFakeIdentityProvider('apple'),
      google: createFakeIdentityProvider('google'),
    },
    notifier: createFakeNotifier(),
    files: createFakeFileTransfer(),
    documentPicker: createFakeDocumentPicker(),
    camera: createFakeCamera(),
    subscribeToNetwork(listener) {
      listener(isOnline);
      networkListeners.add(listener);
      return () => networkListeners.delete(listener);
    },
    subscribeToVisibility(listener) {
      visibilityListeners.add(listener);
      return () => visibilityListeners.delete(listener);
    },
    triggerHaptic() {},
    getDeviceName: async () => 'Preview device',
    setKeepAwake() {},
  } satisfies DevicePlatform;

  function setOnline(value: boolean): void {
    isOnline = value;
    networkListeners.forEach(listener => listener(value));
  }

  function setInBackground(isInBackground: boolean): void {
    visibilityListeners.forEach(listener => listener(isInBackground));
  }

  return { ...platform, setOnline, setInBackground };
}
