import { isSameDrug } from '../chart/drugRows';
import { MAX_DRUG_AMOUNT } from '../validation';

import { roundAmount } from './balance';
import {
  AMOUNT_NAMES,
  type SubstanceDraft,
  type SubstanceEntry,
  type SubstanceLine,
  type SubstanceRevision,
} from './types';

const ENTRY_FIELDS = [...AMOUNT_NAMES, 'witnessId', 'witnessName', 'note'] as const;

export function createDraft(chartId: string, { drug, revisions }: SubstanceLine): SubstanceDraft {
  const [entry] = revisions;
  return {
    chartId,
    drug,
    version: entry?.version ?? 0,
    drawn: String(entry?.drawn ?? ''),
    wasted: String(entry?.wasted ?? ''),
    returned: String(entry?.returned ?? ''),
    witnessId: entry?.witnessId ?? null,
    witnessName: entry?.witnessName ?? null,
    note: entry?.note ?? '',
    isSubmitted: false,
  };
}

export function parseDraft(draft: SubstanceDraft): SubstanceEntry {
  return {
    drawn: roundAmount(Number(draft.drawn)),
    wasted: roundAmount(Number(draft.wasted)),
    returned: roundAmount(Number(draft.returned)),
    witnessId: draft.witnessId,
    witnessName: draft.witnessName,
    note: draft.note.trim(),
  };
}

export function findDraftError(draft: SubstanceDraft): 'drawnRequired' | 'amountTooLarge' | null {
  if (draft.drawn === '') {
    return 'drawnRequired';
  }
  return AMOUNT_NAMES.some(name => Number(draft[name]) > MAX_DRUG_AMOUNT) ? 'amountTooLarge' : null;
}

export function findDraft(
  drafts: readonly SubstanceDraft[],
  chartId: string,
  drugName: string,
): SubstanceDraft | undefined {
  return drafts.find(draft => draft.chartId === chartId && isSameDrug(draft.drug.name, drugName));
}

/** Returns the entry that was saved since `draft` began, if saving the draft would change it. */
export function findConflict(
  draft: SubstanceDraft,
  { revisions: [latest] }: SubstanceLine,
): SubstanceRevision | undefined {
  if (latest === undefined || latest.version <= draft.version) {
    return undefined;
  }
  const entry = parseDraft(draft);
  return ENTRY_FIELDS.some(name => entry[name] !== latest[name]) ? latest : undefined;
}
