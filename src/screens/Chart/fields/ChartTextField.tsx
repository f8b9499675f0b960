import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '../../../components/common/TextField';
import { MAX_LONG_TEXT_LENGTH, MAX_SHORT_TEXT_LENGTH } from '../../../domain/validation';
import { useAutosavedText } from '../../../hooks/useAutosavedText';
import { useChartContext } from '../chartContext';

import type { FieldName } from './fieldNames';

export function ChartTextField({
  name,
  ...fieldProps
}: Partial<TextFieldProps> & { name: FieldName<string> }) {
  const { t } = useTranslation();
  const { chart, isReadOnly, updateFields } = useChartContext();
  const inputProps = useAutosavedText(chart[name] ?? '', text => updateFields({ [name]: text }));
  const maxLength = fieldProps.multiline ? MAX_LONG_TEXT_LENGTH : MAX_SHORT_TEXT_LENGTH;

  return (
    <TextField
      label={t(`chart.fields.${name}`)}
      readOnly={isReadOnly}
      maxLength={maxLength}
      error={
        inputProps.value.length >= maxLength
          ? t('common.maxLength', { count: maxLength })
          : undefined
      }
      {...inputProps}
      {...fieldProps}
    />
  );
}
