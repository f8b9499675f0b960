import { buildPatient } from '../../test/fixtures';

import { buildPatientValues, createPatientSchema, splitAllergies } from './patientForm';
import { findFormErrors } from './validation';

function findErrors(values) {
  return findFormErrors(createPatientSchema('2027-01-12'), {
    ...buildPatientValues(buildPatient()),
    ...values,
  });
}

test('only the name and the date of birth are required', () => {
  expect(Object.keys(findErrors(buildPatientValues()))).toEqual(['name', 'dob']);
});

test('a future date of birth is refused', () => {
  expect(findErrors({ dob: '1/13/2027' })).toEqual({
    dob: "The date of birth can't be in the future.",
  });
});

test('invalid pounds are refused, not saved as no weight', () => {
  expect(findErrors({ weight: { kg: '', lb: '4x' } })).toEqual({ weight: 'Enter 1 to 1,102 lb.' });
});

test('allergies split at commas outside parentheses', () => {
  expect(splitAllergies('latex,, penicillin (rash, hives); eggs ')).toEqual([
    'latex',
    'penicillin (rash, hives)',
    'eggs',
  ]);
});
