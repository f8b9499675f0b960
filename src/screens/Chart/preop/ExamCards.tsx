import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { buildOptions } from '../../../components/common/options';
import { useChartContext } from '../chartContext';
import { ChartCheckRow } from '../fields/ChartCheckRow';
import { ChartChoiceField } from '../fields/ChartChoiceField';
import { ChartTextField } from '../fields/ChartTextField';

const NUMERALS = ['I', 'II', 'III', 'IV', 'V'] as const;
const NUMERAL_OPTIONS = NUMERALS.map((label, index) => ({ value: index + 1, label }));
const EXAM_FIELDS = ['airwayExam', 'heartExam', 'lungExam'] as const;

export function PhysicalStatusCard() {
  const { t } = useTranslation();
  const numeral = NUMERALS[(useChartContext().chart.asaClass ?? 0) - 1];
  return (
    <Card title={t('chart.fields.asaClass')} gap="sm">
      <ChartChoiceField
        name="asaClass"
        options={NUMERAL_OPTIONS}
        hint={numeral && t(`preop.asa.${numeral}`)}
        isJustified
        isLabelHidden
      />
      <ChartCheckRow name="asaEmergency" />
    </Card>
  );
}

export function ExamCard() {
  const { t } = useTranslation();
  const { chart, isReadOnly, updateFields } = useChartContext();
  return (
    <Card title={t('preop.exam')}>
      <ChartChoiceField name="mallampatiClass" options={NUMERAL_OPTIONS.slice(0, 4)} isJustified />
      <ChartChoiceField name="tonsilGrade" options={buildOptions([0, 1, 2, 3, 4])} isJustified />
      {EXAM_FIELDS.map(name => (
        <ChartTextField
          key={name}
          name={name}
          trailing={
            !chart[name] &&
            !isReadOnly && (
              <Button
                label={t('preop.normal')}
                accessibilityLabel={`${t(`chart.fields.${name}`)}: ${t('preop.normal')}`}
                variant="link"
                isCompact
                onPress={() => updateFields({ [name]: t('preop.normal') })}
              />
            )
          }
        />
      ))}
    </Card>
  );
}
