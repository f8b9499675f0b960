import { normalizeText } from '../text';
import type { Patient } from '../types';
import type { Chart, Drug } from './types';

/** Combines the patient's record with the chart, so an allergy listed in either is never hidden. */
export function listAllergyNames(patient: Patient, chart: Chart): string[] {
  const names = [
    ...patient.allergies,
    ...(chart.allergies ?? []).map(allergy => allergy.substance),
  ];
  return [...new Map(names.map(name => [normalizeText(name), name])).values()];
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
