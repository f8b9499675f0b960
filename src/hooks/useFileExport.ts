import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../network/apiError';
import { downloadFile, type DownloadSource } from '../services/api/downloads';

import { usePlatform } from './useRuntime';
import { useToast } from './useToast';

/** Downloads a file and opens the share sheet. A failure is shown as a toast. */
export function useFileExport() {
  const { t } = useTranslation();
  const { files } = usePlatform();
  const showToast = useToast();
  const [fraction, setFraction] = useState(0);

  const mutation = useMutation({
    async mutationFn(source: DownloadSource) {
      setFraction(0);
      await files.shareFile(await downloadFile(files, source, setFraction));
    },
    onError: error =>
      showToast({
        message: t('common.exportFailed', { reason: getErrorMessage(error) }),
        isError: true,
      }),
  });

  const progressText =
    fraction > 0
      ? t('common.downloading', { percent: Math.round(fraction * 100) })
      : t('common.preparing');
  return {
    exportFile: mutation.mutate,
    isExporting: mutation.isPending,
    /** From 0 to 1. It stays 0 for a response of unknown length. */
    fraction,
    /** "Preparing…" or "Downloading 40%" during an export. */
    progressText: mutation.isPending ? progressText : undefined,
  };
}
