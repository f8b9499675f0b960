export type UnlockMethod = 'faceId' | 'touchId' | 'biometrics' | 'passcode';

/** One secret, kept behind the device's biometrics or passcode. */
export interface Biometrics {
  /** Returns null on a device that has no passcode, where nothing can protect the secret. */
  getUnlockMethod(): Promise<UnlockMethod | null>;
  hasSecret(): Promise<boolean>;
  /** Shows one prompt. Rejects, and stores nothing, if the user does not pass it. */
  storeSecret(secret: string, promptTitle: string): Promise<void>;
  /** Shows one prompt. Rejects if the user does not pass it, and returns null if the secret is gone. */
  readSecret(promptTitle: string): Promise<string | null>;
  removeSecret(): Promise<void>;
}
