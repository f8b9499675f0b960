import type { Biometrics } from '../../src/services/platform/biometrics';
import type { KeyValueStorage } from '../../src/services/platform/storage';

const SECRET_KEY = 'secret';

/** Passes every prompt. */
export function createFakeBiometrics(storage: KeyValueStorage): Biometrics {
  return {
    hasSecret: async () => (await storage.getItem(SECRET_KEY)) !== null,
    storeSecret: secret => storage.setItem(SECRET_KEY, secret),
    readSecret: () => storage.getItem(SECRET_KEY),
    removeSecret: () => storage.removeItem(SECRET_KEY),
  };
}
