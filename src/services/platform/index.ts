import type { Biometrics } from './biometrics';
import type { Camera } from './camera';
import type { DocumentPicker } from './documentPicker';
import type { FileTransfer } from './fileTransfer';
import type { IdentityProvider, IdentityProviderName } from './identity';
import type { Notifier } from './notifier';
import type { CacheStorage, KeyValueStorage } from './storage';

type HapticKind = 'selection' | 'success' | 'error';

/** Everything that the app needs from the device. An entry point passes the implementations. */
export interface DevicePlatform {
  /** Holds encryption keys, in the keychain with no prompt. */
  keyStorage: KeyValueStorage;
  /** Holds the session and the outbox, as ciphertext. */
  secureStorage: KeyValueStorage;
  /** Holds cached records, as ciphertext. */
  cacheStorage: CacheStorage;
  /** Holds intake forms and their photos until they are uploaded, as ciphertext. */
  intakeStorage: CacheStorage;
  biometrics: Biometrics;
  identityProviders: Record<IdentityProviderName, IdentityProvider>;
  notifier: Notifier;
  files: FileTransfer;
  documentPicker: DocumentPicker;
  camera: Camera;
  /** Calls `listener` now and on each change, and returns a function that unsubscribes. */
  subscribeToNetwork(listener: (isOnline: boolean) => void): () => void;
  /** Calls `listener` when the app enters or leaves the background. Returns a function that unsubscribes. */
  subscribeToVisibility(listener: (isInBackground: boolean) => void): () => void;
  triggerHaptic(kind: HapticKind): void;
  getDeviceName(): Promise<string>;
  setKeepAwake(isEnabled: boolean): void;
}
