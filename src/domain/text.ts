/** Joins the parts that have text with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Lowercases, removes accents and collapses spaces, for comparing what people type. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

export function getInitials(name: string): string {
  const words = name.replace(/^Dr\.? /, '').split(' ');
  const outerWords = words.filter((_, index) => index === 0 || index === words.length - 1);
  return outerWords
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
