import { queryOptions } from '@tanstack/react-query';

import type { Schemas } from '../../domain/types';

import { callApi } from './callApi';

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
