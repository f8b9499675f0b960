const NO_BREAK_SPACE = '\u00a0';
// A longer detail may not fit on one line, and would then break inside a word.
const MAX_UNBROKEN_LENGTH = 20;

/** Makes the result of `joinDetails` wrap after a middle dot, not inside a time or an amount. */
export function preventBreaksInDetails(text: string): string {
  return text
    .split(' · ')
    .map(detail =>
      detail.length <= MAX_UNBROKEN_LENGTH ? detail.replace(/ /g, NO_BREAK_SPACE) : detail,
    )
    .join(`${NO_BREAK_SPACE}· `);
}
