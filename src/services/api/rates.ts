import { queryOptions } from '@tanstack/react-query';

import type { Schemas } from '../../domain/types';

import { callApi } from './callApi';

export function getRateTableQuery() {
  return queryOptions({
    queryKey: ['rates'],
    queryFn: () => callApi('get', '/rates', {}),
    meta: { isPersisted: true },
  });
}

export function setRate(body: Schemas['RateSetRequest']) {
  return callApi('put', '/rates', { body });
}

export function addAgeBand(minAge: number) {
  return callApi('post', '/rates/age-bands', { body: { minAge } });
}

export function moveAgeBand(body: Schemas['AgeBandMoveRequest']) {
  return callApi('patch', '/rates/age-bands', { body });
}

export function removeAgeBand(minAge: number) {
  return callApi('delete', '/rates/age-bands', { query: { minAge } });
}
