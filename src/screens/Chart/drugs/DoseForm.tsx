import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../../components/common/ChipGroup';
import { buildOptions } from '../../../components/common/options';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { TimeWheel } from '../../../components/common/TimeWheel';
import { createDraft, type DoseDraft } from '../../../domain/chart/doseDraft';
import { formatDose, formatEquivalents } from '../../../domain/chart/doseText';
import type { Drug, DrugEntry } from '../../../domain/chart/types';
import { joinDetails } from '../../../domain/text';
import { floorToMinute, formatTime, MINUTE_MS } from '../../../domain/time';
import { useChartContext } from '../chartContext';
import { EntryTimeField } from '../fields/EntryTimeField';
import { useEntryTime } from '../useEntryTime';

import { AmountInput } from './AmountInput';

const DEFAULT_INFUSION_MS = 30 * MINUTE_MS;

interface DoseFormProps {
  drug: Drug;
  draft: DoseDraft;
  draftEntry: DrugEntry;
  isEditing: boolean;
  onChange: (draft: DoseDraft) => void;
}

export function DoseForm({ drug, draft, draftEntry, isEditing, onChange }: DoseFormProps) {
  const { t } = useTranslation();
  const { chart, timezone } = useChartContext();
  const { getDefaultTime, windowStart } = useEntryTime();
  const isInfusion = draft.type === 'infusion';
  const isInCartridges = draftEntry.cartridgeCount !== null;
  // The presets are in the drug's first unit, and would be wrong by a factor of 1,000 in another.
  const bolusPresets = draft.unit === drug.doseUnits[0] ? drug.dosePresets : [];
  // The label repeats the time, because on a small phone the wheel opens below the visible area.
  const endsAtLabel =
    draft.end === null
      ? t('drugs.endModes.endsAt')
      : t('drugs.endModes.endsAtTime', { time: formatTime(draft.end, timezone) });

  const changeDraft = (change: Partial<DoseDraft>) => onChange({ ...draft, ...change });
  const getDefaultEnd = () =>
    floorToMinute(
      isEditing ? getDefaultTime() : (draft.start ?? getDefaultTime()) + DEFAULT_INFUSION_MS,
    );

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
      <EntryTimeField
        label={t(isInfusion ? 'drugs.starts' : 'drugs.givenAt')}
        value={draft.start}
        onChange={start => changeDraft({ start })}
      />
      {isInfusion && (
        <SegmentedControl
          label={t('drugs.endMode')}
          options={[
            { value: 'untilEnded', label: t('drugs.endModes.untilEnded') },
            { value: 'endsAt', label: endsAtLabel },
          ]}
          value={draft.end === null ? 'untilEnded' : 'endsAt'}
          onChange={mode =>
            changeDraft({ end: mode === 'endsAt' ? (draft.end ?? getDefaultEnd()) : null })
          }
        />
      )}
      {isInfusion && draft.end !== null && (
        <TimeWheel
          value={draft.end}
          onChange={end => changeDraft({ end })}
          timezone={timezone}
          windowStart={windowStart}
        />
      )}
    </>
  );
}
