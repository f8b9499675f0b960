import { queryOptions } from '@tanstack/react-query';

import type { Schemas } from '../../domain/types';

import { callApi } from './callApi';

export function getOfficesQuery() {
  return queryOptions({
    queryKey: ['offices'],
    queryFn: () => callApi('get', '/offices', {}),
    meta: { isPersisted: true },
  });
}

export function createOffice(body: Schemas['OfficeCreateRequest']) {
  return callApi('post', '/offices', { body });
}

export function updateOffice({ id, ...body }: Schemas['OfficeUpdateRequest'] & { id: string }) {
  return callApi('patch', '/offices/{office_id}', { path: { office_id: id }, body });
}

export function deleteOffice(id: string) {
  return callApi('delete', '/offices/{office_id}', { path: { office_id: id } });
}
