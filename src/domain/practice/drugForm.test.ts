import { buildDrug, buildTemplate } from '../../../test/fixtures';
import { findFormErrors } from '../validation';

import {
  applyUnitChange,
  buildDrugDefinition,
  createDrugFormSchema,
  createDrugFormValues,
  type DrugFormValues,
} from './drugForm';

const propofol = buildDrug();
const fentanyl = buildDrug({ name: 'Fentanyl', doseUnits: ['mcg'], concentrationMgPerMl: 0.05 });
const articaine = buildDrug({
  name: 'Articaine 4%',
  cartridgeMl: 1.7,
  limit: { mgPerKg: 7, mg: 500 },
});

function findErrors(changes: Partial<DrugFormValues>) {
  const templates = [buildTemplate({ name: 'Kids {short}' })];
  const schema = createDrugFormSchema({ drug: propofol, otherDrugs: [fentanyl], templates });
  return findFormErrors(schema, { ...createDrugFormValues(propofol), ...changes });
}

test.each([propofol, fentanyl, articaine])('saving $name unedited changes no field', drug => {
  const { id, version } = drug;

  expect({ id, version, ...buildDrugDefinition(createDrugFormValues(drug)) }).toEqual(drug);
});

test('the concentration is shown in the unit that the drug is dosed in', () => {
  expect(createDrugFormValues(fentanyl)).toMatchObject({
    concentration: '50',
    concentrationUnit: 'mcg',
  });
});

test('changing the dose unit converts the concentration', () => {
  const values = applyUnitChange(createDrugFormValues(fentanyl), { doseUnits: ['mg'] });

  expect(values).toMatchObject({ concentration: '0.05', concentrationUnit: 'mg' });
});

test('changing the dose unit clears the quick doses', () => {
  expect(applyUnitChange(createDrugFormValues(fentanyl), { doseUnits: ['mg'] }).dosePresets).toBe(
    '',
  );
});

test('adding a second dose unit keeps the quick doses', () => {
  const values = applyUnitChange(createDrugFormValues(fentanyl), { doseUnits: ['mcg', 'mg'] });

  expect(values.dosePresets).toBe('10, 20, 30');
});

test('a drug in cartridges is a bolus in mg', () => {
  const values = applyUnitChange(createDrugFormValues(fentanyl), { isInCartridges: true });

  expect(values).toMatchObject({ doseUnits: ['mg'], rateUnit: null, dosePresets: '' });
});

test.each<[Partial<DrugFormValues>, object]>([
  [{ name: ' fentanyl' }, { name: 'Another drug has this name.' }],
  [
    { name: 'Diprivan' },
    { name: 'The template “Kids {short}” uses Propofol. Remove that dose before renaming it.' },
  ],
  [{ doseUnits: [], rateUnit: null }, { doseUnits: 'Choose a bolus unit or an infusion unit.' }],
  [{ routes: [] }, { routes: 'Choose at least one route.' }],
  [{ dosePresets: '1 2 3 4 5 6' }, { dosePresets: 'Enter up to 5 amounts.' }],
  [{ limitMg: '300' }, { limitMgPerKg: 'Enter both limits.' }],
  [{ isInCartridges: true }, { cartridgeMl: 'Enter an amount.' }],
])('refuses %j', (changes, expected) => {
  expect(findErrors(changes)).toEqual(expected);
});
