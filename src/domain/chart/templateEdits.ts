import { v5 as deriveId } from 'uuid';

import { getDoseType } from '../practice/templateDoseForm';
import { toIsoString, toMilliseconds } from '../time';
import type { Schemas } from '../types';

import { COLUMN_MS, floorToColumn, VITAL_KINDS } from './cells';
import { isSameDrug } from './drugRows';
import type { Chart, ChartEdit, Drug, DrugEntryInput, EnteredCell } from './types';

type Template = Schemas['TemplateResponse'];

/** The ids depend only on the chart, the template and the drug, so two devices create the same entries. */
function buildTemplateDoses(
  chartId: string,
  template: Template,
  drugs: readonly Drug[],
): DrugEntryInput[] {
  return template.doses.map(({ drug: name, amount, unit, isPerKg, route, offsetMin }, index) => {
    const drug = drugs.find(other => isSameDrug(other.name, name));
    const earlierDoseCount = template.doses
      .slice(0, index)
      .filter(dose => isSameDrug(dose.drug, name)).length;
    const type = getDoseType({ unit });
    return {
      id: deriveId(
        `${chartId}/${template.id}/${name.toLowerCase()}/${earlierDoseCount}`,
        deriveId.URL,
      ),
      drug: name,
      category: drug?.category ?? 'other',
      concentrationMgPerMl: drug?.concentrationMgPerMl ?? null,
      limit: drug?.limit ?? null,
      type,
      amount: isPerKg ? null : amount,
      amountPerKg: isPerKg ? amount : null,
      unit,
      route,
      endMode: type === 'infusion' ? 'untilEnded' : null,
      templateId: template.id,
      offsetMin,
      isConfirmed: false,
    };
  });
}

/** Applies a template. The unconfirmed doses of an earlier template are removed; confirmed ones stay. */
export function buildTemplateEdits(
  chart: Chart,
  template: Template,
  drugs: readonly Drug[],
): ChartEdit[] {
  const { id, name, targets, defaultValues } = template;
  const outdatedEntries = chart.drugEntries.filter(
    entry => !entry.isConfirmed && entry.templateId !== id,
  );
  const newEntries = buildTemplateDoses(chart.id, template, drugs).filter(
    entry => !chart.drugEntries.some(other => other.id === entry.id),
  );
  // Returning to a template must restore the doses that leaving it removed.
  const isCreateOnly = chart.template === null;
  return [
    { type: 'updateFields', fields: { template: { id, name, targets, defaultValues } } },
    ...outdatedEntries.map((entry): ChartEdit => ({ type: 'deleteDrugEntry', entryId: entry.id })),
    ...newEntries.map((entry): ChartEdit => ({ type: 'upsertDrugEntry', entry, isCreateOnly })),
  ];
}

/** Returns the template's default for each empty cell from anesthesia start to its end or `currentTime`. */
export function listDefaultCells(
  { template, anesStart, anesEnd, vitalReadings }: Chart,
  currentTime: number,
): EnteredCell[] {
  if (template === null || anesStart === null) {
    return [];
  }
  const filledKeys = new Set(
    vitalReadings.map(({ column, kind }) => `${toMilliseconds(column)}/${kind}`),
  );
  const endTime = Math.min(currentTime, toMilliseconds(anesEnd ?? Infinity));
  const cells: EnteredCell[] = [];
  for (let time = floorToColumn(anesStart); time <= endTime; time += COLUMN_MS) {
    for (const kind of VITAL_KINDS) {
      const value = template.defaultValues[kind] ?? null;
      if (value !== null && !filledKeys.has(`${time}/${kind}`)) {
        cells.push({ column: toIsoString(time), kind, source: 'default', value });
      }
    }
  }
  return cells;
}
