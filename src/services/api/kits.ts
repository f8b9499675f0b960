import { queryOptions } from '@tanstack/react-query';

import type { TimeInterval } from '../../domain/kits';
import { toIsoString } from '../../domain/time';
import type { Schemas } from '../../domain/types';

import { callApi } from './callApi';

export function getKitsQuery() {
  return queryOptions({
    queryKey: ['kits'],
    queryFn: () => callApi('get', '/kits', {}, { isBackground: true }),
    meta: { isPersisted: true },
  });
}

export function getKitSessionsQuery(chartId: string) {
  return queryOptions({
    queryKey: ['kits', 'sessions', chartId],
    queryFn: () => callApi('get', '/kits/sessions', { query: { chartId } }, { isBackground: true }),
    meta: { isPersisted: true },
  });
}

export function getKitSignalQuery(kitId: string, chartId: string) {
  const inputs = { path: { kit_id: kitId }, query: { chartId } };
  return queryOptions({
    queryKey: ['kits', 'signal', kitId, chartId],
    queryFn: () => callApi('get', '/kits/{kit_id}/signal', inputs, { isBackground: true }),
    // A cached proposal could be the previous patient's.
    gcTime: 0,
  });
}

export function getKitTrendQuery(kitId: string, { start, end }: TimeInterval) {
  const query = { start: toIsoString(start), end: toIsoString(end) };
  return queryOptions({
    queryKey: ['kits', 'trend', kitId, query],
    queryFn: () =>
      callApi(
        'get',
        '/kits/{kit_id}/trend',
        { path: { kit_id: kitId }, query },
        { isBackground: true },
      ),
    gcTime: 0,
  });
}

export function connectKit(kitId: string, body: Schemas['KitConnectRequest']) {
  return callApi('post', '/kits/{kit_id}/connect', { path: { kit_id: kitId }, body });
}

export function releaseKit(kitId: string, body: Schemas['KitReleaseRequest']) {
  return callApi('post', '/kits/{kit_id}/release', { path: { kit_id: kitId }, body });
}

export function takeOverKit(kitId: string, body: Schemas['KitTakeoverRequest']) {
  return callApi('post', '/kits/{kit_id}/takeover', { path: { kit_id: kitId }, body });
}

export function endKitCase(kitId: string, body: Schemas['KitReleaseRequest']) {
  return callApi('post', '/kits/{kit_id}/end-case', { path: { kit_id: kitId }, body });
}

export function moveKit(kitId: string, body: Schemas['KitMoveRequest']) {
  return callApi('post', '/kits/{kit_id}/move', { path: { kit_id: kitId }, body });
}

export function updateKit(kitId: string, body: Schemas['KitUpdateRequest']) {
  return callApi('patch', '/kits/{kit_id}', { path: { kit_id: kitId }, body });
}

export function rotateKitToken(kitId: string) {
  return callApi('post', '/kits/{kit_id}/token', { path: { kit_id: kitId } });
}

export function revokeKitToken(kitId: string) {
  return callApi('delete', '/kits/{kit_id}/token', { path: { kit_id: kitId } });
}

export function createKit(body: Schemas['KitCreateRequest']) {
  return callApi('post', '/kits', { body });
}

export function saveKitSession(
  kitId: string,
  sessionId: string,
  body: Schemas['KitSessionRequest'],
) {
  const path = { kit_id: kitId, session_id: sessionId };
  return callApi('put', '/kits/{kit_id}/sessions/{session_id}', { path, body });
}
