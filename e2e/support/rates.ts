import type { Schemas } from '../../src/domain/types';

import type { Practice } from './Practice';

export async function getPayerId(practice: Practice, payerName: string): Promise<string> {
  const payers = await practice.callApi<Schemas['PayerResponse'][]>('GET', '/payers');
  const payer = payers.find(({ name }) => name === payerName);
  if (!payer) {
    throw new Error(`No payer has name=${payerName}`);
  }
  return payer.id;
}

/** Sets one payer's rate for every age band. The default is self-pay at $12.50 a minute. */
export async function setRate(
  practice: Practice,
  rate: Partial<Schemas['Rate']> = {},
  payerName = 'Self-pay',
): Promise<void> {
  await practice.callApi('PUT', '/rates', {
    payerId: await getPayerId(practice, payerName),
    rate: { amountCents: 1250, unit: 'minute', ...rate },
  });
}
