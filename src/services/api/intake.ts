import { queryOptions } from '@tanstack/react-query';

import type { Schemas } from '../../domain/types';

import { callApi } from './callApi';

export function getConsentTextsQuery() {
  return queryOptions({
    queryKey: ['consentTexts'],
    queryFn: () => callApi('get', '/consent-texts', {}, { isBackground: true }),
    meta: { isPersisted: true },
  });
}

export function saveConsentText(body: Schemas['ConsentTextRequest']) {
  return callApi('put', '/consent-texts', { body });
}

export function getPatientIntakeQuery(patientId: string) {
  const path = { patient_id: patientId };
  return queryOptions({
    queryKey: ['patientIntake', patientId],
    queryFn: () =>
      callApi('get', '/patients/{patient_id}/intake', { path }, { isBackground: true }),
    meta: { isPersisted: true },
  });
}

export function postIntake(body: Schemas['IntakeRequest']) {
  return callApi('post', '/intakes', { body });
}
