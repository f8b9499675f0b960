import { useQuery } from '@tanstack/react-query';

import { createOffice, deleteOffice, getOfficesQuery, updateOffice } from '../services/api/offices';
import { SCHEDULE_KEY } from '../services/api/schedule';

import { useInvalidatingMutation } from './useInvalidatingMutation';

/** Includes archived offices, which old records still name. */
export function useOffices() {
  return useQuery(getOfficesQuery());
}

export function useCreateOffice() {
  return useInvalidatingMutation(createOffice, getOfficesQuery().queryKey);
}

export function useUpdateOffice() {
  return useInvalidatingMutation(updateOffice, getOfficesQuery().queryKey, SCHEDULE_KEY);
}

export function useDeleteOffice() {
  return useInvalidatingMutation(deleteOffice, getOfficesQuery().queryKey);
}
