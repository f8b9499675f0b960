import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../../components/common/ChipGroup';
import { buildOptions } from '../../../components/common/options';

interface OptionalChipGroupProps<Value extends string> {
  label: string;
  values: Value[];
  selected: Value | null;
  onSelect: (value: Value | null) => void;
}

/** One choice among `values`, after a None chip that stands for null. */
export function OptionalChipGroup<Value extends string>({
  label,
  values,
  selected,
  onSelect,
}: OptionalChipGroupProps<Value>) {
  const { t } = useTranslation();
  return (
    <ChipGroup<Value | false>
      label={label}
      options={[{ value: false, label: t('drugList.none') }, ...buildOptions(values)]}
      selected={selected ?? false}
      onSelect={value => onSelect(value || null)}
    />
  );
}
