import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import { useConfirmation } from '../../hooks/useConfirmation';
import { hasErrorCode } from '../../network/apiError';

interface RecordVersion {
  id: string;
  version: number | null;
}

/** Saves a whole record, and asks before replacing someone else's newer edit. */
export function useVersionedSave<Content>(
  record: RecordVersion | undefined,
  saveRecord: (request: Content & RecordVersion) => Promise<unknown>,
) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const [{ id, version }] = useState(() => record ?? { id: generateUuid(), version: null });

  async function saveContent(content: Content) {
    try {
      return await saveRecord({ ...content, id, version });
    } catch (error) {
      if (!hasErrorCode(error, 'versionConflict')) {
        throw error;
      }
      const isConfirmed = await requestConfirmation({
        title: t('settings.conflict.title'),
        message: t('settings.conflict.message'),
        confirmLabel: t('settings.conflict.action'),
        isDestructive: true,
      });
      return isConfirmed && saveRecord({ ...content, id, version: null });
    }
  }

  return { id, saveContent };
}
