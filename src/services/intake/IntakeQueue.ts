import { onlineManager, type QueryClient } from '@tanstack/react-query';
import { v4 as generateId } from 'uuid';

import { getLocalStatus } from '../../domain/intake/status';
import { buildSubmission } from '../../domain/intake/submission';
import { type LocalIntake, PHOTO_SLOTS, type PhotoSlot } from '../../domain/intake/types';
import { SECOND_MS } from '../../domain/time';
import { isFinalRefusal } from '../../network/apiError';
import { getCurrentTime } from '../../network/serverClock';
import { intakeActions } from '../../shared/redux/intakeSlice';
import type { AppStore } from '../../shared/redux/store';
import { t } from '../../translations';
import { postIntake } from '../api/intake';
import { uploadFile } from '../api/uploads';
import type { DevicePlatform } from '../platform';
import { IntakeStore } from '../storage/IntakeStore';

const RETRY_DELAY_MS = 15 * SECOND_MS;

/** Keeps drafts and signed intakes on the device, and uploads the signed ones. */
export class IntakeQueue {
  private storage: IntakeStore | null = null;
  private lastFlush: Promise<void> = Promise.resolve();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private unsubscribeFromNetwork: (() => void) | undefined;

  constructor(
    private readonly platform: DevicePlatform,
    private readonly store: AppStore,
    private readonly queryClient: QueryClient,
  ) {}

  async open(orgId: string): Promise<void> {
    const storage = new IntakeStore(this.platform, orgId);
    this.store.dispatch(intakeActions.intakesLoaded(await storage.loadIntakes()));
    this.storage = storage;
    this.unsubscribeFromNetwork ??= onlineManager.subscribe(() => this.flushIntakes());
  }

  close(): void {
    this.storage = null;
    clearTimeout(this.retryTimer);
    this.unsubscribeFromNetwork?.();
  }

  /** Rejects if the write fails. The intake is then held in memory only. */
  async saveIntake(intake: LocalIntake): Promise<void> {
    this.store.dispatch(intakeActions.intakeSaved(intake));
    await this.getStorage().saveIntake(intake);
  }

  /** Resolves once the signed intake is on disk, without waiting for its upload. */
  async submitDraft(draft: LocalIntake): Promise<void> {
    const intake = { ...draft, submission: buildSubmission(draft, generateId(), getCurrentTime()) };
    await this.getStorage().saveIntake(intake);
    this.store.dispatch(intakeActions.intakeSaved(intake));
    void this.flushIntakes();
  }

  async retryIntake(intake: LocalIntake): Promise<void> {
    await this.saveIntake({ ...intake, refusalCode: null });
    await this.flushIntakes();
  }

  async removeIntake(intakeId: string): Promise<void> {
    await this.getStorage().removeIntake(intakeId);
    this.store.dispatch(intakeActions.intakeRemoved(intakeId));
  }

  /** Returns the photo's id, which is also the id of its file on the server. */
  async savePhoto(intakeId: string, base64: string): Promise<string> {
    const photoId = generateId();
    await this.getStorage().savePhoto(intakeId, photoId, base64);
    return photoId;
  }

  readPhoto(intakeId: string, photoId: string): Promise<string | null> {
    return this.getStorage().readPhoto(intakeId, photoId);
  }

  /** Uploads every pending intake, after any flush in progress. It never rejects. */
  flushIntakes(): Promise<void> {
    this.lastFlush = this.lastFlush.then(() => this.deliverPendingIntakes());
    return this.lastFlush;
  }

  private async deliverPendingIntakes(): Promise<void> {
    clearTimeout(this.retryTimer);
    if (this.storage === null || !onlineManager.isOnline()) {
      return;
    }
    for (const intake of this.listPendingIntakes()) {
      // After a temporary failure the intake stays pending, and the timer repeats it.
      await this.deliverIntake(intake).catch(() => {});
    }
    if (this.storage !== null && this.listPendingIntakes().length > 0) {
      this.retryTimer = setTimeout(() => this.flushIntakes(), RETRY_DELAY_MS);
    }
  }

  private async deliverIntake(intake: LocalIntake): Promise<void> {
    try {
      await this.uploadIntake(intake);
    } catch (error) {
      if (isFinalRefusal(error)) {
        return this.saveIntake({ ...intake, refusalCode: error.code });
      }
      throw error;
    }
    // An intake changes the patient, and with it their cases, files, considerations and chart review.
    await this.queryClient.invalidateQueries();
    await this.removeIntake(intake.id);
  }

  /** The answers go first, because a slow photo must not delay an allergy. */
  private async uploadIntake(intake: LocalIntake): Promise<void> {
    if (intake.submission === null) {
      throw new Error(`Intake with id=${intake.id} is a draft`);
    }
    await postIntake(intake.submission);
    for (const slot of PHOTO_SLOTS) {
      await this.uploadPhoto(intake, slot);
    }
  }

  private async uploadPhoto(intake: LocalIntake, slot: PhotoSlot): Promise<void> {
    const id = intake.values.photoIds[slot];
    const base64 = id && (await this.readPhoto(intake.id, id));
    if (!id || !base64) {
      return;
    }
    const name = `${t(`intake.photoNames.${slot}`)}.jpg`;
    const file = await this.platform.files.createUploadableFile(name, 'image/jpeg', base64);
    const kind = slot === 'idFront' ? 'idCard' : 'insuranceCard';
    await uploadFile({ id, patientId: intake.patient.id, kind, file }).finally(() =>
      file.release(),
    );
  }

  private listPendingIntakes(): LocalIntake[] {
    const { localIntakes } = this.store.getState().intake;
    return localIntakes.filter(intake => getLocalStatus(intake) === 'pending');
  }

  private getStorage(): IntakeStore {
    if (this.storage === null) {
      throw new Error('IntakeQueue is closed');
    }
    return this.storage;
  }
}
