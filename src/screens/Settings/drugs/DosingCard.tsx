import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/common/Card';
import { ChipGroup } from '../../../components/common/ChipGroup';
import { FormTextField } from '../../../components/common/FormTextField';
import { buildOptions } from '../../../components/common/options';
import { toggleItem } from '../../../domain/collections';
import {
  applyUnitChange,
  type DrugFormValues,
  getPresetUnit,
  parsePresets,
  type UnitChange,
} from '../../../domain/practice/drugForm';
import { getConcentrationUnit } from '../../../domain/practice/drugList';
import { joinDetails } from '../../../domain/text';
import { NumberField } from '../NumberField';

import { DOSE_UNITS, RATE_UNITS, ROUTES } from './drugOptions';
import { OptionalChipGroup } from './OptionalChipGroup';

export function DosingCard() {
  const { t } = useTranslation();
  const { values, errors, setValues, setFieldValue } = useFormikContext<DrugFormValues>();
  const { doseUnits, rateUnit, routes, isInCartridges } = values;
  const presetUnit = getPresetUnit(values);

  const changeUnits = (change: UnitChange) => setValues(applyUnitChange(values, change));
  const getRouteLabel = (route: (typeof ROUTES)[number]) => t(`drugs.routes.${route}`);
  const describeDefault = (choices: string[]) =>
    choices.length > 1 ? t('drugList.firstChoice', { choice: choices[0] }) : undefined;

  return (
    <Card title={t('drugList.dosing')}>
      {!isInCartridges && (
        <>
          <ChipGroup
            label={t('drugList.doseUnits')}
            hint={describeDefault(doseUnits)}
            error={errors.doseUnits?.toString()}
            options={buildOptions(DOSE_UNITS)}
            selected={doseUnits}
            onSelect={unit => changeUnits({ doseUnits: toggleItem(doseUnits, unit) })}
          />
          <OptionalChipGroup
            label={t('drugList.rateUnit')}
            values={RATE_UNITS}
            selected={rateUnit}
            onSelect={unit => changeUnits({ rateUnit: unit })}
          />
        </>
      )}
      {getConcentrationUnit(values) && (
        <NumberField
          name="concentration"
          label={t('drugList.concentration')}
          hint={t('drugList.concentrationHint')}
          unit={`${values.concentrationUnit}/mL`}
        />
      )}
      {!!presetUnit && <PresetsField name="dosePresets" unit={presetUnit} />}
      {rateUnit && <PresetsField name="ratePresets" unit={rateUnit} />}
      <ChipGroup
        label={t('drugList.routes')}
        hint={describeDefault(routes.map(getRouteLabel))}
        error={errors.routes?.toString()}
        options={buildOptions(ROUTES, getRouteLabel)}
        selected={routes}
        onSelect={route => setFieldValue('routes', toggleItem(routes, route))}
      />
    </Card>
  );
}

function PresetsField({ name, unit }: { name: 'dosePresets' | 'ratePresets'; unit: string }) {
  const { t } = useTranslation();
  const { values } = useFormikContext<DrugFormValues>();
  const amounts = joinDetails(...parsePresets(values[name]).map(String));
  return (
    <FormTextField
      name={name}
      label={t(`drugList.${name}`, { unit })}
      hint={amounts ? t('drugList.presetsPreview', { amounts }) : t('drugList.presetsHint')}
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
    />
  );
}
