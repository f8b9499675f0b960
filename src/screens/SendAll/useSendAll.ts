import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { LocalDate } from '../../domain/dates';
import { isPending } from '../../domain/outbox';
import { type CaseChoices, type CasePlan, type CaseResult, planCase } from '../../domain/sendPlan';
import type { ScheduledCase } from '../../domain/types';
import { useSendMutation } from '../../hooks/useSendChart';
import { useStoreSelector } from '../../hooks/useStore';
import { isRefusal } from '../../network/apiError';
import { updateAppointment } from '../../services/api/appointments';
import { SCHEDULE_KEY } from '../../services/api/schedule';
import { getDayReviewQuery } from '../../services/api/submissions';

/** Holds the provider's choices for a day, and saves them case by case on `sendAll`. */
export function useSendAll(date: LocalDate) {
  const isFocused = useIsFocused();
  const queryClient = useQueryClient();
  const outboxEntries = useStoreSelector(state => state.outbox.entries);
  const unconfirmedSends = useStoreSelector(state => state.unconfirmedSends);
  const sendMutation = useSendMutation();
  const [choicesById, setChoicesById] = useState<Record<string, CaseChoices>>({});
  const [resultsById, setResultsById] = useState<Record<string, CaseResult>>({});
  const query = useQuery({
    ...getDayReviewQuery(date),
    refetchOnWindowFocus: false,
    refetchOnReconnect: ({ state }) => state.error !== null,
  });
  const { refetch } = query;
  const isSyncing = outboxEntries.some(isPending);

  useEffect(() => {
    // Loads the edits that the user made in a chart opened from this screen.
    if (isFocused && !isSyncing) {
      void refetch();
    }
  }, [isFocused, isSyncing, refetch]);

  const plans = (query.data ?? []).map(item => {
    const { id } = item.scheduledCase;
    const hasUnsyncedEdits = outboxEntries.some(entry => entry.chartId === id);
    return planCase(item, choicesById[id] ?? {}, hasUnsyncedEdits);
  });

  /** A refused chart must go through its own review, where the provider sees what changed. */
  function canSendChart({ readiness, scheduledCase: { id } }: CasePlan): boolean {
    const { isSent, sendError } = resultsById[id] ?? {};
    return readiness === 'ready' && !unconfirmedSends[id] && !isSent && !sendError;
  }

  async function saveCancellation(
    scheduledCase: ScheduledCase,
    cancelReason: string,
  ): Promise<void> {
    const { id, version } = scheduledCase;
    const appointment = await updateAppointment(id, { version, status: 'cancelled', cancelReason });
    const cancelledCase = { ...scheduledCase, ...appointment };
    queryClient.setQueryData(getDayReviewQuery(date).queryKey, items =>
      items?.map(item =>
        item.scheduledCase.id === id ? { ...item, scheduledCase: cancelledCase } : item,
      ),
    );
    void queryClient.invalidateQueries({ queryKey: SCHEDULE_KEY });
  }

  async function submitCase(plan: CasePlan): Promise<CaseResult> {
    const { scheduledCase, review, unsavedCancelReason } = plan;
    if (unsavedCancelReason) {
      try {
        await saveCancellation(scheduledCase, unsavedCancelReason);
      } catch (cancelError) {
        return { cancelError };
      }
    }
    if (!review || !canSendChart(plan)) {
      return {};
    }
    try {
      await sendMutation.mutateAsync({ chartId: scheduledCase.id, review });
      return { isSent: true };
    } catch (error) {
      // Any other failure leaves an unconfirmed send, which the case's row reconciles.
      return isRefusal(error) ? { sendError: error } : {};
    }
  }

  const sendAllMutation = useMutation({
    async mutationFn() {
      for (const plan of plans.filter(item => item.unsavedCancelReason || canSendChart(item))) {
        const result = await submitCase(plan);
        setResultsById(current => ({ ...current, [plan.scheduledCase.id]: result }));
      }
      await refetch();
    },
  });

  return {
    query,
    plans,
    resultsById,
    chartCount: plans.filter(canSendChart).length,
    cancellationCount: plans.filter(plan => plan.unsavedCancelReason).length,
    updateChoices: (caseId: string, changes: CaseChoices) =>
      setChoicesById(current => ({ ...current, [caseId]: { ...current[caseId], ...changes } })),
    sendAll: () => sendAllMutation.mutate(),
    isSending: sendAllMutation.isPending,
    hasFinished: sendAllMutation.isSuccess,
  };
}
