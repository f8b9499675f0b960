import { useQuery } from '@tanstack/react-query';

import { useInvalidatingMutation } from './useInvalidatingMutation';
import { getDevicesQuery, revokeDevice } from '../services/api/devices';

export function useDevices() {
  return useQuery(getDevicesQuery());
}

export function useRevokeDevice() {
  return useInvalidatingMutation(revokeDevice, getDevicesQuery().queryKey);
}
