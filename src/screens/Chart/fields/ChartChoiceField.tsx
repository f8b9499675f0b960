import { useTranslation } from 'react-i18next';

import { ChipGroup, type ChipGroupProps } from '../../../components/common/ChipGroup';
import type { Chart } from '../../../domain/chart/types';
import { useChartContext } from '../chartContext';

type ChoiceName =
  | 'anesthesiaType'
  | 'asaClass'
  | 'mallampatiClass'
  | 'tonsilGrade'
  | 'ecgRhythm'
  | 'painScore'
  | 'ponv';

type ChartChoiceFieldProps<Name extends ChoiceName> = { name: Name } & Pick<
  ChipGroupProps<NonNullable<Chart[Name]>>,
  'options' | 'hint' | 'isJustified' | 'isLabelHidden'
>;

/** Chips for an optional field. Tapping the selected chip clears it. */
export function ChartChoiceField<Name extends ChoiceName>({
  name,
  ...chipProps
}: ChartChoiceFieldProps<Name>) {
  const { t } = useTranslation();
  const { chart, isReadOnly, updateFields } = useChartContext();
  const fieldName: ChoiceName = name;

  return (
    <ChipGroup
      label={t(`chart.fields.${fieldName}`)}
      selected={chart[name] ?? null}
      onSelect={value => updateFields({ [name]: value === chart[name] ? null : value })}
      isDisabled={isReadOnly}
      {...chipProps}
    />
  );
}
