import { normalizeText } from '../text';
import type { Patient } from '../types';
import type { Chart, Drug } from './types';

export type Allergy = NonNullable<Chart['allergies']>[number];

/** Combines the patient's record with the chart, so an allergy listed in either is never hidden. */
export function listAllergies(patient: Patient, chart: Chart): Allergy[] {
  const recordedAllergies = patient.allergies.map(substance => ({ substance, reaction: '' }));
  const allergies = [...recordedAllergies, ...(chart.allergies ?? [])];
  return [
    ...new Map(allergies.map(allergy => [normalizeText(allergy.substance), allergy])).values(),
  ];
}

export function listAllergyNames(patient: Patient, chart: Chart): string[] {
  return listAllergies(patient, chart).map(allergy => allergy.substance);
}

function joinWords(text: string): string {
  return ` ${normalizeText(text)
    .replace(/[^a-z]+/g, ' ')
    .trim()}`;
}

/** Returns the allergies with a word that begins with the drug's name, a brand or its class. */
export function findMatchingAllergies(
  drug: Pick<Drug, 'name' | 'allergyTerms'>,
  allergies: readonly string[],
): string[] {
  const terms = [drug.name, ...drug.allergyTerms].map(joinWords).filter(term => term.trim());
  return allergies.filter(allergy => terms.some(term => joinWords(allergy).includes(term)));
}
