import { buildPatient } from '../../../test/fixtures';
import { buildDraft, buildSignedDraft, CONSENT_TEXTS } from '../../../test/fixtures/intake';

import { changeLanguage, changeValues, resumeDraft } from './drafts';
import { buildAnswers } from './submission';

const ALBUTEROL = { name: 'Albuterol', dose: '2 puffs', lastTaken: 'today' };
const YES = { isPresent: true, followUps: [], note: '' };

const buildRepeatDraft = (lastValues, patient) =>
  buildDraft(patient, buildAnswers(buildSignedDraft(lastValues)));

test('a returning patient keeps lasting conditions and is asked again about a cold', () => {
  const draft = buildRepeatDraft({ conditions: { asthma: YES, recentIllness: YES } });

  expect(Object.keys(draft.values.conditions)).toEqual(['asthma']);
});

test('a returning patient keeps each medication and is asked again for its last dose', () => {
  const draft = buildRepeatDraft({ hasMedications: true, medications: [ALBUTEROL] });

  expect(draft.values.medications).toEqual([
    { name: 'Albuterol', dose: '2 puffs', lastTaken: null },
  ]);
});

test('a draft lists the allergies of the last answers and of the record once each', () => {
  const draft = buildRepeatDraft(
    {
      hasAllergies: true,
      allergies: [{ substance: 'Latex', reactions: ['Swelling', 'Trouble breathing'] }],
    },
    buildPatient({ allergies: ['latex', 'eggs'] }),
  );

  expect(draft.values.allergies).toEqual([
    { substance: 'Latex', reactions: ['Swelling', 'Trouble breathing'] },
    { substance: 'eggs', reactions: [] },
  ]);
});

test('changing the language voids the consents and the signature', () => {
  expect(changeLanguage(buildSignedDraft(), 'es').values).toMatchObject({
    acceptedConsents: [],
    signature: [],
  });
});

test('changing the signer voids the signature', () => {
  expect(changeValues(buildSignedDraft(), { signerName: 'Luis Torres' }).values.signature).toEqual(
    [],
  );
});

test('changing another answer keeps the signature', () => {
  expect(changeValues(buildSignedDraft(), { phone: '555-0199' }).values.signature).toHaveLength(1);
});

test('a draft resumed on a later day asks again for the last dose and the signature', () => {
  const draft = buildSignedDraft({ medications: [ALBUTEROL] });

  expect(resumeDraft(draft, buildPatient(), '2030-01-01', CONSENT_TEXTS).values).toMatchObject({
    medications: [{ name: 'Albuterol', lastTaken: null }],
    signature: [],
  });
});
