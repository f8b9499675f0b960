import { queryOptions } from '@tanstack/react-query';

import type { LocalDate } from '../../domain/dates';
import type { Schemas } from '../../domain/types';
import { ApiError } from '../../network/apiError';

import { callApi } from './callApi';
import { SCHEDULE_KEY } from './schedule';

/** Under `SCHEDULE_KEY`, because the draft depends on the patient and the appointment. */
export const CONSIDERATIONS_KEY = [...SCHEDULE_KEY, 'considerations'] as const;

export function getConsiderationsQuery(appointmentId: string, patientId: string) {
  return queryOptions({
    queryKey: [...CONSIDERATIONS_KEY, appointmentId, patientId],
    async queryFn() {
      const considerations = await callApi(
        'get',
        '/appointments/{appointment_id}/considerations',
        { path: { appointment_id: appointmentId } },
        { isBackground: true },
      );
      // Another device may have changed the appointment's patient since the schedule was loaded.
      if (considerations.patientId !== patientId) {
        throw new ApiError('appointmentPatientChanged', 409);
      }
      return considerations;
    },
    meta: { isPersisted: true },
  });
}

export function approveConsiderations(appointmentId: string, revision: string) {
  return callApi('post', '/appointments/{appointment_id}/considerations/approve', {
    path: { appointment_id: appointmentId },
    body: { revision },
  });
}

export function saveBullet(patientId: string, body: Schemas['BulletEdit']) {
  const path = { patient_id: patientId };
  return callApi('put', '/patients/{patient_id}/considerations/bullets', { path, body });
}

export function saveMedication(patientId: string, body: Schemas['MedicationEdit']) {
  const path = { patient_id: patientId };
  return callApi('put', '/patients/{patient_id}/considerations/medications', { path, body });
}

export function resetEdit(patientId: string, key: string) {
  const path = { patient_id: patientId };
  return callApi('post', '/patients/{patient_id}/considerations/reset', { path, body: { key } });
}

export function confirmDob(patientId: string, dob: LocalDate) {
  const path = { patient_id: patientId };
  return callApi('post', '/patients/{patient_id}/confirm-dob', { path, body: { dob } });
}
