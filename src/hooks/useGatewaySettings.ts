import { useQuery } from '@tanstack/react-query';

import {
  GATEWAY_SETTINGS_KEY,
  getGatewaySettingsQuery,
  removeGatewayKey,
  setGatewayKey,
} from '../services/api/billing';
import { SCHEDULE_KEY } from '../services/api/schedule';

import { useInvalidatingMutation } from './useInvalidatingMutation';

export function useGatewaySettings() {
  return useQuery(getGatewaySettingsQuery());
}

export function useSetGatewayKey() {
  return useInvalidatingMutation(setGatewayKey, GATEWAY_SETTINGS_KEY, SCHEDULE_KEY);
}

export function useRemoveGatewayKey() {
  return useInvalidatingMutation<void, void>(removeGatewayKey, GATEWAY_SETTINGS_KEY, SCHEDULE_KEY);
}
