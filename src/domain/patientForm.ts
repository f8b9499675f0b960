import Joi from 'joi';

import { t } from '../translations';

import { parseDateOfBirth } from './dateOfBirth';
import { formatDate, type LocalDate } from './dates';
import { formatNumber } from './numbers';
import type { Patient } from './types';
import {
  createEmailSchema,
  createOptionalTextSchema,
  createRuleSchema,
  MAX_NAME_LENGTH,
} from './validation';
import { convertWeightText, MAX_WEIGHTS, parseWeight, type WeightUnit } from './weight';

const MAX_ALLERGY_COUNT = 50;

export type PatientValues = ReturnType<typeof buildPatientValues>;

export function buildPatientValues(patient?: Patient) {
  return {
    name: patient?.name ?? '',
    dob: patient ? formatDate(patient.dob, 'numeric') : '',
    sex: patient?.sex ?? 'unknown',
    weight: convertWeightText(patient?.weightKg ? formatNumber(patient.weightKg, 2) : '', 'kg'),
    allergies: patient?.allergies.join(', ') ?? '',
    guardianName: patient?.guardianName ?? '',
    phone: patient?.phone ?? '',
    email: patient?.email ?? '',
    insuranceCarrier: patient?.insuranceCarrier ?? '',
    insuranceMemberId: patient?.insuranceMemberId ?? '',
    insuranceGroupNumber: patient?.insuranceGroupNumber ?? '',
  };
}

export function buildPatientFields({ weight, ...values }: PatientValues, today: LocalDate) {
  return {
    ...values,
    dob: parseDateOfBirth(values.dob, today).date ?? values.dob,
    weightKg: parseWeight(weight.kg, 'kg'),
    allergies: splitAllergies(values.allergies),
    email: values.email.trim() || null,
  };
}

/** A comma inside parentheses, as in "penicillin (rash, hives)", does not separate allergies. */
export function splitAllergies(text: string): string[] {
  const names = text.split(/[,;\n](?![^(]*\))/).map(name => name.trim());
  return [...new Set(names.filter(Boolean))];
}

export function findWeightError(text: string, unit: WeightUnit): string | undefined {
  const isValid = text.trim() === '' || parseWeight(text, unit) !== null;
  return isValid
    ? undefined
    : t('patients.invalidWeight', { maximum: formatNumber(MAX_WEIGHTS[unit]), unit });
}

export function createPatientSchema(today: LocalDate): Joi.ObjectSchema {
  return Joi.object({
    name: Joi.string()
      .trim()
      .max(MAX_NAME_LENGTH)
      .messages({
        'string.empty': t('patients.nameRequired'),
        'string.max': t('common.maxLength', { count: MAX_NAME_LENGTH }),
      }),
    dob: createRuleSchema((text: string) => {
      const { error } = parseDateOfBirth(text, today);
      return error && t(`patients.dobErrors.${error}`);
    }),
    weight: createRuleSchema(({ kg, lb }: PatientValues['weight']) =>
      kg ? findWeightError(kg, 'kg') : findWeightError(lb, 'lb'),
    ),
    allergies: createRuleSchema((text: string) => {
      const names = splitAllergies(text);
      const isOverLimit =
        names.length > MAX_ALLERGY_COUNT || names.some(name => name.length > MAX_NAME_LENGTH);
      return isOverLimit && t('patients.invalidAllergies');
    }),
    guardianName: createOptionalTextSchema(),
    phone: createOptionalTextSchema(),
    email: createEmailSchema().allow(''),
    insuranceCarrier: createOptionalTextSchema(),
    insuranceMemberId: createOptionalTextSchema(),
    insuranceGroupNumber: createOptionalTextSchema(),
  });
}
