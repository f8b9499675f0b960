import { buildTime } from '../../../test/fixtures';

import { assessFasting } from './fasting';

test('a fast one minute short of the guideline does not meet it', () => {
  expect(assessFasting(buildTime('04:01'), 'lightMeal', buildTime('10:00'))).toEqual({
    hours: 5.9,
    guidelineHours: 6,
    isMet: false,
  });
});
