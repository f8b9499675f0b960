import { focusManager, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { Chart } from '../domain/chart/types';
import type { SubstanceDraft, SubstanceLogFilter } from '../domain/substances/types';
import { SECOND_MS } from '../domain/time';
import { isFinalRefusal } from '../network/apiError';
import {
  getSubstanceLinesQuery,
  getSubstanceLogQuery,
  saveSubstanceEntry,
  SUBSTANCES_QUERY_KEY,
} from '../services/api/substances';

import { useInvalidatingMutation } from './useInvalidatingMutation';
import { useIsOnline } from './useIsOnline';
import { useSubstanceDrafts } from './useSubstanceDrafts';

const REFETCH_INTERVAL_MS = 30 * SECOND_MS;
const RETRY_INTERVAL_MS = 10 * SECOND_MS;

export function useSubstanceLines({ id, version }: Chart) {
  return useQuery({
    ...getSubstanceLinesQuery(id),
    enabled: version > 0,
    refetchOnMount: 'always',
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

export function useSubstanceLog(filter: SubstanceLogFilter) {
  return useQuery({ ...getSubstanceLogQuery(filter), refetchOnMount: 'always' });
}

/** Sends a stored draft, which stays on the device until the server accepts it. */
export function useSendSubstanceDraft() {
  const queryClient = useQueryClient();
  const { isCurrentDraft, saveDraft, removeDraft } = useSubstanceDrafts();

  return useInvalidatingMutation(async (draft: SubstanceDraft) => {
    try {
      const lines = await saveSubstanceEntry(draft);
      queryClient.setQueryData(getSubstanceLinesQuery(draft.chartId).queryKey, lines);
    } catch (error) {
      // A 404 ends once the outbox has created the chart.
      if (isFinalRefusal(error) && error.status !== 404 && isCurrentDraft(draft)) {
        saveDraft({ ...draft, isSubmitted: false });
      }
      throw error;
    }
    if (isCurrentDraft(draft)) {
      removeDraft(draft);
    }
  }, SUBSTANCES_QUERY_KEY);
}

/** Sends the drafts whose save did not reach the server. Repeating a save is safe. */
export function useSubstanceDraftSync(): void {
  const isOnline = useIsOnline();
  const { drafts } = useSubstanceDrafts();
  const { mutate: sendDraft, isPending } = useSendSubstanceDraft();

  const sendSubmittedDrafts = useEffectEvent(() => {
    if (!isPending && focusManager.isFocused()) {
      drafts.filter(draft => draft.isSubmitted).forEach(draft => sendDraft(draft));
    }
  });

  const hasDrafts = drafts.length > 0;
  useEffect(() => {
    if (!isOnline || !hasDrafts) {
      return undefined;
    }
    sendSubmittedDrafts();
    const timer = setInterval(() => sendSubmittedDrafts(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasDrafts, isOnline]);
}
