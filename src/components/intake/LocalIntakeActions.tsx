import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getLocalDate } from '../../domain/dates';
import { resumeDraft } from '../../domain/intake/drafts';
import { getLocalStatus } from '../../domain/intake/status';
import { getReachableStep } from '../../domain/intake/stepErrors';
import type { LocalIntake } from '../../domain/intake/types';
import type { Patient, ScheduledCase } from '../../domain/types';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useConsentTexts } from '../../hooks/useIntake';
import { useRuntime } from '../../hooks/useRuntime';
import { getCurrentTime } from '../../network/serverClock';
import { Button } from '../common/Button';
import { FieldError } from '../common/Field';
import { Row, Stack } from '../common/Layout';

interface LocalIntakeActionsProps {
  intake: LocalIntake;
  patient: Patient;
  scheduledCase?: ScheduledCase;
}

/** What staff can do with a draft or a refused intake. A pending one uploads by itself. */
export function LocalIntakeActions({ intake, patient, scheduledCase }: LocalIntakeActionsProps) {
  const { t } = useTranslation();
  const { kiosk, intakeQueue } = useRuntime();
  const requestConfirmation = useConfirmation();
  const consentTexts = useConsentTexts().data ?? intake.consentTexts;
  const retry = useMutation({ mutationFn: () => intakeQueue.retryIntake(intake) });
  const removal = useMutation({ mutationFn: () => intakeQueue.removeIntake(intake.id) });
  const status = getLocalStatus(intake);

  function resumeIntake() {
    const today = getLocalDate(getCurrentTime(), intake.timezone);
    const draft = resumeDraft(intake, patient, today, consentTexts);
    kiosk.open({
      ...draft,
      step: getReachableStep(draft, draft.step),
      appointmentId: scheduledCase?.id ?? intake.appointmentId,
    });
  }

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      title: t('intake.discard.title'),
      message: t('intake.discard.message', { name: patient.name }),
      confirmLabel: t('intake.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      removal.mutate();
    }
  }

  if (status === 'pending') {
    return null;
  }
  return (
    <Stack gap="sm">
      {(retry.isError || removal.isError) && <FieldError message={t('common.errors.unknown')} />}
      {status === 'refused' && (
        <Button label={t('intake.retry')} variant="tinted" isCompact onPress={retry.mutate} />
      )}
      <Row>
        <Button
          label={t('intake.discard.action')}
          variant="outline"
          isCompact
          onPress={confirmDiscard}
        />
        <Button
          label={t(status === 'refused' ? 'intake.reopen' : 'intake.resume')}
          variant="tinted"
          isCompact
          fill
          onPress={resumeIntake}
        />
      </Row>
    </Stack>
  );
}
