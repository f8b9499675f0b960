import { queryOptions } from '@tanstack/react-query';

import type { Schemas } from '../../domain/types';

import { callApi } from './callApi';

export function getDrugsQuery() {
  return queryOptions({
    queryKey: ['drugs'],
    queryFn: () => callApi('get', '/drugs', {}),
    meta: { isPersisted: true },
  });
}

export function saveDrug({ id, ...body }: Schemas['DrugSaveRequest'] & { id: string }) {
  return callApi('put', '/drugs/{drug_id}', { path: { drug_id: id }, body });
}
