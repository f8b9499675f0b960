import Joi from 'joi';

import { t } from '../../translations';
import type { Role, User } from '../types';
import { createEmailSchema, createRequiredTextSchema, createRuleSchema } from '../validation';

import { findNpiError } from './identifiers';

export type AccountFormValues = Pick<
  User,
  'displayName' | 'email' | 'role' | 'credentials' | 'licenseNumber' | 'npi'
>;

export const ROLES: readonly Role[] = ['provider', 'anesAssistant', 'officeStaff', 'admin'];

export function createAccountFormValues(user?: User): AccountFormValues {
  return {
    displayName: user?.displayName ?? '',
    email: user?.email ?? '',
    role: user?.role ?? 'anesAssistant',
    credentials: user?.credentials ?? '',
    licenseNumber: user?.licenseNumber ?? '',
    npi: user?.npi ?? '',
  };
}

export function createAccountFormSchema(): Joi.ObjectSchema {
  return Joi.object({
    displayName: createRequiredTextSchema(t('settings.staff.nameRequired')),
    email: createEmailSchema(),
    npi: createRuleSchema(findNpiError),
  });
}
