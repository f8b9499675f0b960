import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Appointment, ScheduledCase } from '../domain/types';
import { getErrorMessage, isRefusal } from '../network/apiError';
import { updateAppointment } from '../services/api/appointments';

import { useScheduleRefresh } from './useSchedule';
import { useToast } from './useToast';

type StatusFields = Pick<Appointment, 'status' | 'cancelReason'>;

/** Changes a case's status, and reports the result in a toast that offers Undo. */
export function useStatusChange(scheduledCase: ScheduledCase) {
  const { t } = useTranslation();
  const showToast = useToast();
  const refreshSchedule = useScheduleRefresh();
  const { id, version, status, cancelReason, patient } = scheduledCase;

  const mutationOptions = {
    mutationFn: (body: StatusFields & { version: number }) => updateAppointment(id, body),
    onError(error: unknown) {
      const messageKey = isRefusal(error) ? 'cases.statusNotSaved' : 'cases.statusUnconfirmed';
      showToast({ message: t(messageKey, { reason: getErrorMessage(error) }), isError: true });
    },
    onSettled: refreshSchedule,
  };
  const undoMutation = useMutation(mutationOptions);
  const changeMutation = useMutation({
    ...mutationOptions,
    onSuccess: saved =>
      showToast({
        message: t('cases.statusChanged', {
          name: patient.name,
          status: t(`cases.status.${saved.status}`),
        }),
        onUndo: () => undoMutation.mutate({ status, cancelReason, version: saved.version }),
      }),
  });

  return {
    changeStatus: (fields: StatusFields, onSuccess?: () => void) =>
      changeMutation.mutate({ ...fields, version }, { onSuccess }),
    isSaving: changeMutation.isPending,
  };
}
