import type { UserData } from './UserData';
import type { Schemas } from '../../domain/types';
import { ApiError } from '../../network/apiError';
import type { Authenticator } from '../../network/httpClient';
import { getClockOffset, setClockOffset } from '../../network/serverClock';
import { sessionActions } from '../../shared/redux/sessionSlice';
import type { AppStore } from '../../shared/redux/store';
import { t } from '../../translations';
import { signOutDevice, unlockDevice } from '../api/auth';
import type { DevicePlatform } from '../platform';
import { generateKey } from '../storage/cipher';
import { EncryptedStore } from '../storage/EncryptedStore';

const SESSION_RECORD = 'session';

/** What one biometric prompt releases. */
interface DeviceSecret {
  deviceToken: string;
  cacheKey: string;
}

type StoredSession = Schemas['SessionResponse'] & { clockOffsetMs: number };

export class SessionManager implements Authenticator {
  private sessionToken: string | null = null;
  private deviceToken: string | null = null;
  private renewal: Promise<void> | null = null;
  private isEnded = false;
  private readonly records: EncryptedStore;

  constructor(
    private readonly platform: DevicePlatform,
    private readonly store: AppStore,
    private readonly userData: UserData,
    private readonly onEnded: () => void,
  ) {
    this.records = new EncryptedStore(platform.secureStorage);
  }

  getSessionToken(): string | null {
    return this.sessionToken;
  }

  async restoreSession(): Promise<void> {
    const hasSecret = await this.platform.biometrics.hasSecret();
    this.store.dispatch(hasSecret ? sessionActions.locked() : sessionActions.signedOut());
    await this.platform.files.removeTemporaryFiles();
  }

  async completeSignIn({ deviceToken, ...session }: Schemas['SignInResponse']): Promise<void> {
    const secret: DeviceSecret = { deviceToken, cacheKey: generateKey() };
    await this.userData.wipeCache();
    this.records.open(secret.cacheKey);
    await this.saveSession(session);
    await this.platform.biometrics.storeSecret(
      JSON.stringify(secret),
      t('signIn.lock.setUpPrompt'),
    );
    await this.openSession(secret, session);
  }

  /** Shows one biometric prompt and opens the stored data. It needs no network. */
  async unlockSession(): Promise<void> {
    const secretJson = await this.platform.biometrics.readSecret(t('signIn.lock.prompt'));
    if (secretJson === null) {
      return this.endSession();
    }
    const secret: DeviceSecret = JSON.parse(secretJson);
    this.records.open(secret.cacheKey);
    const session = await this.records.readJson<StoredSession>(SESSION_RECORD);
    if (session === null) {
      return this.endSession();
    }
    setClockOffset(session.clockOffsetMs);
    await this.openSession(secret, session);
    // Offline, the first request that reaches the server renews the session instead.
    this.renewSession().catch(() => {});
  }

  renewSession(): Promise<void> {
    this.renewal ??= this.requestNewSession().finally(() => {
      this.renewal = null;
    });
    return this.renewal;
  }

  handleRevocation(): void {
    void this.endSession();
  }

  async signOut(): Promise<void> {
    // Offline, deleting the only copy of the device token is enough to make it unusable.
    await signOutDevice().catch(() => {});
    await this.endSession();
  }

  private async openSession(
    secret: DeviceSecret,
    session: Schemas['SessionResponse'],
  ): Promise<void> {
    this.deviceToken = secret.deviceToken;
    this.sessionToken = session.sessionToken;
    await this.userData.open(session.user.id, secret.cacheKey);
    this.store.dispatch(sessionActions.unlocked(session.user));
  }

  private async requestNewSession(): Promise<void> {
    if (this.deviceToken === null) {
      throw new ApiError('sessionExpired', 401);
    }
    const session = await unlockDevice(this.deviceToken);
    await this.saveSession(session);
    this.sessionToken = session.sessionToken;
    this.store.dispatch(sessionActions.userUpdated(session.user));
  }

  private saveSession(session: Schemas['SessionResponse']): Promise<void> {
    const storedSession: StoredSession = { ...session, clockOffsetMs: getClockOffset() };
    return this.records.writeJson(SESSION_RECORD, storedSession);
  }

  private async endSession(): Promise<void> {
    if (this.isEnded) {
      return;
    }
    this.isEnded = true;
    this.sessionToken = this.deviceToken = null;
    this.records.close();
    this.userData.close();
    try {
      await this.platform.biometrics.removeSecret();
      await this.records.removeItem(SESSION_RECORD);
      await this.userData.wipeCache();
    } finally {
      this.onEnded();
    }
  }
}
