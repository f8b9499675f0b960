import type { Schemas } from '../../domain/types';
import { t } from '../../translations';
import type { DevicePlatform } from '../platform';
import { generateKey } from '../storage/cipher';
import { EncryptedStore } from '../storage/EncryptedStore';

const SESSION_RECORD = 'session';

/** What one biometric prompt releases. */
export interface DeviceSecret {
  deviceToken: string;
  cacheKey: string;
}

/** Its times are by the server's clock. */
export type StoredSession = Schemas['SessionResponse'] & {
  clockOffsetMs: number;
  lastContactAt: number;
  /** When the active case stops counting as activity, or null with no active case. */
  caseExpiresAt: number | null;
};

/** Stores the device's secret behind biometrics, and the session encrypted with its cache key. */
export class SessionVault {
  private readonly records: EncryptedStore;

  constructor(private readonly platform: DevicePlatform) {
    this.records = new EncryptedStore(platform.secureStorage);
  }

  /** A vault is invalidated when the system deletes the secret, as it does with the passcode. */
  async getStatus(): Promise<'empty' | 'stored' | 'invalidated'> {
    if (await this.platform.biometrics.hasSecret()) {
      return 'stored';
    }
    return (await this.platform.secureStorage.getItem(SESSION_RECORD)) ? 'invalidated' : 'empty';
  }

  /** Shows one prompt. */
  async createSecret(deviceToken: string): Promise<DeviceSecret> {
    const secret: DeviceSecret = { deviceToken, cacheKey: generateKey() };
    await this.records.removeItem(SESSION_RECORD);
    await this.platform.biometrics.storeSecret(JSON.stringify(secret), t('signIn.setUp.prompt'));
    this.records.open(secret.cacheKey);
    return secret;
  }

  /** Shows one prompt. Returns null if a change of biometrics or passcode invalidated the secret. */
  async readContents(): Promise<{ secret: DeviceSecret; session: StoredSession } | null> {
    const secretJson = await this.platform.biometrics.readSecret(t('signIn.lock.prompt'));
    if (secretJson === null) {
      return null;
    }
    const secret: DeviceSecret = JSON.parse(secretJson);
    this.records.open(secret.cacheKey);
    const session = await this.records.readJson<StoredSession>(SESSION_RECORD);
    return session && { secret, session };
  }

  saveSession(session: StoredSession): Promise<void> {
    return this.records.writeJson(SESSION_RECORD, session);
  }

  async removeContents(): Promise<void> {
    this.records.close();
    await this.platform.biometrics.removeSecret();
    await this.records.removeItem(SESSION_RECORD);
  }
}
