import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { formatDate, getLocalDate } from '../../../domain/dates';
import { useLatestIntake } from '../../../hooks/useIntake';
import { useChartContext } from '../chartContext';

/** Shown only while the field is empty, so it never replaces typed text. */
export function CopyMedicationsButton() {
  const { t } = useTranslation();
  const { chart, isReadOnly, updateFields } = useChartContext();
  const intake = useLatestIntake(chart.patientId);

  if (isReadOnly || intake === undefined || chart.medications.trim() !== '') {
    return null;
  }
  // The label has the date because the latest intake may be from an earlier visit.
  const date = formatDate(getLocalDate(intake.submittedAt, intake.timezone), 'shortDate');
  const lines = intake.answers.medications.map(({ name, dose }) => `${name} ${dose}`.trim());
  return (
    <Button
      label={t('preop.copyMedications', { date })}
      variant="tinted"
      isCompact
      onPress={() => updateFields({ medications: lines.join('\n') || t('intake.noneReported') })}
    />
  );
}
