import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import type { SubstanceDraft } from '../domain/substances/types';

import { useRuntime } from './useRuntime';
import { useToast } from './useToast';

/** The signed-in user's unsaved log entries on this device. */
export function useStoredSubstanceDrafts(): readonly SubstanceDraft[] {
  const { substanceDrafts } = useRuntime();
  return useSyncExternalStore(substanceDrafts.subscribe, substanceDrafts.getDrafts);
}

/** Adds editing, which reports a failed write in a toast. The lock screen has no toasts. */
export function useSubstanceDrafts() {
  const { t } = useTranslation();
  const showToast = useToast();
  const store = useRuntime().substanceDrafts;
  const reportWriteFailure = () =>
    showToast({ message: t('substances.draftWriteFailed'), isError: true });

  return {
    drafts: useStoredSubstanceDrafts(),
    /** False once `draft` has been edited or discarded. */
    isCurrentDraft: (draft: SubstanceDraft) => store.getDrafts().includes(draft),
    saveDraft(draft: SubstanceDraft) {
      store.saveDraft(draft).catch(reportWriteFailure);
    },
    removeDraft(draft: SubstanceDraft) {
      store.removeDraft(draft).catch(reportWriteFailure);
    },
  };
}
