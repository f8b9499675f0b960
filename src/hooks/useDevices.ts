import { useQuery } from '@tanstack/react-query';

import { getDevicesQuery, revokeDevice } from '../services/api/devices';

import { useInvalidatingMutation } from './useInvalidatingMutation';

export function useDevices() {
  return useQuery(getDevicesQuery());
}

export function useRevokeDevice() {
  return useInvalidatingMutation(revokeDevice, getDevicesQuery().queryKey);
}
