import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../domain/time';
import type { Schemas } from '../../domain/types';
import { ApiError, isRefusal } from '../../network/apiError';
import type { Authenticator } from '../../network/httpClient';
import { getClockOffset, getCurrentTime, setClockOffset } from '../../network/serverClock';
import { sessionActions } from '../../shared/redux/sessionSlice';
import type { AppStore } from '../../shared/redux/store';
import { fetchCurrentUser, signOutDevice, unlockDevice } from '../api/auth';
import type { DevicePlatform } from '../platform';

import { type DeviceSecret, SessionVault, type StoredSession } from './SessionVault';
import type { UserData } from './UserData';

const MAX_OFFLINE_DURATION_MS = 72 * HOUR_MS;
const CLOCK_TOLERANCE_MS = HOUR_MS;
const CONTACT_WRITE_INTERVAL_MS = MINUTE_MS;
const SIGN_OUT_TIMEOUT_MS = 2 * SECOND_MS;

export type SignOutReason = 'requested' | 'revoked' | 'secretInvalidated';

export class SessionManager implements Authenticator {
  private session: StoredSession | null = null;
  private deviceToken: string | null = null;
  private pendingRenewal: Promise<void> | null = null;
  private pendingUnlock: Promise<void> | null = null;
  private isReadingVault = false;
  private isSigningOut = false;
  private isEnded = false;
  private readonly vault: SessionVault;

  constructor(
    private readonly platform: DevicePlatform,
    private readonly store: AppStore,
    private readonly userData: UserData,
    private readonly onEnded: (reason: SignOutReason) => void,
  ) {
    this.vault = new SessionVault(platform);
  }

  getSessionToken(): string | null {
    return this.session?.sessionToken ?? null;
  }

  hasActiveCase(): boolean {
    return getCurrentTime() < (this.session?.caseExpiresAt ?? 0);
  }

  isUnlocked(): boolean {
    return this.store.getState().session.status === 'unlocked';
  }

  isPromptVisible(): boolean {
    return this.isReadingVault;
  }

  async restoreSession(): Promise<void> {
    // If the keychain is unreadable, the lock screen offers both another attempt and sign-in.
    const vaultStatus = await this.vault.getStatus().catch(() => 'stored' as const);
    if (vaultStatus === 'invalidated') {
      return this.endSession('secretInvalidated');
    }
    if (vaultStatus === 'stored') {
      this.store.dispatch(sessionActions.locked());
      this.store.dispatch(sessionActions.promptRequested());
    } else {
      this.store.dispatch(sessionActions.signedOut());
    }
    await this.platform.files.removeTemporaryFiles();
  }

  /** Puts a verified sign-in behind biometrics, with one prompt, and opens the app. */
  async completeSignIn({ deviceToken, ...response }: Schemas['SignInResponse']): Promise<void> {
    await this.userData.wipeCache();
    const secret = await this.vault.createSecret(deviceToken);
    this.session = {
      ...response,
      clockOffsetMs: getClockOffset(),
      lastContactAt: getCurrentTime(),
      caseExpiresAt: null,
    };
    await this.vault.saveSession(this.session);
    await this.openSession(secret);
  }

  /** Locks now, with no automatic prompt. The screens stay mounted beneath the lock. */
  lockSession(): void {
    if (this.isUnlocked()) {
      this.store.dispatch(sessionActions.locked());
      this.discardUnneededDeviceToken();
    }
  }

  /** Shows one biometric prompt. It needs no network within 72 hours of the last server contact. */
  unlockSession(): Promise<void> {
    this.store.dispatch(sessionActions.promptShown());
    this.pendingUnlock ??= this.openVault().finally(() => {
      this.pendingUnlock = null;
    });
    return this.pendingUnlock;
  }

  async renewSession(): Promise<void> {
    this.discardUnneededDeviceToken();
    if (this.deviceToken === null) {
      throw new ApiError('sessionExpired', 401);
    }
    this.pendingRenewal ??= this.requestNewSession(this.deviceToken).finally(() => {
      this.pendingRenewal = null;
    });
    return this.pendingRenewal;
  }

  /** Until `caseExpiresAt`, the session is never idle, renews while locked, and unlocks offline. */
  setCaseExpiry(caseExpiresAt: number | null): void {
    if (this.session && this.session.caseExpiresAt !== caseExpiresAt) {
      // A failed write matters only after a restart, and the next server contact repeats it.
      this.updateSession({ caseExpiresAt }).catch(() => {});
      this.discardUnneededDeviceToken();
    }
  }

  /** Resets the server's idle timeout, which polling does not, and picks up a changed role. */
  async reportActivity(): Promise<void> {
    await this.updateSession({ user: await fetchCurrentUser() });
  }

  recordServerContact(): void {
    const now = getCurrentTime();
    if (this.session && Math.abs(now - this.session.lastContactAt) >= CONTACT_WRITE_INTERVAL_MS) {
      // A failed write only shortens the time for which the app unlocks offline.
      this.updateSession({ lastContactAt: now }).catch(() => {});
    }
  }

  handleRevocation(): void {
    // Signing out revokes the device too, and a concurrent request can report that first.
    void this.endSession(this.isSigningOut ? 'requested' : 'revoked');
  }

  async signOut(): Promise<void> {
    this.isSigningOut = true;
    // With no response, deleting the only copy of the device token is enough to make it unusable.
    let timer: ReturnType<typeof setTimeout> | undefined;
    await new Promise<void>(resolve => {
      timer = setTimeout(resolve, SIGN_OUT_TIMEOUT_MS);
      signOutDevice().then(resolve, () => resolve());
    });
    clearTimeout(timer);
    await this.endSession('requested');
  }

  private async openVault(): Promise<void> {
    this.isReadingVault = true;
    const contents = await this.vault.readContents().finally(() => {
      this.isReadingVault = false;
    });
    if (contents === null) {
      return this.endSession('secretInvalidated');
    }
    if (this.session === null) {
      this.session = contents.session;
      setClockOffset(contents.session.clockOffsetMs);
    }
    if (this.canUnlockOffline()) {
      await this.openSession(contents.secret);
      // Offline, the first request that reaches the server renews the session instead.
      this.renewSession().catch(() => {});
      return;
    }
    await this.requestNewSession(contents.secret.deviceToken).catch(error => {
      throw isRefusal(error) ? error : new ApiError('offlineLimitExceeded', null);
    });
    await this.openSession(contents.secret);
  }

  private canUnlockOffline(): boolean {
    const offlineDurationMs = getCurrentTime() - this.getSession().lastContactAt;
    // A negative duration means that the device's clock was set back.
    const isWithinLimit =
      offlineDurationMs > -CLOCK_TOLERANCE_MS && offlineDurationMs <= MAX_OFFLINE_DURATION_MS;
    return isWithinLimit || this.hasActiveCase();
  }

  private async openSession({ deviceToken, cacheKey }: DeviceSecret): Promise<void> {
    const { user } = this.getSession();
    await this.userData.open(user, cacheKey);
    this.deviceToken = deviceToken;
    this.store.dispatch(sessionActions.unlocked(user));
    this.userData.resumeUploads();
  }

  private discardUnneededDeviceToken(): void {
    if (!this.isUnlocked() && !this.hasActiveCase()) {
      this.deviceToken = null;
    }
  }

  private async requestNewSession(deviceToken: string): Promise<void> {
    await this.updateSession(await unlockDevice(deviceToken));
  }

  private async updateSession(changes: Partial<StoredSession>): Promise<void> {
    this.session = { ...this.getSession(), ...changes, clockOffsetMs: getClockOffset() };
    if (changes.user && this.isUnlocked()) {
      this.store.dispatch(sessionActions.userUpdated(changes.user));
    }
    await this.vault.saveSession(this.session);
  }

  private getSession(): StoredSession {
    if (this.session === null) {
      throw new ApiError('unauthenticated', 401);
    }
    return this.session;
  }

  private async endSession(reason: SignOutReason): Promise<void> {
    if (this.isEnded) {
      return;
    }
    this.isEnded = true;
    this.session = this.deviceToken = null;
    this.userData.close();
    try {
      await this.vault.removeContents();
      await this.userData.wipeCache();
    } finally {
      this.onEnded(reason);
    }
  }
}
