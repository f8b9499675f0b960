import Joi from 'joi';

import type kiosk from '../../translations/en/kiosk.json';
import {
  createEmailSchema,
  createRequiredTextSchema,
  createRuleSchema,
  findFormErrors,
  setMessage,
} from '../validation';
import { parseWeight } from '../weight';

import { listConsents } from './drafts';
import { isMinor, listHealthQuestions, parseEnteredDob } from './questions';
import { isSignatureEmpty } from './signature';
import { INTAKE_STEPS, type IntakeStep, type LocalIntake } from './types';

/** Codes instead of sentences, because the kiosk has its own language. */
type IntakeErrorCode = keyof typeof kiosk.invalid;

/** Keyed by field name, such as `phone` or `medications.0.name`, in the order on screen. */
export type StepErrors = Record<string, IntakeErrorCode | undefined>;

type ErrorEntry = [fieldName: string, code: string | false | undefined];

const MEDICATION_SCHEMA = Joi.object({
  name: createRequiredTextSchema('medicationName'),
  lastTaken: createRequiredTextSchema('choice'),
});
const ALLERGY_SCHEMA = Joi.object({
  substance: createRequiredTextSchema('allergySubstance'),
  reactions: setMessage(Joi.array().min(1), 'choice'),
});

function listSignerErrors(intake: LocalIntake): ErrorEntry[] {
  const { relationship, signerName } = intake.values;
  if (relationship === 'self') {
    return [['relationship', isMinor(intake.patient.dob, intake.openedOn) && 'guardianRequired']];
  }
  return relationship === null
    ? [['relationship', 'choice']]
    : [['signerName', !signerName.trim() && 'name']];
}

function findDobError(intake: LocalIntake): IntakeErrorCode | false {
  const { date, error } = parseEnteredDob(intake);
  if (date === undefined) {
    return error === 'future' ? 'futureDate' : 'date';
  }
  const isSelfSigned = intake.values.relationship === 'self';
  return isSelfSigned && isMinor(date, intake.openedOn) && 'guardianRequired';
}

function listDetailErrors(intake: LocalIntake): ErrorEntry[] {
  const { values } = intake;
  const schema = Joi.object({
    name: createRequiredTextSchema('name'),
    birthYear: createRuleSchema(() => findDobError(intake)),
    weight: createRuleSchema<string>(
      text => !!text.trim() && parseWeight(text, values.weightUnit) === null && 'weight',
    ),
    phone: setMessage(Joi.string().pattern(/(\d\D*){7}/), 'phone'),
    email: setMessage(createEmailSchema().allow(''), 'email'),
  });
  return Object.entries(findFormErrors(schema, values));
}

function listItemErrors(
  listName: string,
  hasItems: boolean | null,
  items: object[],
  schema: Joi.ObjectSchema,
): ErrorEntry[] {
  if (!hasItems) {
    return [[listName, hasItems === null && 'yesOrNo']];
  }
  return items.flatMap((item, index) =>
    Object.entries(findFormErrors(schema, item)).map(([name, code]): ErrorEntry => [
      `${listName}.${index}.${name}`,
      code,
    ]),
  );
}

const RULES_BY_STEP: Record<IntakeStep, (intake: LocalIntake) => ErrorEntry[]> = {
  signer: listSignerErrors,
  details: listDetailErrors,
  history: intake =>
    listHealthQuestions(intake).map(({ key }) => [
      key,
      !intake.values.conditions[key] && 'yesOrNo',
    ]),
  medications: ({ values }) =>
    listItemErrors('medications', values.hasMedications, values.medications, MEDICATION_SCHEMA),
  allergies: ({ values }) =>
    listItemErrors('allergies', values.hasAllergies, values.allergies, ALLERGY_SCHEMA),
  photos: () => [],
  consents: intake => [
    ...listConsents(intake).map(({ kind }): ErrorEntry => [
      kind,
      !intake.values.acceptedConsents.includes(kind) && 'consent',
    ]),
    ['signature', isSignatureEmpty(intake.values.signature) && 'signature'],
  ],
  review: () => [],
};

export function findStepErrors(intake: LocalIntake, step: IntakeStep): StepErrors {
  return Object.fromEntries(RULES_BY_STEP[step](intake).filter(([, code]) => code)) as StepErrors;
}

/** An edit can invalidate another step, as a new signer's name does to the signature. */
function findFirstInvalidStep(intake: LocalIntake): IntakeStep | undefined {
  return INTAKE_STEPS.find(step => Object.keys(findStepErrors(intake, step)).length > 0);
}

/** Returns `target`, unless a step before it is invalid. */
export function getReachableStep(intake: LocalIntake, target: IntakeStep): IntakeStep {
  const invalidStep = findFirstInvalidStep(intake);
  return INTAKE_STEPS.find(step => step === invalidStep || step === target) ?? target;
}
