import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import type { ProductionFilter } from '../domain/production';
import { getProductionQuery } from '../services/api/production';

/** Refetches when its screen regains focus, and not for each edit of a chart opened above it. */
export function useProduction(filter: ProductionFilter) {
  return useQuery({ ...getProductionQuery(filter), subscribed: useIsFocused() });
}
