import { generateKey } from './cipher';
import type { KeyValueStorage } from '../platform/storage';

export async function loadOrCreateKey(
  keyStorage: KeyValueStorage,
  keyName: string,
): Promise<string> {
  let key = await keyStorage.getItem(keyName);
  if (key === null) {
    key = generateKey();
    await keyStorage.setItem(keyName, key);
  }
  return key;
}
