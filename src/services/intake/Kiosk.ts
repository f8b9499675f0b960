import type { LocalIntake } from '../../domain/intake/types';
import { intakeActions } from '../../shared/redux/intakeSlice';
import type { AppStore } from '../../shared/redux/store';
import type { SessionManager } from '../session/SessionManager';

/** Opens and closes the kiosk. Closing always locks the session first. */
export class Kiosk {
  constructor(
    private readonly store: AppStore,
    private readonly session: SessionManager,
  ) {}

  open(draft: LocalIntake): void {
    this.store.dispatch(intakeActions.intakeSaved(draft));
    this.store.dispatch(intakeActions.kioskOpened(draft.id));
  }

  /** Does nothing while the kiosk is closed. */
  close(): void {
    if (this.store.getState().intake.kioskIntakeId !== null) {
      this.session.lockSession();
      this.store.dispatch(intakeActions.kioskClosed());
    }
  }
}
