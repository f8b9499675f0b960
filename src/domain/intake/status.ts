import { toMilliseconds } from '../time';

import type { IntakeSubmission, LocalIntake, SignedIntake } from './types';

export type IntakeStatus = 'needed' | 'draft' | 'pending' | 'refused' | 'complete';

/** The status that most needs a person's attention comes first. */
const LOCAL_STATUSES: IntakeStatus[] = ['refused', 'draft', 'pending'];

export function getLocalStatus({ submission, refusalCode }: LocalIntake): IntakeStatus {
  if (submission === null) {
    return 'draft';
  }
  return refusalCode === null ? 'pending' : 'refused';
}

export function findLocalIntake(
  intakes: LocalIntake[],
  patientId: string,
): LocalIntake | undefined {
  const ownIntakes = intakes.filter(intake => intake.patient.id === patientId);
  return LOCAL_STATUSES.flatMap(status =>
    ownIntakes.filter(intake => getLocalStatus(intake) === status),
  )[0];
}

export function compareSignedIntakes(first: SignedIntake, second: SignedIntake): number {
  return toMilliseconds(first.submittedAt) - toMilliseconds(second.submittedAt);
}

/** Returns the submissions of the pending and refused `intakes`, oldest first. */
export function listSubmissions(intakes: LocalIntake[]): IntakeSubmission[] {
  return intakes.flatMap(intake => intake.submission ?? []).sort(compareSignedIntakes);
}

export function getIntakeStatus(
  localIntake: LocalIntake | undefined,
  isSigned: boolean,
): IntakeStatus {
  if (localIntake) {
    return getLocalStatus(localIntake);
  }
  return isSigned ? 'complete' : 'needed';
}
