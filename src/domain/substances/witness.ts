import { normalizeText } from '../text';

const TITLES = ['dr', 'md', 'dds', 'dmd', 'crna', 'rn'];

function normalizeName(name: string): string {
  const words = normalizeText(name)
    .replace(/\./g, '')
    .split(/[\s,-]+/);
  return words
    .filter(word => word !== '' && !TITLES.includes(word))
    .sort()
    .join(' ');
}

/** Ignores letter case, accents, punctuation, titles and word order, as the server does. */
export function isSameName(firstName: string, secondName: string): boolean {
  return normalizeName(firstName) === normalizeName(secondName);
}
