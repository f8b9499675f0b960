import { queryOptions } from '@tanstack/react-query';

import { callApi } from './callApi';

export function getPayersQuery() {
  return queryOptions({
    queryKey: ['payers'],
    queryFn: () => callApi('get', '/payers', {}),
    meta: { isPersisted: true },
  });
}
