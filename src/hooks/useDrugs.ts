import { useQuery } from '@tanstack/react-query';

import { useInvalidatingMutation } from './useInvalidatingMutation';
import { getDrugsQuery, saveDrug } from '../services/api/drugs';

export function useDrugs() {
  return useQuery(getDrugsQuery());
}

export function useSaveDrug() {
  return useInvalidatingMutation(saveDrug, getDrugsQuery().queryKey);
}
