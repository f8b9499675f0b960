import { t } from '../../translations';
import { roundTo } from '../numbers';
import { toIsoString, toMilliseconds } from '../time';
import { MAX_DRUG_AMOUNT } from '../validation';

import { isSameDrug } from './drugRows';
import { completeDrugEntry } from './entries';
import type { Chart, ChartEdit, Drug, DrugEntry } from './types';

/** The drug sheet's form. */
export interface DoseDraft {
  type: DrugEntry['type'];
  /** In cartridges for a local anesthetic, and otherwise in `unit`. */
  amountText: string;
  unit: DrugEntry['unit'];
  route: DrugEntry['route'];
  /** Null stands for the moment of saving. */
  start: number | null;
  /** Null is "Until ended". */
  end: number | null;
}

/** The amount starts empty, because the app never proposes a dose. */
export function createDraft(drug: Drug, preferredType: DrugEntry['type'] = 'bolus'): DoseDraft {
  const [doseUnit] = drug.doseUnits;
  const rateUnit = preferredType === 'infusion' || !doseUnit ? drug.rateUnit : null;
  return {
    type: rateUnit ? 'infusion' : 'bolus',
    amountText: '',
    unit: rateUnit ?? doseUnit ?? 'mg',
    route: drug.routes[0] ?? 'iv',
    start: null,
    end: null,
  };
}

export function createDraftFromEntry(
  drug: Drug,
  { type, amount, cartridgeCount, unit, route, start, end }: DrugEntry,
): DoseDraft {
  const mgPerCartridge = getMgPerCartridge(drug);
  const enteredAmount =
    mgPerCartridge && amount ? (cartridgeCount ?? roundTo(amount / mgPerCartridge, 3)) : amount;
  return {
    type,
    amountText: String(enteredAmount ?? ''),
    unit,
    route,
    start: start === null ? null : toMilliseconds(start),
    end: end === null ? null : toMilliseconds(end),
  };
}

export function getMgPerCartridge({ cartridgeMl, concentrationMgPerMl }: Drug): number | null {
  return cartridgeMl && concentrationMgPerMl && cartridgeMl * concentrationMgPerMl;
}

interface EntryOrigin {
  id: string;
  authorId: string;
  defaultStart: number;
  editedEntry: DrugEntry | null;
}

export function buildEntry(
  drug: Drug,
  draft: DoseDraft,
  { id, authorId, defaultStart, editedEntry }: EntryOrigin,
): DrugEntry {
  const enteredAmount = Number(draft.amountText);
  const mgPerCartridge = getMgPerCartridge(drug);
  const isInfusion = draft.type === 'infusion';
  const end = isInfusion && draft.end !== null ? toIsoString(draft.end) : null;
  const endMode = end === null ? 'untilEnded' : 'endsAt';
  // A template dose follows anesthesia start until someone edits its time.
  const isTimeUnchanged =
    editedEntry !== null && draft.start === createDraftFromEntry(drug, editedEntry).start;
  return completeDrugEntry(
    {
      id: editedEntry?.id ?? id,
      drug: drug.name,
      category: drug.category,
      concentrationMgPerMl: drug.concentrationMgPerMl,
      limit: drug.limit,
      type: draft.type,
      amount: mgPerCartridge ? roundTo(enteredAmount * mgPerCartridge, 3) : enteredAmount,
      unit: draft.unit,
      cartridgeCount: mgPerCartridge ? enteredAmount : null,
      route: draft.route,
      start: toIsoString(draft.start ?? defaultStart),
      endMode: isInfusion ? endMode : null,
      end,
      templateId: editedEntry?.templateId ?? null,
      offsetMin: isTimeUnchanged ? editedEntry.offsetMin : null,
    },
    authorId,
  );
}

export function findEntryError({ amount, start, end }: DrugEntry): string | null {
  if (amount !== null && amount > MAX_DRUG_AMOUNT) {
    return t('drugs.amountTooLarge');
  }
  return start !== null && end !== null && toMilliseconds(end) < toMilliseconds(start)
    ? t('drugs.endBeforeStart')
    : null;
}

/** Returns the same drug's infusion that a new infusion replaces, which makes it a rate change. */
export function findReplacedInfusion(
  { drugEntries, anesEnd }: Chart,
  entry: DrugEntry,
): DrugEntry | undefined {
  if (entry.type !== 'infusion' || drugEntries.some(({ id }) => id === entry.id)) {
    return undefined;
  }
  const changeTime = toMilliseconds(entry.start ?? 0);
  return drugEntries
    .filter(other => other.type === 'infusion' && isSameDrug(other.drug, entry.drug))
    .filter(({ start }) => toMilliseconds(start ?? Infinity) <= changeTime)
    .find(({ end }) => toMilliseconds(end ?? anesEnd ?? Infinity) > changeTime);
}

export function endInfusion(entry: DrugEntry, end: string | null): DrugEntry {
  return { ...entry, endMode: 'endsAt', end };
}

/** Returns the edits that put `entries` back as they are in `chart`. */
export function buildUndoEdits(chart: Chart, entries: readonly DrugEntry[]): ChartEdit[] {
  return entries.map(({ id }) => {
    const entry = chart.drugEntries.find(other => other.id === id);
    return entry ? { type: 'upsertDrugEntry', entry } : { type: 'deleteDrugEntry', entryId: id };
  });
}

/** Moves the amount by the smallest gap between the presets, or by 1 without any. */
export function stepAmount(
  amountText: string,
  presets: readonly number[],
  direction: 1 | -1,
): string {
  const gaps = presets.map((preset, index) => preset - (presets[index - 1] ?? 0));
  const step = gaps.length > 0 ? Math.min(...gaps) : 1;
  const amount = roundTo(Number(amountText) + step * direction, 3);
  return amount > 0 ? String(amount) : '';
}
