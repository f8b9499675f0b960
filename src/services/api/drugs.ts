import { queryOptions } from '@tanstack/react-query';

import { callApi } from './callApi';

export function getDrugsQuery() {
  return queryOptions({
    queryKey: ['drugs'],
    queryFn: () => callApi('get', '/drugs', {}),
    meta: { isPersisted: true },
  });
}
