import { toIsoString } from '../time';
import { convertWeightText, parseWeight } from '../weight';

import { getSignerName, listConsents, REACTION_SEPARATOR } from './drafts';
import { listHealthQuestions, parseEnteredDob } from './questions';
import type { IntakeAnswers, IntakeSubmission, LocalIntake } from './types';

/** Omits what the form hides, such as the follow-ups of a no. Every step must be valid. */
export function buildAnswers(intake: LocalIntake): IntakeAnswers {
  const { values } = intake;
  const dob = parseEnteredDob(intake).date;
  if (values.relationship === null || dob === undefined) {
    throw new Error(`Intake with id=${intake.id} has no valid relationship or date of birth`);
  }
  const questions = listHealthQuestions(intake);
  return {
    signer: { name: getSignerName(values), relationship: values.relationship },
    details: {
      name: values.name.trim(),
      dob,
      sex: values.sex,
      weightKg: parseWeight(convertWeightText(values.weight, values.weightUnit).kg, 'kg'),
      phone: values.phone.trim(),
      email: values.email.trim() || null,
      insuranceCarrier: values.insuranceCarrier.trim(),
      insuranceMemberId: values.insuranceMemberId.trim(),
    },
    conditions: questions.flatMap(({ key, followUps }) => {
      const answer = values.conditions[key];
      if (!answer?.isPresent) {
        return [];
      }
      const checkedFollowUps = followUps.filter(followUp => answer.followUps.includes(followUp));
      return [{ key, followUps: checkedFollowUps, note: answer.note.trim() }];
    }),
    deniedConditions: questions
      .map(({ key }) => key)
      .filter(key => values.conditions[key]?.isPresent === false),
    medications: (values.hasMedications ? values.medications : []).map(item => ({
      name: item.name.trim(),
      dose: item.dose.trim(),
      lastTaken: item.lastTaken ?? 'unknown',
    })),
    allergies: (values.hasAllergies ? values.allergies : []).map(item => ({
      substance: item.substance.trim(),
      reaction: item.reactions.join(REACTION_SEPARATOR),
    })),
    notes: values.notes.trim(),
  };
}

export function buildSubmission(intake: LocalIntake, id: string, now: number): IntakeSubmission {
  return {
    id,
    patientId: intake.patient.id,
    appointmentId: intake.appointmentId,
    language: intake.language,
    submittedAt: toIsoString(now),
    timezone: intake.timezone,
    answers: buildAnswers(intake),
    consents: listConsents(intake).map(({ kind, title, body }) => ({ kind, title, body })),
    signature: intake.values.signature,
  };
}
