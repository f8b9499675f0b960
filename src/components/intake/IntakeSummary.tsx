import { useTranslation } from 'react-i18next';

import { formatDate, getLocalDate } from '../../domain/dates';
import type { IntakeAnswers, SignedIntake } from '../../domain/intake/types';
import { formatTime } from '../../domain/time';
import { DetailRow } from '../common/DetailRow';
import { Stack } from '../common/Layout';

interface IntakeSummaryProps {
  intake: SignedIntake;
  areAnswersHidden: boolean;
}

export function IntakeSummary({ intake, areAnswersHidden }: IntakeSummaryProps) {
  const { t } = useTranslation();
  const { answers, submittedAt, timezone } = intake;
  const date = formatDate(getLocalDate(submittedAt, timezone), 'shortDate');
  const relationship = t(`intake.relationships.${answers.signer.relationship}`);

  return (
    <Stack gap="sm">
      <DetailRow label={t('intake.signedBy')} value={`${answers.signer.name} (${relationship})`} />
      <DetailRow
        label={t('intake.signedAt')}
        value={`${date}, ${formatTime(submittedAt, timezone)}`}
      />
      {!areAnswersHidden && <AnswerRows answers={answers} />}
    </Stack>
  );
}

function AnswerRows({ answers }: { answers: IntakeAnswers }) {
  const { t } = useTranslation();
  const joinItems = (items: string[]) => items.join('\n') || t('intake.noneReported');

  return (
    <>
      <DetailRow
        label={t('intake.allergies')}
        value={joinItems(
          answers.allergies.map(({ substance, reaction }) =>
            reaction ? `${substance} (${reaction.toLowerCase()})` : substance,
          ),
        )}
      />
      <DetailRow
        label={t('intake.medications')}
        value={joinItems(answers.medications.map(({ name }) => name))}
      />
      <DetailRow
        label={t('intake.history')}
        value={joinItems(answers.conditions.map(({ key }) => t(`intake.conditions.${key}`)))}
      />
      <DetailRow label={t('intake.notes')} value={answers.notes} />
    </>
  );
}
