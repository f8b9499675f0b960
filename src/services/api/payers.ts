import { queryOptions } from '@tanstack/react-query';

import type { Schemas } from '../../domain/types';

import { callApi } from './callApi';

export function getPayersQuery() {
  return queryOptions({
    queryKey: ['payers'],
    queryFn: () => callApi('get', '/payers', {}),
    meta: { isPersisted: true },
  });
}

export function createPayer(body: Schemas['PayerCreateRequest']) {
  return callApi('post', '/payers', { body });
}

export function updatePayer({ id, ...body }: Schemas['PayerUpdateRequest'] & { id: string }) {
  return callApi('patch', '/payers/{payer_id}', { path: { payer_id: id }, body });
}
