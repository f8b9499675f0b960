import { gcm } from '@noble/ciphers/aes.js';
import { bytesToUtf8, managedNonce, randomBytes, utf8ToBytes } from '@noble/ciphers/utils.js';
import { fromByteArray, toByteArray } from 'base64-js';

const KEY_BYTE_COUNT = 32;

const createCipher = managedNonce(gcm);

export function generateKey(): string {
  return fromByteArray(randomBytes(KEY_BYTE_COUNT));
}

/** `recordName` is authenticated, so one record's ciphertext cannot be read as another's. */
export function encryptText(key: string, recordName: string, text: string): string {
  return fromByteArray(
    createCipher(toByteArray(key), utf8ToBytes(recordName)).encrypt(utf8ToBytes(text)),
  );
}

/** Returns null if `ciphertext` fails authentication with `key` and `recordName`. */
export function decryptText(key: string, recordName: string, ciphertext: string): string | null {
  const cipher = createCipher(toByteArray(key), utf8ToBytes(recordName));
  try {
    return bytesToUtf8(cipher.decrypt(toByteArray(ciphertext)));
  } catch {
    return null;
  }
}
