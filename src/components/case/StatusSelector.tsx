import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getDisplayStatus } from '../../domain/cases';
import type { AppointmentStatus, ScheduledCase } from '../../domain/types';
import { useStatusChange } from '../../hooks/useStatusChange';
import { Stack } from '../common/Layout';
import { MenuButton } from '../common/MenuButton';
import { buildOptions } from '../common/options';
import { OptionSheet } from '../common/OptionSheet';

import { CancellationSheet } from './CancellationSheet';
import { STATUS_APPEARANCE } from './StatusPill';

const STATUSES: AppointmentStatus[] = [
  'evaluation',
  'confirmed',
  'inProgress',
  'completed',
  'cancelled',
];

export function StatusSelector({ scheduledCase }: { scheduledCase: ScheduledCase }) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'status' | 'cancellation' | null>(null);
  const { changeStatus, isSaving } = useStatusChange(scheduledCase);
  const displayStatus = getDisplayStatus(scheduledCase);
  const closeSheet = () => setOpenSheet(null);

  function selectStatus(status: AppointmentStatus) {
    if (status === 'cancelled') {
      setOpenSheet('cancellation');
    } else if (status !== scheduledCase.status) {
      changeStatus({ status, cancelReason: null });
    }
  }

  return (
    <Stack>
      <MenuButton
        label={t('cases.statusTitle')}
        value={t(`cases.status.${displayStatus}`)}
        tone={STATUS_APPEARANCE[displayStatus].tone}
        isLoading={isSaving}
        onPress={() => setOpenSheet('status')}
      />
      {openSheet === 'status' && (
        <OptionSheet
          title={t('cases.statusTitle')}
          subtitle={scheduledCase.patient.name}
          options={buildOptions(STATUSES, status => t(`cases.status.${status}`))}
          selected={scheduledCase.status}
          onSelect={selectStatus}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'cancellation' && (
        <CancellationSheet
          patientName={scheduledCase.patient.name}
          isSaving={isSaving}
          onConfirm={cancelReason =>
            changeStatus({ status: 'cancelled', cancelReason }, closeSheet)
          }
          onClose={closeSheet}
        />
      )}
    </Stack>
  );
}
