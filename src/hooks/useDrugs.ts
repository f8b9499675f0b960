import { useQuery } from '@tanstack/react-query';

import { getDrugsQuery, saveDrug } from '../services/api/drugs';

import { useInvalidatingMutation } from './useInvalidatingMutation';

export function useDrugs() {
  return useQuery(getDrugsQuery());
}

export function useSaveDrug() {
  return useInvalidatingMutation(saveDrug, getDrugsQuery().queryKey);
}
