import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../../components/common/ChipGroup';
import { buildOptions } from '../../../components/common/options';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { createDraft, type DoseDraft } from '../../../domain/chart/doseDraft';
import { formatDose, formatEquivalents } from '../../../domain/chart/doseText';
import type { Drug, DrugEntry } from '../../../domain/chart/types';
import { joinDetails } from '../../../domain/text';
import { useChartContext } from '../chartContext';

import { AmountInput } from './AmountInput';

interface DoseFormProps {
  drug: Drug;
  draft: DoseDraft;
  draftEntry: DrugEntry;
  isEditing: boolean;
  isKeypadOpen: boolean;
  onToggleKeypad: () => void;
  onChange: (draft: DoseDraft) => void;
}

export function DoseForm({
  drug,
  draft,
  draftEntry,
  isEditing,
  isKeypadOpen,
  onToggleKeypad,
  onChange,
}: DoseFormProps) {
  const { t } = useTranslation();
  const { chart } = useChartContext();
  const isInfusion = draft.type === 'infusion';
  const isInCartridges = draftEntry.cartridgeCount !== null;
  // The presets are in the drug's first unit, and would be wrong by a factor of 1,000 in another.
  const bolusPresets = draft.unit === drug.doseUnits[0] ? drug.dosePresets : [];
  const changeDraft = (change: Partial<DoseDraft>) => onChange({ ...draft, ...change });
  return (
    <>
      {!isEditing && drug.doseUnits.length > 0 && drug.rateUnit !== null && (
        <SegmentedControl
          label={t('drugs.type')}
          options={buildOptions(['bolus', 'infusion'] as const, type => t(`drugs.types.${type}`))}
          value={draft.type}
          onChange={type => onChange({ ...createDraft(drug, type), start: draft.start })}
        />
      )}
      <AmountInput
        value={draft.amountText}
        unit={isInCartridges ? t('drugs.cartridges') : draft.unit}
        equivalents={joinDetails(
          isInCartridges && formatDose(draftEntry),
          formatEquivalents(draftEntry, chart.weightKg),
        )}
        presets={isInfusion ? drug.ratePresets : bolusPresets}
        isKeypadOpen={isKeypadOpen}
        onToggleKeypad={onToggleKeypad}
        onChange={amountText => changeDraft({ amountText })}
      />
      {!isInfusion && drug.doseUnits.length > 1 && (
        <SegmentedControl
          label={t('drugs.unit')}
          options={buildOptions(drug.doseUnits)}
          value={draft.unit}
          onChange={unit => changeDraft({ unit, amountText: '' })}
        />
      )}
      {!isInfusion && drug.routes.length > 1 && (
        <ChipGroup
          label={t('drugs.route')}
          options={buildOptions(drug.routes, route => t(`drugs.routes.${route}`))}
          selected={draft.route}
          onSelect={route => changeDraft({ route })}
        />
      )}
    </>
  );
}
