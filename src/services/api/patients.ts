import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import type { Schemas } from '../../domain/types';

import { callApi } from './callApi';
import { SCHEDULE_KEY } from './schedule';

/** The key holds the search text, so this query must never be persisted. */
export function getPatientSearchQuery(text: string) {
  return infiniteQueryOptions({
    queryKey: [...SCHEDULE_KEY, 'patientSearch', text],
    queryFn: ({ pageParam }) =>
      callApi('post', '/patients/search', { body: { text, cursor: pageParam } }),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
  });
}

export function getPatientQuery(patientId: string) {
  return queryOptions({
    queryKey: [...SCHEDULE_KEY, 'patient', patientId],
    queryFn: () => callApi('get', '/patients/{patient_id}', { path: { patient_id: patientId } }),
  });
}

export function getPatientVisitsQuery(patientId: string) {
  return queryOptions({
    queryKey: [...SCHEDULE_KEY, 'patientVisits', patientId],
    queryFn: () =>
      callApi('get', '/patients/{patient_id}/visits', { path: { patient_id: patientId } }),
  });
}

export function findDuplicatePatients(body: Schemas['DuplicateSearchRequest']) {
  return callApi('post', '/patients/duplicates', { body });
}

export function createPatient(body: Schemas['PatientCreateRequest']) {
  return callApi('post', '/patients', { body });
}

export function updatePatient(patientId: string, body: Schemas['PatientUpdateRequest']) {
  return callApi('patch', '/patients/{patient_id}', { path: { patient_id: patientId }, body });
}
