import { parseDateOfBirth } from '../dateOfBirth';
import { countWholeMonths, type LocalDate } from '../dates';

import type { ConditionKey, FollowUpKey, LastTaken, LocalIntake, Relationship } from './types';

const ADOLESCENT_AGE = 12;
const ADULT_AGE = 18;

/** In whole years, inclusive. */
interface AgeRange {
  minAge?: number;
  maxAge?: number;
}

const FOLLOW_UPS_BY_CONDITION: Record<ConditionKey, FollowUpKey[]> = {
  recentIllness: ['fever', 'wetCough', 'stillSick'],
  asthma: ['weeklyRescueInhaler', 'asthmaHospitalVisit'],
  sleepApnea: ['breathingPauses', 'apneaDiagnosed', 'usesCpap', 'largeTonsils'],
  prematureBirth: ['nicuStay', 'newbornBreathingSupport'],
  heartDisease: [
    'congenitalHeartDefect',
    'highBloodPressure',
    'heartAttackOrStent',
    'pacemaker',
    'chestPainOrFainting',
  ],
  seizures: ['recentSeizure'],
  diabetes: ['usesInsulin', 'insulinPump'],
  reflux: [],
  bleeding: [],
  kidneyOrLiverDisease: ['dialysis'],
  developmentalNeeds: ['autism', 'adhd', 'downSyndrome'],
  pregnancy: [],
  anesthesiaProblems: ['ponv', 'difficultAirway', 'slowWaking'],
  malignantHyperthermia: ['hyperthermiaInPatient'],
  substanceUse: ['tobacco', 'alcohol', 'cannabis', 'otherDrugs'],
};

/** A question that is not listed is asked at every age. */
const AGE_RANGES: Partial<Record<ConditionKey | FollowUpKey, AgeRange>> = {
  prematureBirth: { maxAge: ADOLESCENT_AGE - 1 },
  largeTonsils: { maxAge: ADULT_AGE - 1 },
  pregnancy: { minAge: ADOLESCENT_AGE, maxAge: 55 },
  substanceUse: { minAge: ADOLESCENT_AGE },
  highBloodPressure: { minAge: ADOLESCENT_AGE },
  heartAttackOrStent: { minAge: ADULT_AGE },
};

export const GUARDIAN_RELATIONSHIPS: Relationship[] = [
  'mother',
  'father',
  'parent',
  'legalGuardian',
];

export const LAST_TAKEN_CHOICES: LastTaken[] = [
  'today',
  'yesterday',
  'twoDaysAgo',
  'threeDaysAgo',
  'fourDaysAgo',
  'withinWeek',
  'overWeekAgo',
  'unknown',
];

export const REACTION_KEYS = [
  'rash',
  'swelling',
  'breathing',
  'stomach',
  'anaphylaxis',
  'unknown',
] as const;

export function parseEnteredDob({ values, openedOn }: LocalIntake) {
  return parseDateOfBirth(`${values.birthMonth}/${values.birthDay}/${values.birthYear}`, openedOn);
}

function getAgeInYears(dob: LocalDate, onDate: LocalDate): number {
  return Math.floor(countWholeMonths(dob, onDate) / 12);
}

/** Returns the ages by the recorded and the entered date of birth. Either may be the wrong one. */
function listPossibleAges(intake: LocalIntake): number[] {
  const dates = [intake.patient.dob, parseEnteredDob(intake).date ?? intake.patient.dob];
  return dates.map(dob => getAgeInYears(dob, intake.openedOn));
}

export function isMinor(dob: LocalDate, onDate: LocalDate): boolean {
  return getAgeInYears(dob, onDate) < ADULT_AGE;
}

export interface HealthQuestion {
  key: ConditionKey;
  followUps: FollowUpKey[];
}

export function listHealthQuestions(intake: LocalIntake): HealthQuestion[] {
  const ages = listPossibleAges(intake);

  function isInAgeRange(key: ConditionKey | FollowUpKey): boolean {
    const { minAge = 0, maxAge = Infinity } = AGE_RANGES[key] ?? {};
    return ages.some(age => age >= minAge && age <= maxAge);
  }

  return (Object.keys(FOLLOW_UPS_BY_CONDITION) as ConditionKey[])
    .filter(key => isInAgeRange(key) && !(key === 'pregnancy' && intake.values.sex === 'male'))
    .map(key => ({ key, followUps: FOLLOW_UPS_BY_CONDITION[key].filter(isInAgeRange) }));
}
