import { queryOptions } from '@tanstack/react-query';

import { callApi } from './callApi';
import type { Schemas } from '../../domain/types';

export function getKitsQuery() {
  return queryOptions({
    queryKey: ['kits'],
    queryFn: () => callApi('get', '/kits', {}, { isBackground: true }),
    meta: { isPersisted: true },
  });
}

export function connectKit(kitId: string, body: Schemas['KitConnectRequest']) {
  return callApi('post', '/kits/{kit_id}/connect', { path: { kit_id: kitId }, body });
}

export function releaseKit(kitId: string, body: Schemas['KitReleaseRequest']) {
  return callApi('post', '/kits/{kit_id}/release', { path: { kit_id: kitId }, body });
}
