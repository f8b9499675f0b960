import { parseDateOfBirth } from './dateOfBirth';

const TODAY = '2027-01-12';

test.each([
  '3/4/2019',
  '03-04-2019',
  '03042019',
  '2019-03-04',
  '20190304',
  ' 3.04.2019 ',
  'march 4th, 2019',
  '4 Mar 2019',
])('"%s" is March 4, 2019', text => {
  expect(parseDateOfBirth(text, TODAY)).toEqual({ date: '2019-03-04' });
});

test.each([
  ['1/13/2027', 'future'],
  ['2/29/2019', 'impossible'],
  ['13/4/2019', 'impossible'],
  ['02302019', 'impossible'],
  ['2019-02-30', 'impossible'],
  ['3/4/19', 'shortYear'],
  ['3/4/1019', 'tooEarly'],
  ['342019', 'unrecognized'],
  ['', 'unrecognized'],
])('"%s" is refused as %s', (text, expectedError) => {
  expect(parseDateOfBirth(text, TODAY)).toEqual({ error: expectedError });
});
