import Joi from 'joi';

import { t } from '../../translations';
import { formatMoney, parseMoney } from '../money';
import { createRuleSchema } from '../validation';

export interface AmountValues {
  amount: string;
  note: string;
}

export function findAmountError(text: string, maxCents: number): string | null {
  const cents = parseMoney(text);
  if (!cents) {
    return t('billing.form.invalidAmount');
  }
  return cents > maxCents
    ? t('billing.form.amountTooHigh', { amount: formatMoney(maxCents) })
    : null;
}

export function createAmountSchema(maxCents: number): Joi.ObjectSchema {
  return Joi.object({
    amount: createRuleSchema((text: string) => findAmountError(text, maxCents)),
  });
}

/** The server refuses the request if `fullAmountCents` is no longer what is due or refundable. */
export function buildAmountFields({ amount, note }: AmountValues, fullAmountCents: number) {
  return { amountCents: parseMoney(amount) ?? 0, fullAmountCents, note };
}
