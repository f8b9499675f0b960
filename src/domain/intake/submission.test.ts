import { buildSignedDraft } from '../../../test/fixtures/intake';

import { buildAnswers, buildSubmission } from './submission';

test('a weight in pounds is submitted in kilograms', () => {
  expect(buildAnswers(buildSignedDraft({ weight: '46,5' })).details.weightKg).toBe(21.09);
});

test('medications hidden by a no are not submitted', () => {
  const draft = buildSignedDraft({
    medications: [{ name: 'Albuterol', dose: '', lastTaken: 'today' }],
  });

  expect(buildAnswers(draft).medications).toEqual([]);
});

test('follow-ups hidden by a no are not submitted', () => {
  const conditions = { asthma: { isPresent: false, followUps: ['asthmaHospitalVisit'], note: '' } };

  expect(buildAnswers(buildSignedDraft({ conditions }))).toMatchObject({
    conditions: [],
    deniedConditions: ['asthma'],
  });
});

test("a submission holds the consent texts in the signer's language", () => {
  const { consents } = buildSubmission({ ...buildSignedDraft(), language: 'es' }, 'form-1', 0);

  expect(consents.map(({ body }) => body)).toEqual([
    'anesthesia in es',
    'financial in es',
    'privacy in es',
  ]);
});
