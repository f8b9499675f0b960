import type { KeyValueStorage } from '../platform/storage';

import { generateKey } from './cipher';

/** Returns a key that is not behind biometrics, so it outlives a sign-out and a change of biometrics. */
export async function loadOrCreateKey(keyStorage: KeyValueStorage, name: string): Promise<string> {
  const storedKey = await keyStorage.getItem(name);
  if (storedKey !== null) {
    return storedKey;
  }
  const key = generateKey();
  await keyStorage.setItem(name, key);
  return key;
}
