import { t } from '../../translations';
import { formatConcentration } from '../chart/doseText';
import { convertToMg, getAmountUnit } from '../chart/doseTotals';
import type { Drug } from '../chart/types';
import { joinDetails, normalizeText } from '../text';

export type ConcentrationUnit = 'mg' | 'mcg';

/** Follows the drug's first mass unit. A gas or a fluid has none. */
export function getConcentrationUnit({
  doseUnits,
  rateUnit,
}: Pick<Drug, 'doseUnits' | 'rateUnit'>): ConcentrationUnit | null {
  const massUnit = [...doseUnits, rateUnit ?? ''].find(unit => convertToMg(1, unit) !== null);
  if (massUnit === undefined) {
    return null;
  }
  return getAmountUnit(massUnit) === 'mcg' ? 'mcg' : 'mg';
}

/** "50 mcg/mL · IV, Intranasal · C-II" */
export function describeDrug(drug: Drug): string {
  return joinDetails(
    formatConcentration(drug.concentrationMgPerMl, getConcentrationUnit(drug)),
    drug.routes.map(route => t(`drugs.routes.${route}`)).join(', '),
    drug.controlledSchedule && t('drugList.scheduleMark', { schedule: drug.controlledSchedule }),
  );
}

export function searchDrugs(drugs: readonly Drug[], searchText: string): Drug[] {
  return drugs.filter(drug => normalizeText(drug.name).includes(normalizeText(searchText)));
}
