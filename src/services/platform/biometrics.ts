/** One secret, kept behind the device's biometrics or passcode. */
export interface Biometrics {
  hasSecret(): Promise<boolean>;
  storeSecret(secret: string, promptTitle: string): Promise<void>;
  /** Shows one prompt. Rejects if the user does not pass it, and returns null if the secret is gone. */
  readSecret(promptTitle: string): Promise<string | null>;
  removeSecret(): Promise<void>;
}
