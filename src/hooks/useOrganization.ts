import { useQuery } from '@tanstack/react-query';

import { getOrganizationQuery } from '../services/api/organization';

export function useOrganization() {
  return useQuery(getOrganizationQuery());
}
