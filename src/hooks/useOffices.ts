import { useQuery } from '@tanstack/react-query';

import { getOfficesQuery } from '../services/api/offices';

export function useOffices() {
  return useQuery(getOfficesQuery());
}
