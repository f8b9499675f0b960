import { useTranslation } from 'react-i18next';

import { getIntakeStatus } from '../../domain/intake/status';
import type { Patient, ScheduledCase } from '../../domain/types';
import { useLocalIntake, usePatientIntake } from '../../hooks/useIntake';
import { getMessageForCode } from '../../translations/errorMessages';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { Pill } from '../common/Pill';

import { IntakeDiscrepancies } from './IntakeDiscrepancies';
import { STATUS_APPEARANCES } from './IntakePill';
import { IntakeSummary } from './IntakeSummary';
import { LocalIntakeActions } from './LocalIntakeActions';
import { StartIntakeButton } from './StartIntakeButton';

interface IntakeCardProps {
  patient: Patient;
  scheduledCase?: ScheduledCase;
  isOutlined?: boolean;
}

export function IntakeCard({ patient, scheduledCase, isOutlined }: IntakeCardProps) {
  const { t } = useTranslation();
  const localIntake = useLocalIntake(patient.id);
  const { data, isError } = usePatientIntake(patient.id);
  const signedIntake = localIntake?.submission ?? data?.latest;
  const status = getIntakeStatus(localIntake, scheduledCase?.hasIntake ?? !!data?.latest);
  const isStatusKnown = !!(localIntake ?? scheduledCase ?? data);
  // A case's considerations show the uploaded answers, and both dates of birth if they differ.
  const isInConsiderations = status === 'complete' && scheduledCase !== undefined;

  return (
    <Card
      title={t('intake.title')}
      isOutlined={isOutlined}
      accessory={
        isStatusKnown && (
          <Pill label={t(`intake.status.${status}`)} {...STATUS_APPEARANCES[status]} />
        )
      }
    >
      {isStatusKnown && status !== 'complete' && status !== 'refused' && (
        <AppText variant="detail" color="muted">
          {t(`intake.explanations.${status}`)}
        </AppText>
      )}
      {localIntake?.refusalCode && (
        <Banner
          tone="danger"
          title={t('intake.refusedTitle')}
          message={getMessageForCode(localIntake.refusalCode)}
        />
      )}
      {localIntake && (
        <LocalIntakeActions intake={localIntake} patient={patient} scheduledCase={scheduledCase} />
      )}
      {isError && !data && !localIntake && (
        <AppText variant="detail" color="muted">
          {t('intake.answersUnavailable')}
        </AppText>
      )}
      {signedIntake && status !== 'needed' && status !== 'draft' && (
        <>
          <IntakeDiscrepancies
            patient={patient}
            answers={signedIntake.answers}
            isDobHidden={isInConsiderations || (status === 'complete' && patient.dobConfirmed)}
          />
          <IntakeSummary intake={signedIntake} areAnswersHidden={isInConsiderations} />
        </>
      )}
      {!localIntake && (
        <StartIntakeButton
          patient={patient}
          scheduledCase={scheduledCase}
          isRepeat={status === 'complete'}
        />
      )}
    </Card>
  );
}
