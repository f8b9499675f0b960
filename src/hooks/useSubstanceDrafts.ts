import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from './useCurrentUser';
import { useRuntime } from './useRuntime';
import { useToast } from './useToast';
import type { SubstanceDraft } from '../domain/substances/types';
import type { Runtime } from '../services/runtime';
import { SubstanceDraftStore } from '../services/storage/SubstanceDraftStore';

// A runtime lasts for one sign-in, so no draft reaches the next user.
const storesByRuntime = new WeakMap<Runtime, SubstanceDraftStore>();

function getDraftStore(runtime: Runtime, userId: string): SubstanceDraftStore {
  const store = storesByRuntime.get(runtime) ?? new SubstanceDraftStore(runtime.platform, userId);
  storesByRuntime.set(runtime, store);
  return store;
}

/** The signed-in user's unsaved log entries on this device. */
export function useSubstanceDrafts() {
  const { t } = useTranslation();
  const showToast = useToast();
  const store = getDraftStore(useRuntime(), useCurrentUser().id);
  const reportWriteFailure = () =>
    showToast({ message: t('substances.draftWriteFailed'), isError: true });

  return {
    drafts: useSyncExternalStore(store.subscribe, store.getDrafts),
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
