import type { LocalIntake } from './types';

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

export function getIntakeStatus(
  localIntake: LocalIntake | undefined,
  isSigned: boolean,
): IntakeStatus {
  if (localIntake) {
    return getLocalStatus(localIntake);
  }
  return isSigned ? 'complete' : 'needed';
}
