import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/common/Card';
import { CheckRow } from '../../../components/common/CheckRow';
import { RowList } from '../../../components/common/ListRow';
import { toMilliseconds } from '../../../domain/time';
import { useChartContext } from '../chartContext';
import { ChartCheckRow } from '../fields/ChartCheckRow';
import { ChartTextField } from '../fields/ChartTextField';
import { ChartTimeRow } from '../fields/ChartTimeRow';
import { useEntryTime } from '../useEntryTime';

export function DischargeCard() {
  const { t } = useTranslation();
  const { chart, isReadOnly, updateFields } = useChartContext();
  const { getDefaultTime, windowStart } = useEntryTime();

  return (
    <Card title={t('postop.discharge')}>
      <RowList>
        {Object.entries(t('postop.criteria', { returnObjects: true })).map(([criterion, label]) => (
          <CheckRow
            key={criterion}
            label={label}
            isChecked={chart.dischargeCriteria[criterion] === true}
            isDisabled={isReadOnly}
            onChange={isMet => updateFields({ dischargeCriteria: { [criterion]: isMet } })}
          />
        ))}
        <ChartCheckRow name="ivRemoved" />
        <ChartCheckRow name="instructionsGiven" />
        <ChartTimeRow
          name="dischargedAt"
          getDefaultTime={getDefaultTime}
          windowStart={windowStart}
          findError={time =>
            time < toMilliseconds(chart.anesEnd ?? chart.anesStart ?? 0)
              ? t('postop.dischargeBeforeEnd')
              : null
          }
        />
      </RowList>
      <ChartTextField name="escortName" autoCapitalize="words" />
      <ChartTextField name="escortRelationship" />
    </Card>
  );
}
