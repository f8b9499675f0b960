import { queryOptions } from '@tanstack/react-query';

import { callApi } from './callApi';

export function getDevicesQuery() {
  return queryOptions({
    queryKey: ['devices'],
    queryFn: () => callApi('get', '/devices', {}),
    staleTime: 0,
  });
}

export function revokeDevice(id: string) {
  return callApi('delete', '/devices/{device_id}', { path: { device_id: id } });
}
