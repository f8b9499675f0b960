import { useQuery } from '@tanstack/react-query';

import { getPayersQuery } from '../services/api/payers';

export function usePayers() {
  return useQuery(getPayersQuery());
}

/** Returns a function that names a payer. A null id is the default, self-pay payer. */
export function usePayerName(): (payerId: string | null) => string | undefined {
  const payers = usePayers().data ?? [];
  return payerId => payers.find(payer => (payerId ? payer.id === payerId : payer.isDefault))?.name;
}
