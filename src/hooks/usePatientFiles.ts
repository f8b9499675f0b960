import { useQuery } from '@tanstack/react-query';

import { downloadFile } from '../services/api/downloads';
import { getFileSource, getPatientFilesQuery } from '../services/api/files';

import { usePlatform } from './useRuntime';

export function usePatientFiles(patientId: string) {
  return useQuery(getPatientFilesQuery(patientId));
}

/** Uses a temporary file, because a remote image would stay in the system's image cache. */
export function useFilePreview(fileId: string) {
  const { files } = usePlatform();
  return useQuery({
    queryKey: ['filePreview', fileId],
    queryFn: () => downloadFile(files, getFileSource(fileId)),
    staleTime: Infinity,
    // The system can delete a temporary file at any time, so the URI is not reused.
    gcTime: 0,
  });
}
