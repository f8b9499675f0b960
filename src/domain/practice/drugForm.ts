import Joi from 'joi';

import { t } from '../../translations';
import { isSameDrug } from '../chart/drugRows';
import type { Drug } from '../chart/types';
import { roundTo } from '../numbers';
import { normalizeText } from '../text';
import { createRuleSchema, MAX_NAME_LENGTH, setMessage } from '../validation';

import { findAmountError, parseAmount, toFieldText } from './amounts';
import { type ConcentrationUnit, getConcentrationUnit } from './drugList';
import type { Template } from './types';

const MAX_DOSE_UNIT_COUNT = 3;
const MAX_PRESET_COUNT = 5;
const MAX_ALLERGY_TERM_COUNT = 40;
const UNITS_PER_MG = { mg: 1, mcg: 1000 };

export type DrugDefinition = Omit<Drug, 'id' | 'version'>;
export type DrugFormValues = ReturnType<typeof createDrugFormValues>;

const NEW_DRUG: DrugDefinition = {
  name: '',
  category: 'other',
  doseUnits: ['mg'],
  rateUnit: null,
  concentrationMgPerMl: null,
  routes: ['iv'],
  dosePresets: [],
  ratePresets: [],
  limit: null,
  cartridgeMl: null,
  controlledSchedule: null,
  allergyTerms: [],
  isFavorite: false,
  isArchived: false,
};

function convertMass(
  amount: number | null,
  fromUnit: ConcentrationUnit,
  toUnit: ConcentrationUnit,
): number | null {
  return amount && roundTo((amount / UNITS_PER_MG[fromUnit]) * UNITS_PER_MG[toUnit], 9);
}

function splitPresets(text: string): string[] {
  return text.split(/[\s,;]+/).filter(Boolean);
}

function splitTerms(text: string): string[] {
  return [...new Set(text.split(/[,;\n]/).map(term => term.trim()))].filter(Boolean);
}

export function parsePresets(text: string): number[] {
  const amounts = splitPresets(text).flatMap(preset => parseAmount(preset) ?? []);
  return [...new Set(amounts)].sort((first, second) => first - second);
}

export function createDrugFormValues(drug: DrugDefinition = NEW_DRUG) {
  const concentrationUnit = getConcentrationUnit(drug) ?? 'mg';
  return {
    name: drug.name,
    category: drug.category,
    doseUnits: drug.doseUnits,
    rateUnit: drug.rateUnit,
    concentration: toFieldText(convertMass(drug.concentrationMgPerMl, 'mg', concentrationUnit)),
    concentrationUnit,
    routes: drug.routes,
    dosePresets: drug.dosePresets.join(', '),
    ratePresets: drug.ratePresets.join(', '),
    limitMgPerKg: toFieldText(drug.limit?.mgPerKg),
    limitMg: toFieldText(drug.limit?.mg),
    isInCartridges: drug.cartridgeMl !== null,
    cartridgeMl: toFieldText(drug.cartridgeMl),
    controlledSchedule: drug.controlledSchedule,
    allergyTerms: drug.allergyTerms.join(', '),
    isFavorite: drug.isFavorite,
    isArchived: drug.isArchived,
  };
}

/** Returns the unit of the quick doses, if the drug is given as a bolus. */
export function getPresetUnit(values: DrugFormValues): string | undefined {
  return values.isInCartridges ? t('drugs.cartridges') : values.doseUnits[0];
}

export type UnitChange = Partial<Pick<DrugFormValues, 'doseUnits' | 'rateUnit' | 'isInCartridges'>>;

/** Converts the concentration and clears presets, so that no number silently takes a new unit. */
export function applyUnitChange(values: DrugFormValues, change: UnitChange): DrugFormValues {
  const cartridgeUnits: UnitChange = change.isInCartridges
    ? { doseUnits: ['mg'], rateUnit: null }
    : {};
  const changed = { ...values, ...change, ...cartridgeUnits };
  const concentrationUnit = getConcentrationUnit(changed) ?? values.concentrationUnit;
  const concentration = parseAmount(values.concentration);
  return {
    ...changed,
    concentrationUnit,
    concentration:
      concentrationUnit === values.concentrationUnit
        ? values.concentration
        : toFieldText(convertMass(concentration, values.concentrationUnit, concentrationUnit)),
    dosePresets: getPresetUnit(changed) === getPresetUnit(values) ? values.dosePresets : '',
    ratePresets: changed.rateUnit === values.rateUnit ? values.ratePresets : '',
  };
}

export function buildDrugDefinition({
  concentration,
  concentrationUnit,
  limitMgPerKg,
  limitMg,
  isInCartridges,
  ...values
}: DrugFormValues): DrugDefinition {
  const mgPerKg = parseAmount(limitMgPerKg);
  const mg = parseAmount(limitMg);
  return {
    ...values,
    concentrationMgPerMl:
      getConcentrationUnit(values) &&
      convertMass(parseAmount(concentration), concentrationUnit, 'mg'),
    dosePresets: parsePresets(values.dosePresets),
    ratePresets: parsePresets(values.ratePresets),
    limit: mgPerKg && mg ? { mgPerKg, mg } : null,
    cartridgeMl: isInCartridges ? parseAmount(values.cartridgeMl) : null,
    allergyTerms: splitTerms(values.allergyTerms),
  };
}

interface DrugFormContext {
  /** Undefined for a new drug. */
  drug?: Drug;
  otherDrugs: readonly Drug[];
  templates: readonly Template[];
}

function findNameError(
  name: string,
  { drug, otherDrugs, templates }: DrugFormContext,
): string | null {
  if (name.trim() === '') {
    return t('drugList.nameRequired');
  }
  if (drug && isSameDrug(drug.name, name.trim())) {
    return null;
  }
  const duplicate = otherDrugs.find(other => normalizeText(other.name) === normalizeText(name));
  if (duplicate) {
    return t(duplicate.isArchived ? 'drugList.nameArchived' : 'drugList.errors.drugNameInUse');
  }
  // A template finds a drug's allergy terms and limit by its name.
  const template = templates.find(({ doses }) =>
    doses.some(dose => drug && isSameDrug(dose.drug, drug.name)),
  );
  return template
    ? t('drugList.nameInTemplate', { template: template.name, name: drug?.name })
    : null;
}

function findDoseUnitsError(doseUnits: string[], { rateUnit }: DrugFormValues): string | null {
  if (doseUnits.length > MAX_DOSE_UNIT_COUNT) {
    return t('drugList.tooManyUnits', { count: MAX_DOSE_UNIT_COUNT });
  }
  return doseUnits.length === 0 && rateUnit === null ? t('drugList.unitRequired') : null;
}

function findPresetsError(text: string): string | null {
  if (splitPresets(text).some(preset => findAmountError(preset))) {
    return t('drugList.invalidPresets');
  }
  return parsePresets(text).length > MAX_PRESET_COUNT
    ? t('drugList.tooManyPresets', { count: MAX_PRESET_COUNT })
    : null;
}

function findLimitError(text: string, { limitMgPerKg, limitMg }: DrugFormValues): string | null {
  const isMissing = text.trim() === '' && (limitMgPerKg + limitMg).trim() !== '';
  return isMissing ? t('drugList.limitIncomplete') : findAmountError(text, false);
}

function findAllergyTermsError(text: string): string | null {
  const terms = splitTerms(text);
  return terms.length > MAX_ALLERGY_TERM_COUNT || terms.some(term => term.length > MAX_NAME_LENGTH)
    ? t('drugList.invalidAllergyTerms', { count: MAX_ALLERGY_TERM_COUNT })
    : null;
}

export function createDrugFormSchema(context: DrugFormContext): Joi.ObjectSchema {
  return Joi.object({
    name: createRuleSchema((name: string) => findNameError(name, context)),
    doseUnits: createRuleSchema(findDoseUnitsError),
    concentration: createRuleSchema(
      (text: string, values: DrugFormValues) =>
        getConcentrationUnit(values) && findAmountError(text, values.isInCartridges),
    ),
    routes: setMessage(Joi.array().min(1), t('drugList.routeRequired')),
    dosePresets: createRuleSchema(findPresetsError),
    ratePresets: createRuleSchema(findPresetsError),
    limitMgPerKg: createRuleSchema(findLimitError),
    limitMg: createRuleSchema(findLimitError),
    cartridgeMl: createRuleSchema((text: string, values: DrugFormValues) =>
      values.isInCartridges ? findAmountError(text) : null,
    ),
    allergyTerms: createRuleSchema(findAllergyTermsError),
  });
}
