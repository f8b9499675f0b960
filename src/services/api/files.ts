import { queryOptions } from '@tanstack/react-query';

import { callApi } from './callApi';
import type { DownloadSource } from './downloads';
import { SCHEDULE_KEY } from './schedule';

/** The key is under `SCHEDULE_KEY`, so the list refreshes with its patient. */
export function getPatientFilesQuery(patientId: string) {
  return queryOptions({
    queryKey: [...SCHEDULE_KEY, 'patientFiles', patientId],
    queryFn: () =>
      callApi('get', '/patients/{patient_id}/files', { path: { patient_id: patientId } }),
    meta: { isPersisted: true },
  });
}

export function deleteFile(fileId: string) {
  return callApi('delete', '/files/{file_id}', { path: { file_id: fileId } });
}

export function getFileSource(fileId: string): DownloadSource {
  return { url: `/files/${fileId}` };
}

export function getPatientZipSource(patientId: string): DownloadSource {
  return { url: `/patients/${patientId}/files/zip` };
}
