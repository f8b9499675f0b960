import { useQuery } from '@tanstack/react-query';

import { getOrganizationQuery, updateOrganization } from '../services/api/organization';
import { PRODUCTION_KEY } from '../services/api/production';
import {
  addAgeBand,
  getRateTableQuery,
  moveAgeBand,
  removeAgeBand,
  setRate,
} from '../services/api/rates';
import { SCHEDULE_KEY } from '../services/api/schedule';

import { useInvalidatingMutation } from './useInvalidatingMutation';

const RATE_DEPENDENT_KEYS = [getRateTableQuery().queryKey, SCHEDULE_KEY];

export function useRateTable() {
  return useQuery(getRateTableQuery());
}

export function useSetRate() {
  return useInvalidatingMutation(setRate, ...RATE_DEPENDENT_KEYS);
}

export function useAddAgeBand() {
  return useInvalidatingMutation(addAgeBand, ...RATE_DEPENDENT_KEYS);
}

export function useMoveAgeBand() {
  return useInvalidatingMutation(moveAgeBand, ...RATE_DEPENDENT_KEYS);
}

export function useRemoveAgeBand() {
  return useInvalidatingMutation(removeAgeBand, ...RATE_DEPENDENT_KEYS);
}

export function useSetInsuranceMinimum() {
  return useInvalidatingMutation(
    (insuranceMinimum: number) => updateOrganization({ insuranceMinimum }),
    getOrganizationQuery().queryKey,
    PRODUCTION_KEY,
  );
}
