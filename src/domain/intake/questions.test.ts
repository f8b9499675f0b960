import { buildPatient } from '../../../test/fixtures';
import { buildDraft, buildSignedDraft } from '../../../test/fixtures/intake';

import { listHealthQuestions } from './questions';

const listKeys = draft =>
  listHealthQuestions(draft).flatMap(({ key, followUps }) => [key, ...followUps]);

test.each([
  ['prematureBirth', '2020-06-02', 'female', true],
  ['prematureBirth', '1972-03-04', 'female', false],
  ['largeTonsils', '2020-06-02', 'female', true],
  ['largeTonsils', '1972-03-04', 'female', false],
  ['heartAttackOrStent', '2020-06-02', 'female', false],
  ['heartAttackOrStent', '1972-03-04', 'female', true],
  ['substanceUse', '2020-06-02', 'male', false],
  ['substanceUse', '2012-06-02', 'male', true],
  ['pregnancy', '2020-06-02', 'female', false],
  ['pregnancy', '2000-06-02', 'unknown', true],
  ['pregnancy', '2000-06-02', 'male', false],
])('%s is asked of a patient born on %s with sex %s: %s', (key, dob, sex, expected) => {
  expect(listKeys(buildDraft(buildPatient({ dob, sex }))).includes(key)).toBe(expected);
});

test('two differing dates of birth get the questions of both ages', () => {
  expect(listKeys(buildSignedDraft({ birthYear: '2000' }))).toEqual(
    expect.arrayContaining(['prematureBirth', 'pregnancy']),
  );
});
