import { useTranslation } from 'react-i18next';

import { CheckRow } from '../../../components/common/CheckRow';
import { useChartContext } from '../chartContext';

import type { FieldName } from './fieldNames';

export function ChartCheckRow({ name }: { name: FieldName<boolean> }) {
  const { t } = useTranslation();
  const { chart, isReadOnly, updateFields } = useChartContext();
  return (
    <CheckRow
      label={t(`chart.fields.${name}`)}
      isChecked={chart[name] === true}
      isDisabled={isReadOnly}
      onChange={isChecked => updateFields({ [name]: isChecked })}
    />
  );
}
