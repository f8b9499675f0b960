import { queryOptions } from '@tanstack/react-query';

import type { Schemas } from '../../domain/types';

import { callApi } from './callApi';

export function getStaffQuery() {
  return queryOptions({
    queryKey: ['staff'],
    queryFn: () => callApi('get', '/staff', {}),
    meta: { isPersisted: true },
  });
}

export function createStaffMember(body: Schemas['StaffCreateRequest']) {
  return callApi('post', '/staff', { body });
}

export function updateStaffMember({ id, ...body }: Schemas['StaffUpdateRequest'] & { id: string }) {
  return callApi('patch', '/staff/{user_id}', { path: { user_id: id }, body });
}

export function resendInvitation(id: string) {
  const path = { user_id: id };
  return callApi('post', '/staff/{user_id}/invitation', { path }, { isRetryDisabled: true });
}

export function updateAccount(body: Schemas['AccountUpdateRequest']) {
  return callApi('patch', '/me', { body });
}
