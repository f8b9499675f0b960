import { queryOptions } from '@tanstack/react-query';

import type { Schemas } from '../../domain/types';

import { callApi } from './callApi';

export function getTemplatesQuery() {
  return queryOptions({
    queryKey: ['templates'],
    queryFn: () => callApi('get', '/templates', {}),
    meta: { isPersisted: true },
  });
}

export function saveTemplate({ id, ...body }: Schemas['TemplateSaveRequest'] & { id: string }) {
  return callApi('put', '/templates/{template_id}', { path: { template_id: id }, body });
}

export function deleteTemplate(id: string) {
  return callApi('delete', '/templates/{template_id}', { path: { template_id: id } });
}
