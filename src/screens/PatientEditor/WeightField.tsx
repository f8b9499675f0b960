import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../components/common/TextField';
import { findWeightError, type PatientValues } from '../../domain/patientForm';
import { convertWeightText, type WeightUnit } from '../../domain/weight';

/** Typing in the field of one unit fills in the other. */
export function WeightField({ unit }: { unit: WeightUnit }) {
  const { t } = useTranslation();
  const { values, errors, touched, setFieldValue, setFieldTouched } =
    useFormikContext<PatientValues>();
  const text = values.weight[unit];
  return (
    <TextField
      label={t('patients.weightIn', { unit })}
      inputMode="decimal"
      value={text}
      onChangeText={newText => setFieldValue('weight', convertWeightText(newText, unit))}
      onBlur={() => setFieldTouched('weight')}
      error={touched.weight && errors.weight && findWeightError(text, unit)}
    />
  );
}
