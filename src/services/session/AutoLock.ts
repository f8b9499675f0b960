import { MINUTE_MS, SECOND_MS } from '../../domain/time';
import { sessionActions } from '../../shared/redux/sessionSlice';
import type { AppStore } from '../../shared/redux/store';
import type { DevicePlatform } from '../platform';

import type { SessionManager } from './SessionManager';

const IDLE_TIMEOUT_MS = 15 * MINUTE_MS;
const BACKGROUND_TIMEOUT_MS = 5 * MINUTE_MS;
const ACTIVITY_REPORT_INTERVAL_MS = MINUTE_MS;
const CHECK_INTERVAL_MS = 5 * SECOND_MS;

/** Compares device times, because timers stop in the background. Setting the clock back also counts. */
function hasElapsed(durationMs: number, startedAt: number): boolean {
  return Math.abs(Date.now() - startedAt) >= durationMs;
}

/** Locks the session when it is idle or in the background, and keeps an active one alive. */
export class AutoLock {
  private lastActivityAt = Date.now();
  private lastReportAt = Date.now();
  private backgroundEntry: { enteredAt: number; wasUnlocked: boolean } | null = null;

  constructor(
    private readonly platform: DevicePlatform,
    private readonly store: AppStore,
    private readonly session: SessionManager,
  ) {}

  /** Returns a function that stops it. */
  start(): () => void {
    let wasUnlocked = false;
    const unsubscribeFromStore = this.store.subscribe(() => {
      if (this.session.isUnlocked() && !wasUnlocked) {
        this.lastActivityAt = this.lastReportAt = Date.now();
      }
      wasUnlocked = this.session.isUnlocked();
    });
    const unsubscribeFromVisibility = this.platform.subscribeToVisibility(isInBackground => {
      if (isInBackground) {
        this.handleBackground();
      } else {
        this.handleResume();
      }
      this.store.dispatch(sessionActions.visibilityChanged({ isInBackground }));
    });
    const timer = setInterval(() => {
      this.lockIfTimedOut();
      this.reportNewActivity();
    }, CHECK_INTERVAL_MS);

    return () => {
      unsubscribeFromStore();
      unsubscribeFromVisibility();
      clearInterval(timer);
    };
  }

  recordActivity(): void {
    this.lastActivityAt = Date.now();
  }

  private handleBackground(): void {
    // Android's passcode prompt is another activity, so it sends the app to the background.
    if (!this.session.isPromptVisible()) {
      this.backgroundEntry ??= { enteredAt: Date.now(), wasUnlocked: this.session.isUnlocked() };
    }
  }

  private handleResume(): void {
    this.lockIfTimedOut();
    if (this.backgroundEntry?.wasUnlocked || this.hasBackgroundTimedOut()) {
      this.store.dispatch(sessionActions.promptRequested());
    }
    this.backgroundEntry = null;
  }

  private hasBackgroundTimedOut(): boolean {
    const entry = this.backgroundEntry;
    return entry !== null && hasElapsed(BACKGROUND_TIMEOUT_MS, entry.enteredAt);
  }

  private lockIfTimedOut(): void {
    if (this.session.hasActiveCase()) {
      this.recordActivity();
    }
    if (this.hasBackgroundTimedOut() || hasElapsed(IDLE_TIMEOUT_MS, this.lastActivityAt)) {
      this.session.lockSession();
    }
  }

  private reportNewActivity(): void {
    const isInUse = this.session.isUnlocked() || this.session.hasActiveCase();
    const hasNewActivity = this.lastActivityAt > this.lastReportAt;
    if (isInUse && hasNewActivity && hasElapsed(ACTIVITY_REPORT_INTERVAL_MS, this.lastReportAt)) {
      this.lastReportAt = Date.now();
      // If the server's session expires meanwhile, the next request renews it.
      this.session.reportActivity().catch(() => {});
    }
  }
}
