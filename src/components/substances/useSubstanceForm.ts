import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  createDraft,
  findConflict,
  findDraft,
  findDraftError,
} from '../../domain/substances/drafts';
import { formatAmount } from '../../domain/substances/substanceText';
import type { SubstanceDraft, SubstanceLine } from '../../domain/substances/types';
import { MAX_DRUG_AMOUNT } from '../../domain/validation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSubstanceDrafts } from '../../hooks/useSubstanceDrafts';
import { useSendSubstanceDraft } from '../../hooks/useSubstances';
import { useToast } from '../../hooks/useToast';

/** Edits one line. Every change is stored on the device, so closing the form loses nothing. */
export function useSubstanceForm(chartId: string, line: SubstanceLine, onClose: () => void) {
  const { t } = useTranslation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const { drafts, saveDraft, removeDraft } = useSubstanceDrafts();
  const sendMutation = useSendSubstanceDraft();
  const [isValidated, setIsValidated] = useState(false);

  const storedDraft = findDraft(drafts, chartId, line.drug.name);
  // An accepted draft is removed before `line` has been read again.
  const draft = storedDraft ?? sendMutation.variables ?? createDraft(chartId, line);
  const conflict = findConflict(draft, line);
  const errorCode = findDraftError(draft);
  const maximum = formatAmount(MAX_DRUG_AMOUNT, draft.drug.unit);

  function updateDraft(changes: Partial<SubstanceDraft>) {
    saveDraft({ ...draft, ...changes, isSubmitted: false });
  }

  function submitDraft() {
    if (errorCode) {
      setIsValidated(true);
      return;
    }
    const version = conflict?.version ?? draft.version;
    const submittedDraft = { ...draft, version, isSubmitted: true };
    saveDraft(submittedDraft);
    if (!isOnline) {
      onClose();
      showToast({ message: t('substances.keptOffline'), isError: true });
      return;
    }
    sendMutation.mutate(submittedDraft, {
      onSuccess() {
        onClose();
        showToast({ message: t('substances.saved', { drug: draft.drug.name }) });
      },
    });
  }

  function discardDraft() {
    onClose();
    removeDraft(draft);
    showToast({ message: t('substances.discarded'), onUndo: () => saveDraft(draft) });
  }

  return {
    draft,
    conflict,
    hasUnsavedChanges: storedDraft !== undefined,
    amountError: isValidated && errorCode ? t(`substances.${errorCode}`, { maximum }) : undefined,
    saveError: storedDraft ? sendMutation.error : null,
    isSaving: sendMutation.isPending,
    updateDraft,
    submitDraft,
    discardDraft,
  };
}
