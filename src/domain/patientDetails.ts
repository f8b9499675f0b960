import { t } from '../translations';

import { formatAge } from './cases';
import { formatDate, type LocalDate } from './dates';
import { joinDetails } from './text';
import type { Detail, Patient } from './types';
import { formatWeight, formatWeightInBothUnits } from './weight';

export const SEXES = ['female', 'male', 'other'] as const;

export function listHealthDetails(patient: Patient): Detail[] {
  return [
    { label: t('cases.dateOfBirth'), value: formatDate(patient.dob, 'longDate') },
    { label: t('patients.sex'), value: t(`cases.sex.${patient.sex}`) },
    {
      label: t('patients.weight'),
      value: patient.weightKg === null ? null : formatWeightInBothUnits(patient.weightKg),
    },
    {
      label: t('patients.allergies'),
      value: patient.allergies.join(', ') || t('patients.noneRecorded'),
    },
  ];
}

export function listContactDetails(patient: Patient): Detail[] {
  return [
    { label: t('cases.guardian'), value: patient.guardianName },
    { label: t('cases.phone'), value: patient.phone },
    { label: t('patients.email'), value: patient.email },
  ];
}

export function listInsuranceDetails(patient: Patient): Detail[] {
  return [
    { label: t('patients.insuranceCarrier'), value: patient.insuranceCarrier },
    { label: t('patients.insuranceMemberId'), value: patient.insuranceMemberId },
    { label: t('patients.insuranceGroupNumber'), value: patient.insuranceGroupNumber },
  ];
}

export function listPatientDetails(patient: Patient): Detail[] {
  return [
    { label: t('patients.name'), value: patient.name },
    ...listHealthDetails(patient),
    ...listContactDetails(patient),
    ...listInsuranceDetails(patient),
  ];
}

/** "54 y · Female · 78 kg" */
export function formatDemographics(patient: Patient, onDate: LocalDate): string {
  return joinDetails(
    formatAge(patient.dob, onDate),
    patient.sex !== 'unknown' && t(`cases.sex.${patient.sex}`),
    formatWeight(patient.weightKg),
  );
}
