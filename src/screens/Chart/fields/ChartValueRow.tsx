import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/common/ListRow';
import { useChartContext } from '../chartContext';

interface ChartValueRowProps {
  title: string;
  subtitle?: string;
  value: string | null;
  /** The action that a draft chart shows while `value` is null. */
  placeholder?: string;
  onPress: () => void;
}

/** A row that shows a value and, on a draft chart, opens the sheet that sets it. */
export function ChartValueRow({ value, placeholder, onPress, ...rowProps }: ChartValueRowProps) {
  const { t } = useTranslation();
  const { isReadOnly } = useChartContext();
  return (
    <ListRow
      {...rowProps}
      value={value || (isReadOnly ? '–' : (placeholder ?? t('common.set')))}
      onPress={isReadOnly ? undefined : onPress}
    />
  );
}
