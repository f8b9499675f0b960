import type { LocalDate } from '../dates';
import { normalizeText } from '../text';
import type { Patient } from '../types';

import type {
  AllergyValues,
  ConditionKey,
  ConsentText,
  IntakeAnswers,
  IntakeLanguage,
  IntakeValues,
  LocalIntake,
} from './types';

export const REACTION_SEPARATOR = ', ';

/** An earlier answer to these says nothing about today. */
const TRANSIENT_CONDITIONS: ConditionKey[] = ['recentIllness', 'pregnancy'];
const UNSIGNED_VALUES = { acceptedConsents: [], signature: [] };

type DraftOptions = Pick<
  LocalIntake,
  'id' | 'appointmentId' | 'timezone' | 'openedOn' | 'consentTexts' | 'language'
>;

export function createDraft(
  patient: Patient,
  lastAnswers: IntakeAnswers | undefined,
  options: DraftOptions,
): LocalIntake {
  const medications = (lastAnswers?.medications ?? []).map(item => ({ ...item, lastTaken: null }));
  const allergies = buildAllergyValues(patient, lastAnswers);
  return {
    ...options,
    patient: { id: patient.id, name: patient.name, dob: patient.dob },
    isReturningPatient: lastAnswers !== undefined,
    step: 'signer',
    submission: null,
    refusalCode: null,
    values: {
      relationship: null,
      signerName: '',
      name: patient.name,
      // Left empty, so that the answer checks the record.
      birthMonth: '',
      birthDay: '',
      birthYear: '',
      sex: patient.sex,
      weight: '',
      weightUnit: 'lb',
      phone: patient.phone,
      email: patient.email ?? '',
      conditions: lastAnswers ? buildConditionValues(lastAnswers) : {},
      notes: lastAnswers?.notes ?? '',
      hasMedications: medications.length > 0 || null,
      medications,
      hasAllergies: allergies.length > 0 || null,
      allergies,
      photoIds: {},
      insuranceCarrier: patient.insuranceCarrier,
      insuranceMemberId: patient.insuranceMemberId,
      ...UNSIGNED_VALUES,
    },
  };
}

function buildConditionValues(answers: IntakeAnswers): IntakeValues['conditions'] {
  const conditions: IntakeValues['conditions'] = {};
  for (const key of answers.deniedConditions) {
    conditions[key] = { isPresent: false, followUps: [], note: '' };
  }
  for (const { key, followUps, note } of answers.conditions) {
    conditions[key] = { isPresent: true, followUps, note };
  }
  return omitTransientConditions(conditions);
}

function omitTransientConditions(conditions: IntakeValues['conditions']) {
  const lastingConditions = { ...conditions };
  TRANSIENT_CONDITIONS.forEach(key => delete lastingConditions[key]);
  return lastingConditions;
}

function buildAllergyValues(patient: Patient, lastAnswers?: IntakeAnswers): AllergyValues[] {
  const reported = lastAnswers?.allergies ?? [];
  const reportedNames = reported.map(({ substance }) => normalizeText(substance));
  return [
    ...reported.map(({ substance, reaction }) => ({
      substance,
      reactions: reaction ? reaction.split(REACTION_SEPARATOR) : [],
    })),
    ...patient.allergies
      .filter(substance => !reportedNames.includes(normalizeText(substance)))
      .map(substance => ({ substance, reactions: [] })),
  ];
}

/** Reopens a draft or a refused intake. On a later day, it asks again for what depends on the date. */
export function resumeDraft(
  intake: LocalIntake,
  { id, name, dob }: Patient,
  today: LocalDate,
  consentTexts: ConsentText[],
): LocalIntake {
  const draft = { ...intake, patient: { id, name, dob }, submission: null, refusalCode: null };
  if (intake.openedOn === today) {
    return draft;
  }
  const values = {
    ...intake.values,
    conditions: omitTransientConditions(intake.values.conditions),
    medications: intake.values.medications.map(item => ({ ...item, lastTaken: null })),
    ...UNSIGNED_VALUES,
  };
  return { ...draft, openedOn: today, consentTexts, step: 'signer', values };
}

export function getSignerName(values: IntakeValues): string {
  return (values.relationship === 'self' ? values.name : values.signerName).trim();
}

/** A signature is void once the form names another signer. */
export function changeValues(intake: LocalIntake, changes: Partial<IntakeValues>): LocalIntake {
  const values = { ...intake.values, ...changes };
  const isSameSigner = getSignerName(values) === getSignerName(intake.values);
  return { ...intake, values: isSameSigner ? values : { ...values, ...UNSIGNED_VALUES } };
}

/** A signature covers only the texts in the language in which they were read. */
export function changeLanguage(intake: LocalIntake, language: IntakeLanguage): LocalIntake {
  return { ...intake, language, values: { ...intake.values, ...UNSIGNED_VALUES } };
}

export function listConsents({ consentTexts, language }: LocalIntake): ConsentText[] {
  return consentTexts.filter(text => text.language === language);
}
