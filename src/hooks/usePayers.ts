import { useQuery } from '@tanstack/react-query';

import { createPayer, getPayersQuery, updatePayer } from '../services/api/payers';
import { SCHEDULE_KEY } from '../services/api/schedule';

import { useInvalidatingMutation } from './useInvalidatingMutation';

export function usePayers() {
  return useQuery(getPayersQuery());
}

/** Returns a function that names a payer. A null id is the default, self-pay payer. */
export function usePayerName(): (payerId: string | null) => string | undefined {
  const payers = usePayers().data ?? [];
  return payerId => payers.find(payer => (payerId ? payer.id === payerId : payer.isDefault))?.name;
}

export function useCreatePayer() {
  return useInvalidatingMutation(createPayer, getPayersQuery().queryKey);
}

export function useUpdatePayer() {
  return useInvalidatingMutation(updatePayer, getPayersQuery().queryKey, SCHEDULE_KEY);
}
