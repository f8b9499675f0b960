import { useQuery } from '@tanstack/react-query';

import { getOrganizationQuery, updateOrganization } from '../services/api/organization';

import { useInvalidatingMutation } from './useInvalidatingMutation';

export function useOrganization() {
  return useQuery(getOrganizationQuery());
}

export function useUpdateOrganization() {
  return useInvalidatingMutation(updateOrganization, getOrganizationQuery().queryKey);
}
