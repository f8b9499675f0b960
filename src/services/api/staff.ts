import { queryOptions } from '@tanstack/react-query';

import { callApi } from './callApi';

export function getStaffQuery() {
  return queryOptions({
    queryKey: ['staff'],
    queryFn: () => callApi('get', '/staff', {}),
    meta: { isPersisted: true },
  });
}
