import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import { useTranslation } from 'react-i18next';
import { v4 as generateId } from 'uuid';

import { getDeviceTimezone, getLocalDate } from '../../domain/dates';
import { createDraft } from '../../domain/intake/drafts';
import type { ConsentText } from '../../domain/intake/types';
import type { Patient, ScheduledCase } from '../../domain/types';
import { useConsentTexts, usePatientIntake } from '../../hooks/useIntake';
import { useRuntime } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { getErrorMessage } from '../../network/apiError';
import { getCurrentTime } from '../../network/serverClock';
import { Button } from '../common/Button';

interface StartIntakeButtonProps {
  patient: Patient;
  scheduledCase?: ScheduledCase;
  /** True when the forms are already signed. */
  isRepeat: boolean;
}

export function StartIntakeButton({ patient, scheduledCase, isRepeat }: StartIntakeButtonProps) {
  const { t } = useTranslation();
  const { kiosk } = useRuntime();
  const showToast = useToast();
  const textsQuery = useConsentTexts();
  const intakeQuery = usePatientIntake(patient.id);

  function openKiosk(consentTexts: ConsentText[]) {
    const lastIntake = intakeQuery.data?.latest;
    const timezone = scheduledCase?.office.timezone ?? getDeviceTimezone();
    kiosk.open(
      createDraft(patient, lastIntake?.answers, {
        id: generateId(),
        appointmentId: scheduledCase?.id ?? null,
        timezone,
        openedOn: getLocalDate(getCurrentTime(), timezone),
        language: lastIntake?.language ?? 'en',
        consentTexts,
      }),
    );
  }

  async function startIntake() {
    const { data, error } = textsQuery.data ? textsQuery : await textsQuery.refetch();
    if (data) {
      openKiosk(data);
    } else {
      showToast({
        message: t('intake.startFailed', { reason: getErrorMessage(error) }),
        isError: true,
      });
    }
  }

  return (
    <Button
      label={t(isRepeat ? 'intake.startAgain' : 'intake.start')}
      variant="tinted"
      icon={TabletSmartphone}
      isCompact
      isLoading={textsQuery.isLoading || intakeQuery.isLoading}
      onPress={startIntake}
    />
  );
}
