import { useTranslation } from 'react-i18next';
import { v4 as generateId } from 'uuid';

import { buildUndoEdits, endInfusion, findReplacedInfusion } from '../../../domain/chart/doseDraft';
import { formatDose } from '../../../domain/chart/doseText';
import type { ChartEdit, DrugEntry } from '../../../domain/chart/types';
import { toIsoString } from '../../../domain/time';
import { useDoubleTapGuard } from '../../../hooks/useDoubleTapGuard';
import { useToast } from '../../../hooks/useToast';
import { useChartContext } from '../chartContext';
import { useEntryTime } from '../useEntryTime';

import { useDoseChecks } from './useDoseChecks';

const describeEntry = (entry: DrugEntry) => `${entry.drug} ${formatDose(entry)}`;

/** The edits to a chart's doses. Each one offers Undo. */
export function useDoseActions() {
  const { t } = useTranslation();
  const showToast = useToast();
  const isDoubleTap = useDoubleTapGuard();
  const { chart, editChart } = useChartContext();
  const { getDefaultTime } = useEntryTime();
  const { checkAllergies, checkDuplicate } = useDoseChecks();

  function offerUndo(message: string, entries: DrugEntry[]) {
    const undoEdits = buildUndoEdits(chart, entries);
    showToast({ message, onUndo: () => editChart(...undoEdits) });
  }

  function upsertEntries(message: string, entries: DrugEntry[]) {
    editChart(...entries.map((entry): ChartEdit => ({ type: 'upsertDrugEntry', entry })));
    offerUndo(message, entries);
  }

  /** Resolves to false when the user declines a safety question. */
  async function saveDose(entry: DrugEntry): Promise<boolean> {
    if (isDoubleTap()) {
      return false;
    }
    const isNew = !chart.drugEntries.some(({ id }) => id === entry.id);
    if (isNew && !((await checkAllergies(entry.drug)) && (await checkDuplicate(entry)))) {
      return false;
    }
    const replacedInfusion = findReplacedInfusion(chart, entry);
    const endedEntries = replacedInfusion ? [endInfusion(replacedInfusion, entry.start)] : [];
    upsertEntries(t('drugs.charted', { dose: describeEntry(entry) }), [...endedEntries, entry]);
    return true;
  }

  function repeatDose(entry: DrugEntry): Promise<boolean> {
    const start = toIsoString(getDefaultTime());
    return saveDose({
      ...entry,
      id: generateId(),
      start,
      templateId: null,
      offsetMin: null,
      amountPerKg: null,
      isConfirmed: true,
    });
  }

  function stopInfusion(entry: DrugEntry) {
    upsertEntries(t('drugs.stopped', { drug: entry.drug }), [
      endInfusion(entry, toIsoString(getDefaultTime())),
    ]);
  }

  function deleteDose(entry: DrugEntry) {
    editChart({ type: 'deleteDrugEntry', entryId: entry.id });
    offerUndo(t('drugs.removed', { dose: describeEntry(entry) }), [entry]);
  }

  return { saveDose, repeatDose, stopInfusion, deleteDose };
}
