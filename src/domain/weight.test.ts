import { convertWeightText, isWeightPlausible, parseWeight } from './weight';

test.each([
  ['21.5', 21.5],
  ['21,5', 21.5],
  [' 21.5 KG', 21.5],
  ['46 lb', null],
  ['0', null],
  ['501', null],
])('"%s" in the kilogram field is %s', (text, expectedWeight) => {
  expect(parseWeight(text, 'kg')).toBe(expectedWeight);
});

test('pounds fill in kilograms', () => {
  expect(convertWeightText('46', 'lb')).toEqual({ kg: '20.87', lb: '46' });
});

test.each([
  [21, true],
  [46, false],
  [9.5, false],
])('%s kg at six years is plausible: %s', (weightKg, expectedResult) => {
  expect(isWeightPlausible(weightKg, '2020-06-02', '2027-01-12')).toBe(expectedResult);
});
