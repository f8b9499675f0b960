import { useQuery } from '@tanstack/react-query';

import { useInvalidatingMutation } from './useInvalidatingMutation';
import { getOrganizationQuery, updateOrganization } from '../services/api/organization';

export function useOrganization() {
  return useQuery(getOrganizationQuery());
}

export function useUpdateOrganization() {
  return useInvalidatingMutation(updateOrganization, getOrganizationQuery().queryKey);
}
