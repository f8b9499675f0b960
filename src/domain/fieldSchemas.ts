import Joi from 'joi';

import { t } from '../translations';
import { MAX_SHORT_TEXT_LENGTH } from './validation';

export function createOptionalTextSchema(maxLength = MAX_SHORT_TEXT_LENGTH): Joi.StringSchema {
  return Joi.string()
    .trim()
    .allow('')
    .max(maxLength)
    .message(t('common.maxLength', { count: maxLength }));
}

/** `findError` receives the field's value and the whole form, and returns a message or nothing. */
export function createCustomSchema<Value, Values = unknown>(
  findError: (value: Value, values: Values) => string | false | undefined,
): Joi.AnySchema {
  return Joi.any().custom((value: Value, helpers) => {
    const message = findError(value, helpers.state.ancestors[0]);
    return message ? helpers.message({ custom: message }) : value;
  });
}
