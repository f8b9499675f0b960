import Joi from 'joi';

import { t } from '../translations';

export const MAX_NAME_LENGTH = 120;
export const MAX_SHORT_TEXT_LENGTH = 255;
export const MAX_LONG_TEXT_LENGTH = 10_000;
export const MAX_DRUG_AMOUNT = 100_000;

/** Makes every failure of `schema` report `message`. */
export function setMessage<Schema extends Joi.AnySchema>(schema: Schema, message: string): Schema {
  return schema.messages({ '*': message });
}

export function createRequiredTextSchema(message: string): Joi.StringSchema {
  return setMessage(Joi.string().trim().required(), message);
}

export function createOptionalTextSchema(maxLength = MAX_SHORT_TEXT_LENGTH): Joi.StringSchema {
  return Joi.string()
    .trim()
    .allow('')
    .max(maxLength)
    .message(t('common.maxLength', { count: maxLength }));
}

export function createEmailSchema(): Joi.StringSchema {
  return setMessage(Joi.string().trim().email({ tlds: false }), t('common.invalidEmail'));
}

/** Checks a field with a plain function, which also gets the form's other values. */
export function createRuleSchema<Value, Values = unknown>(
  findError: (value: Value, values: Values) => string | false | null | undefined,
): Joi.AnySchema {
  return Joi.any().custom((value: Value, helpers) => {
    const message = findError(value, helpers.state.ancestors[0]);
    // Passed as a variable, because Joi would evaluate braces in a message that quotes a name.
    return message ? helpers.message({ custom: '{#message}' }, { message }) : value;
  });
}

/** Returns the first error of each field, in the shape that Formik's `validate` expects. */
export function findFormErrors<Values>(
  schema: Joi.ObjectSchema<Values>,
  values: Values,
): Record<string, string> {
  const { error } = schema.validate(values, { abortEarly: false, allowUnknown: true });
  const errors: Record<string, string> = {};
  for (const { path, message } of error?.details ?? []) {
    errors[String(path[0])] ??= message;
  }
  return errors;
}
