import { buildChart, buildPatient } from '../../../test/fixtures';

import { findMatchingAllergies, listAllergies } from './allergies';

const cefazolin = { name: 'Cefazolin', allergyTerms: ['penicillin', 'beta lactam'] };

test.each(['CEFAZOLIN', 'Penicillins (hives)', 'beta-lactam antibiotics'])(
  'the allergy %p matches cefazolin',
  allergy => {
    expect(findMatchingAllergies(cefazolin, ['latex', allergy])).toEqual([allergy]);
  },
);

test('a term inside another word does not match', () => {
  expect(
    findMatchingAllergies({ name: 'Lidocaine 2%', allergyTerms: ['amide'] }, ['sulfonamide']),
  ).toEqual([]);
});

test("none known on the chart does not hide an allergy in the patient's record", () => {
  expect(
    listAllergies(buildPatient({ allergies: ['latex'] }), buildChart({ allergies: [] }), []),
  ).toEqual([{ substance: 'latex', reaction: '' }]);
});

test("the chart's reaction replaces the intake's", () => {
  const chart = buildChart({ allergies: [{ substance: 'Latex', reaction: 'Anaphylaxis' }] });

  expect(
    listAllergies(buildPatient({ allergies: [] }), chart, [
      { substance: 'latex', reaction: 'Rash' },
    ]),
  ).toEqual([{ substance: 'Latex', reaction: 'Anaphylaxis' }]);
});
