import { queryOptions } from '@tanstack/react-query';

import { callApi } from './callApi';
import type { Schemas } from '../../domain/types';

export function getOrganizationQuery() {
  return queryOptions({
    queryKey: ['organization'],
    queryFn: () => callApi('get', '/organization', {}),
    meta: { isPersisted: true },
  });
}

export function updateOrganization(body: Schemas['OrganizationUpdateRequest']) {
  return callApi('patch', '/organization', { body });
}
