import { buildSignedDraft } from '../../../test/fixtures/intake';

import { findStepErrors, getReachableStep } from './stepErrors';

test.each([
  ['signer', { relationship: null }, { relationship: 'choice' }],
  ['signer', { relationship: 'self' }, { relationship: 'guardianRequired' }],
  ['signer', { signerName: '  ' }, { signerName: 'name' }],
  ['details', { birthMonth: '06', birthDay: '02' }, {}],
  ['details', { birthMonth: '2', birthDay: '30' }, { birthYear: 'date' }],
  ['details', { birthYear: '20' }, { birthYear: 'date' }],
  ['details', { birthYear: '2099' }, { birthYear: 'futureDate' }],
  ['details', { relationship: 'self' }, { birthYear: 'guardianRequired' }],
  ['details', { weight: 'heavy' }, { weight: 'weight' }],
  ['details', { phone: '555' }, { phone: 'phone' }],
  ['details', { email: 'elena@' }, { email: 'email' }],
  ['details', { email: ' Elena@Example.com ' }, {}],
  ['medications', { hasMedications: null }, { medications: 'yesOrNo' }],
  [
    'medications',
    { hasMedications: true, medications: [{ name: '', dose: '', lastTaken: null }] },
    { 'medications.0.name': 'medicationName', 'medications.0.lastTaken': 'choice' },
  ],
  [
    'allergies',
    { hasAllergies: true, allergies: [{ substance: 'Latex', reactions: [] }] },
    { 'allergies.0.reactions': 'choice' },
  ],
  ['consents', { acceptedConsents: ['anesthesia', 'privacy'] }, { financial: 'consent' }],
  ['consents', { signature: [] }, { signature: 'signature' }],
  ['consents', { signature: [[{ x: 9, y: 9 }]] }, { signature: 'signature' }],
])('step %s with %j has the errors %j', (step, values, expected) => {
  expect(findStepErrors(buildSignedDraft(values), step)).toEqual(expected);
});

test('an unanswered health question is not taken as a no', () => {
  expect(findStepErrors(buildSignedDraft({ conditions: {} }), 'history').seizures).toBe('yesOrNo');
});

test('the review is reachable when every step is valid', () => {
  expect(getReachableStep(buildSignedDraft(), 'review')).toBe('review');
});

test('an invalid step is shown instead of a later one', () => {
  expect(getReachableStep(buildSignedDraft({ signature: [] }), 'review')).toBe('consents');
});
