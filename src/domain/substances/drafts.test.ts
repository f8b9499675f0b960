import { buildRevision, buildSubstanceLine } from '../../../test/fixtures/substances';

import { computeRemainder } from './balance';
import { createDraft, findConflict, findDraftError } from './drafts';

const draft = createDraft('case-1', buildSubstanceLine());
const given = { amount: 20, tolerance: 0 };

test('the remainder excludes the given and returned amounts', () => {
  expect(computeRemainder(buildRevision({ wasted: 5, returned: 50 }), given)).toBe(30);
});

test('there is no remainder when more was given than drawn', () => {
  expect(computeRemainder(buildRevision({ drawn: 10 }), given)).toBeNull();
});

test('the drawn amount is required', () => {
  expect(findDraftError({ ...draft, drawn: '' })).toBe('drawnRequired');
});

test('an amount above 100,000 is refused', () => {
  expect(findDraftError({ ...draft, wasted: '100001' })).toBe('amountTooLarge');
});

test('a newer entry with other values is a conflict', () => {
  const line = buildSubstanceLine({ revisions: [buildRevision({ version: 2, wasted: 70 })] });

  expect(findConflict(draft, line)?.wasted).toBe(70);
});

test('a newer entry with the same values is not a conflict', () => {
  const line = buildSubstanceLine({ revisions: [buildRevision({ version: 2 })] });

  expect(findConflict(draft, line)).toBeUndefined();
});
