import type { Schemas } from '../../domain/types';

import { callApi } from './callApi';

export function createAppointment(body: Schemas['AppointmentCreateRequest']) {
  return callApi('post', '/appointments', { body });
}

export function updateAppointment(
  appointmentId: string,
  body: Schemas['AppointmentUpdateRequest'],
) {
  return callApi('patch', '/appointments/{appointment_id}', {
    path: { appointment_id: appointmentId },
    body,
  });
}

export function deleteAppointment(appointmentId: string) {
  return callApi('delete', '/appointments/{appointment_id}', {
    path: { appointment_id: appointmentId },
  });
}
