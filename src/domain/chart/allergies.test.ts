import { findMatchingAllergies, listAllergyNames } from './allergies';
import { buildChart, buildPatient } from '../../../test/fixtures';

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
    listAllergyNames(buildPatient({ allergies: ['latex'] }), buildChart({ allergies: [] })),
  ).toEqual(['latex']);
});
