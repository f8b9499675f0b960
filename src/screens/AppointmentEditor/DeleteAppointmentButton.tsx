import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import type { ScheduledCase } from '../../domain/types';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useToast } from '../../hooks/useToast';
import { getErrorMessage } from '../../network/apiError';
import { deleteAppointment } from '../../services/api/appointments';

interface DeleteAppointmentButtonProps {
  scheduledCase: ScheduledCase;
  onDeleted: () => void;
}

export function DeleteAppointmentButton({
  scheduledCase,
  onDeleted,
}: DeleteAppointmentButtonProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const mutation = useMutation({
    mutationFn: () => deleteAppointment(scheduledCase.id),
    onSuccess() {
      showToast({ message: t('appointments.deleted') });
      onDeleted();
    },
    onError: error => showToast({ message: getErrorMessage(error), isError: true }),
  });

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('appointments.delete.title'),
      message: t('appointments.delete.message'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('cases.cancellation.keep'),
      icon: Trash,
      isDestructive: true,
    });
    if (isConfirmed) {
      mutation.mutate();
    }
  }

  // `chart` also covers a chart that is still in this device's outbox.
  if (!scheduledCase.isDeletable || scheduledCase.chart) {
    return (
      <AppText variant="detail" color="muted" align="center">
        {t('appointments.delete.unavailable')}
      </AppText>
    );
  }
  return (
    <Button
      label={t('appointments.delete.action')}
      icon={Trash}
      variant="dangerTinted"
      isLoading={mutation.isPending}
      onPress={confirmDeletion}
    />
  );
}
