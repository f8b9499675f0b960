import { createFakePlatform } from '../dev/fakes/platform';
import type { LocalIntake } from '../src/domain/intake/types';
import type { OutboxRequest } from '../src/domain/outbox';
import { createDraft } from '../src/domain/substances/drafts';
import { IntakeStore } from '../src/services/storage/IntakeStore';
import { OutboxStore } from '../src/services/storage/OutboxStore';
import { SubstanceDraftStore } from '../src/services/storage/SubstanceDraftStore';

import { buildUser } from './fixtures';
import { buildSubstanceLine } from './fixtures/substances';

export async function createPlatformWithIntake(intake: LocalIntake) {
  const platform = createFakePlatform();
  const store = new IntakeStore(platform, buildUser().orgId);
  await store.loadIntakes();
  await store.saveIntake(intake);
  return platform;
}

/** Returns a device with a controlled-substance entry that was saved offline. */
export async function createPlatformWithSubstanceDraft() {
  const platform = createFakePlatform();
  const store = new SubstanceDraftStore(platform);
  await store.open(buildUser().id);
  await store.saveDraft({ ...createDraft('case-1', buildSubstanceLine()), isSubmitted: true });
  return platform;
}

export async function createPlatformWithRejection(request: OutboxRequest, rejectionCode: string) {
  const platform = createFakePlatform();
  const store = new OutboxStore(platform, buildUser().id);
  await store.loadEntries();
  const sequenceNumber = store.takeSequenceNumber();
  await store.saveEntries([
    { chartId: 'case-1', patientId: 'patient-1', sequenceNumber, request, rejectionCode },
  ]);
  return platform;
}
