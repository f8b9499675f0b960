import { queryOptions } from '@tanstack/react-query';

import { callApi } from './callApi';

export function getTemplatesQuery() {
  return queryOptions({
    queryKey: ['templates'],
    queryFn: () => callApi('get', '/templates', {}),
    meta: { isPersisted: true },
  });
}
