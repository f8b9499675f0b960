import { useTranslation } from 'react-i18next';

import type { CaseChart } from '../../components/case/CaseChartLoader';
import { Card } from '../../components/common/Card';
import { DetailRow } from '../../components/common/DetailRow';
import { Divider } from '../../components/common/Layout';
import { formatTotals } from '../../domain/chart/doseText';
import { computeDoseTotals } from '../../domain/chart/doseTotals';
import { formatDate } from '../../domain/dates';
import { joinDetails } from '../../domain/text';
import { countMinutes, formatTimeRange } from '../../domain/time';
import { formatWeight } from '../../domain/weight';
import { useStaffNames } from '../../hooks/useStaff';
import { getCurrentTime } from '../../network/serverClock';

export function CaseSummaryCard({ scheduledCase: { patient, office }, chart }: CaseChart) {
  const { t } = useTranslation();
  const getStaffNames = useStaffNames();
  const { anesStart, anesEnd, weightKg } = chart;
  const totals = computeDoseTotals(chart.drugEntries, { weightKg, anesEnd, now: getCurrentTime() });
  const times =
    anesStart &&
    anesEnd &&
    joinDetails(
      formatTimeRange(anesStart, anesEnd, office.timezone),
      t('common.minutes', { count: countMinutes(anesStart, anesEnd) }),
    );

  return (
    <Card title={patient.name} gap="sm">
      <DetailRow label={t('cases.dateOfBirth')} value={formatDate(patient.dob, 'longDate')} />
      <DetailRow label={t('chart.fields.weightKg')} value={formatWeight(weightKg)} />
      <DetailRow label={t('cases.office')} value={office.name} />
      <DetailRow label={t('chart.fields.procedure')} value={chart.procedure} />
      <DetailRow
        label={t('chart.team')}
        value={getStaffNames(...chart.providerIds, ...chart.anesAssistantIds)}
      />
      <DetailRow label={t('send.anesthesia')} value={times} />
      {totals.length > 0 && <Divider />}
      {totals.map(total => (
        <DetailRow key={total.drug + total.unit} label={total.drug} value={formatTotals([total])} />
      ))}
    </Card>
  );
}
