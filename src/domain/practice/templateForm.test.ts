import { buildDrug, buildTemplate } from '../../../test/fixtures';
import { findFormErrors } from '../validation';

import {
  buildTemplateDose,
  createDoseFormValues,
  DOSE_FORM_SCHEMA,
  formatDoseUnit,
  listUnitChoices,
} from './templateDoseForm';
import {
  buildTemplateContent,
  createTemplateFormSchema,
  createTemplateFormValues,
  findVitalError,
} from './templateForm';

const values = createTemplateFormValues(buildTemplate());
const doseValues = { ...createDoseFormValues(buildDrug()), amount: '30' };

test('blank targets are left out', () => {
  const { targets } = buildTemplateContent({ ...values, spo2: { ...values.spo2, low: '94' } });

  expect(targets).toEqual({ spo2: { low: 94, high: null } });
});

test('a default may be typed with a decimal comma', () => {
  const content = buildTemplateContent({
    ...values,
    temp: { ...values.temp, defaultValue: '36,6' },
  });

  expect(content.defaultValues).toEqual({ temp: 36.6 });
});

test.each([
  ['hr', { low: '120', high: '60' }, "Low can't be above High."],
  ['temp', { high: '100.4' }, 'Temperature must be from 30 to 43 °C.'],
  ['rr', { defaultValue: 'SV' }, 'Enter a number.'],
] as const)('refuses %s with %j', (kind, texts, expected) => {
  const errors = findFormErrors(createTemplateFormSchema(), {
    ...values,
    [kind]: { ...values[kind], ...texts },
  });

  expect(errors).toEqual({ [kind]: expected });
});

test('an out-of-range target marks only its own field', () => {
  const error = findVitalError('temp', { low: '36', high: '100.4', defaultValue: '' });

  expect(error?.fields).toEqual(['high']);
});

test('an inverted target marks both of its limits', () => {
  const error = findVitalError('hr', { low: '120', high: '60', defaultValue: '80' });

  expect(error?.fields).toEqual(['low', 'high']);
});

test.each([
  ['before', -15],
  ['atStart', 0],
  ['after', 15],
] as const)('15 minutes with timing=%s is offsetMin=%d', (timing, expected) => {
  expect(buildTemplateDose({ ...doseValues, timing, minutes: '15' }).offsetMin).toBe(expected);
});

test('a dose more than two hours before the start is refused', () => {
  const errors = findFormErrors(DOSE_FORM_SCHEMA, {
    ...doseValues,
    timing: 'before',
    minutes: '121',
  });

  expect(errors).toEqual({ minutes: 'Enter whole minutes, from 1 to 120.' });
});

test('only a bolus unit is offered per kg', () => {
  expect(listUnitChoices(buildDrug(), 'mg').map(formatDoseUnit)).toEqual([
    'mg',
    'mg/kg',
    'mcg/kg/min',
  ]);
});
