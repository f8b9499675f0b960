import { queryOptions } from '@tanstack/react-query';

import { callApi } from './callApi';

export function getOrganizationQuery() {
  return queryOptions({
    queryKey: ['organization'],
    queryFn: () => callApi('get', '/organization', {}),
    meta: { isPersisted: true },
  });
}
