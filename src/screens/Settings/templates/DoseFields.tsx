import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../../components/common/ChipGroup';
import { buildOptions } from '../../../components/common/options';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { getMgPerCartridge } from '../../../domain/chart/doseDraft';
import type { Drug } from '../../../domain/chart/types';
import { formatNumber } from '../../../domain/numbers';
import {
  DOSE_TIMINGS,
  type DoseFormValues,
  formatDoseUnit,
  getDoseType,
  listUnitChoices,
  type UnitChoice,
} from '../../../domain/practice/templateDoseForm';
import { NumberField } from '../NumberField';

export function DoseFields({ drug }: { drug: Drug }) {
  const { t } = useTranslation();
  const { values, initialValues, setValues, setFieldValue } = useFormikContext<DoseFormValues>();
  const type = getDoseType(values);
  const allUnits = listUnitChoices(drug, initialValues.unit);
  const types = [...new Set(allUnits.map(getDoseType))];
  const units = allUnits.filter(choice => getDoseType(choice) === type);
  const routes = [...new Set([...drug.routes, initialValues.route])];
  const mgPerCartridge = getMgPerCartridge(drug);

  // The amount is cleared, because 30 mg must not become 30 mg/kg with one tap.
  function selectUnit(isMatch: (choice: UnitChoice) => boolean) {
    if (!isMatch(values)) {
      void setValues({ ...values, ...allUnits.find(isMatch), amount: '' }, false);
    }
  }

  return (
    <>
      {types.length > 1 && (
        <SegmentedControl
          label={t('drugs.type')}
          options={buildOptions(types, option => t(`drugs.types.${option}`))}
          value={type}
          onChange={selected => selectUnit(choice => getDoseType(choice) === selected)}
        />
      )}
      {units.length > 1 && (
        <ChipGroup
          label={t('templates.fixedOrPerKg')}
          options={buildOptions(units.map(formatDoseUnit))}
          selected={formatDoseUnit(values)}
          onSelect={selected => selectUnit(choice => formatDoseUnit(choice) === selected)}
          isJustified
        />
      )}
      <NumberField
        name="amount"
        label={t(`templates.amount.${type}`)}
        unit={formatDoseUnit(values)}
        hint={
          mgPerCartridge
            ? t('templates.cartridgeHint', { amount: formatNumber(mgPerCartridge) })
            : undefined
        }
      />
      {routes.length > 1 && (
        <ChipGroup
          label={t('drugs.route')}
          options={buildOptions(routes, route => t(`drugs.routes.${route}`))}
          selected={values.route}
          onSelect={route => setFieldValue('route', route)}
        />
      )}
      <ChipGroup
        label={t('templates.timing')}
        options={buildOptions(DOSE_TIMINGS, timing => t(`templates.timings.${timing}`))}
        selected={values.timing}
        onSelect={timing => setFieldValue('timing', timing)}
        isJustified
      />
      {values.timing !== 'atStart' && (
        <NumberField
          name="minutes"
          label={t(`templates.minutes.${values.timing}`)}
          unit={t(`templates.minutes.${values.timing}`)}
          isLabelHidden
          inputMode="numeric"
        />
      )}
    </>
  );
}
