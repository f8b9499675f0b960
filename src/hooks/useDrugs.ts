import { useQuery } from '@tanstack/react-query';

import { getDrugsQuery } from '../services/api/drugs';

export function useDrugs() {
  return useQuery(getDrugsQuery());
}
