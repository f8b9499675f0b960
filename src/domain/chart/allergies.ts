import { normalizeText } from '../text';
import type { Patient } from '../types';

import type { Chart, Drug } from './types';

export type Allergy = NonNullable<Chart['allergies']>[number];

/** Combines the patient's record, an intake and the chart, so an allergy in any is never hidden. */
export function listAllergies(
  patient: Patient,
  chart: Chart,
  intakeAllergies: readonly Allergy[],
): Allergy[] {
  const recordedAllergies = patient.allergies.map(substance => ({ substance, reaction: '' }));
  const allergies = [...recordedAllergies, ...intakeAllergies, ...(chart.allergies ?? [])];
  return [
    ...new Map(allergies.map(allergy => [normalizeText(allergy.substance), allergy])).values(),
  ];
}

export function listAllergyNames(allergies: readonly Allergy[]): string[] {
  return allergies.map(allergy => allergy.substance);
}

export function includesAllergy(names: readonly string[], { substance }: Allergy): boolean {
  return names.map(normalizeText).includes(normalizeText(substance));
}

function normalizeWords(text: string): string {
  return ` ${normalizeText(text)
    .replace(/[^a-z]+/g, ' ')
    .trim()}`;
}

/** Returns the allergies with a word that begins with the drug's name, a brand or its class. */
export function findMatchingAllergies(
  drug: Pick<Drug, 'name' | 'allergyTerms'>,
  allergies: readonly string[],
): string[] {
  const terms = [drug.name, ...drug.allergyTerms].map(normalizeWords).filter(term => term.trim());
  return allergies.filter(allergy => terms.some(term => normalizeWords(allergy).includes(term)));
}
