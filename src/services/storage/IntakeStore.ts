import type { LocalIntake } from '../../domain/intake/types';
import type { DevicePlatform } from '../platform';

import { EncryptedStore } from './EncryptedStore';
import { loadOrCreateKey } from './persistentKey';
import { WriteQueue } from './WriteQueue';

/**
 * One organization's intakes on disk, with one record per intake and per photo.
 *
 * They outlive a sign-out, and belong to no user, so any colleague's next sign-in uploads them.
 */
export class IntakeStore {
  private readonly writes = new WriteQueue();
  private readonly records: EncryptedStore;
  private readonly prefix: string;

  constructor(
    private readonly platform: DevicePlatform,
    orgId: string,
  ) {
    this.records = new EncryptedStore(platform.intakeStorage);
    this.prefix = `intake.${orgId}`;
  }

  async loadIntakes(): Promise<LocalIntake[]> {
    this.records.open(await loadOrCreateKey(this.platform.keyStorage, `${this.prefix}.key`));
    const keys = await this.listKeys(this.getIntakeKey(''));
    const intakes = await Promise.all(keys.map(key => this.records.readJson<LocalIntake>(key)));
    return intakes.filter(intake => intake !== null);
  }

  saveIntake(intake: LocalIntake): Promise<void> {
    return this.writes.enqueueWrite(() =>
      this.records.writeJson(this.getIntakeKey(intake.id), intake),
    );
  }

  removeIntake(intakeId: string): Promise<void> {
    return this.writes.enqueueWrite(async () => {
      // The photos go first, because nothing would delete them once their intake is gone.
      for (const key of await this.listKeys(this.getPhotoKey(intakeId, ''))) {
        await this.records.removeItem(key);
      }
      await this.records.removeItem(this.getIntakeKey(intakeId));
    });
  }

  savePhoto(intakeId: string, photoId: string, base64: string): Promise<void> {
    return this.records.setItem(this.getPhotoKey(intakeId, photoId), base64);
  }

  readPhoto(intakeId: string, photoId: string): Promise<string | null> {
    return this.records.getItem(this.getPhotoKey(intakeId, photoId));
  }

  private async listKeys(keyPrefix: string): Promise<string[]> {
    const keys = await this.platform.intakeStorage.getAllKeys();
    return keys.filter(key => key.startsWith(keyPrefix));
  }

  private getIntakeKey(intakeId: string): string {
    return `${this.prefix}.form.${intakeId}`;
  }

  private getPhotoKey(intakeId: string, photoId: string): string {
    return `${this.prefix}.photo.${intakeId}.${photoId}`;
  }
}
