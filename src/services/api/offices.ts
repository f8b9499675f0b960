import { queryOptions } from '@tanstack/react-query';

import { callApi } from './callApi';

export function getOfficesQuery() {
  return queryOptions({
    queryKey: ['offices'],
    queryFn: () => callApi('get', '/offices', {}),
    meta: { isPersisted: true },
  });
}
