import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { FieldPair } from '../../../components/common/FieldPair';
import { Stack } from '../../../components/common/Layout';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { applyUnitChange, type DrugFormValues } from '../../../domain/practice/drugForm';
import { NumberField } from '../NumberField';

export function LocalAnestheticCard() {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext<DrugFormValues>();
  const hasValues = values.isInCartridges || values.limitMgPerKg !== '' || values.limitMg !== '';

  if (values.category !== 'localAnesthetic' && !hasValues) {
    return null;
  }
  return (
    <Card title={t('drugList.limitAndCartridges')}>
      <Stack gap="xs">
        <FieldPair>
          <NumberField name="limitMgPerKg" label={t('drugList.limitByWeight')} unit="mg/kg" />
          <NumberField name="limitMg" label={t('drugList.limitOverall')} unit="mg" />
        </FieldPair>
        <AppText variant="detail" color="muted">
          {t('drugList.limitHint')}
        </AppText>
      </Stack>
      <SwitchRow
        title={t('drugList.inCartridges')}
        isOn={values.isInCartridges}
        onChange={isInCartridges => setValues(applyUnitChange(values, { isInCartridges }))}
      />
      {values.isInCartridges && (
        <NumberField name="cartridgeMl" label={t('drugList.cartridgeVolume')} unit="mL" />
      )}
    </Card>
  );
}
