import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateId } from 'uuid';

import { MAX_FILE_BYTES } from '../domain/patientFiles';
import { getErrorMessage, hasErrorCode, isRefusal } from '../network/apiError';
import { getPatientFilesQuery } from '../services/api/files';
import { uploadFile } from '../services/api/uploads';
import type { UploadableFile } from '../services/platform/fileTransfer';

import { useConfirmation } from './useConfirmation';
import { usePlatform } from './useRuntime';
import { useToast } from './useToast';

/** Picks a file and adds it to a patient's files. The upload continues if the screen closes. */
export function useFileUpload(patientId: string) {
  const { t } = useTranslation();
  const { documentPicker } = usePlatform();
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const [fileName, setFileName] = useState<string | null>(null);
  const [fraction, setFraction] = useState(0);

  function showRefusal(name: string, reason: string) {
    showToast({ message: t('files.uploadFailed', { name, reason }), isError: true });
  }

  /** Every attempt has the same `id`, so a retry cannot store the file twice. */
  async function sendFile(file: UploadableFile, id: string): Promise<void> {
    const { name } = file;
    try {
      setFraction(0);
      await uploadFile({ id, patientId, file, onProgress: setFraction });
      showToast({ message: t('files.added', { name }) });
    } catch (error) {
      if (isRefusal(error)) {
        const isTooLarge = hasErrorCode(error, 'requestTooLarge');
        showRefusal(name, isTooLarge ? t('files.tooLarge') : getErrorMessage(error));
        return;
      }
      const shouldRetry = await requestConfirmation({
        title: t('files.uploadUnconfirmed', { name }),
        message: getErrorMessage(error),
        confirmLabel: t('files.retry'),
      });
      if (shouldRetry) {
        await sendFile(file, id);
      }
    }
  }

  async function addFile(): Promise<void> {
    const file = await documentPicker
      .pickFile()
      .catch(() => showToast({ message: t('files.pickFailed'), isError: true }));
    if (!file) {
      return;
    }
    if (file.size !== null && file.size > MAX_FILE_BYTES) {
      showRefusal(file.name, t('files.tooLarge'));
    } else {
      setFileName(file.name);
      await sendFile(file, generateId());
      await queryClient.invalidateQueries({ queryKey: getPatientFilesQuery(patientId).queryKey });
      setFileName(null);
    }
    await file.release();
  }

  return { addFile, fileName, fraction };
}
