import { preventBreaksInDetails } from './lineBreaks';

test('short details can wrap only after the middle dot', () => {
  expect(preventBreaksInDetails('Paid · 9:24 AM')).toBe('Paid\u00a0· 9:24\u00a0AM');
});

test('a long detail can wrap between its words', () => {
  expect(preventBreaksInDetails('Northern California Dental Benefit Trust')).toBe(
    'Northern California Dental Benefit Trust',
  );
});
