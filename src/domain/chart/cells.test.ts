import { buildTime } from '../../../test/fixtures';

import { describeRowCell } from './cellAppearance';
import { parseCellInput, parseRowInput } from './cellInput';
import { createMonitorReading, enterCell, receiveCell } from './cells';

const column = buildTime('10:05');

function buildReading(value, measuredAt, lowest = value) {
  return createMonitorReading(column, 'spo2', {
    value,
    measuredAt: buildTime(measuredAt),
    lowest,
    highest: value,
  });
}

const buildEnteredCell = source =>
  enterCell(undefined, { column, kind: 'spo2', value: 97, source });

test('a streamed reading replaces a default', () => {
  expect(receiveCell(buildEnteredCell('default'), buildReading(99, '10:06')).value).toBe(99);
});

test('a streamed reading does not replace a manual value', () => {
  expect(receiveCell(buildEnteredCell('manual'), buildReading(99, '10:06')).value).toBe(97);
});

test('a streamed reading does not replace a newer reading', () => {
  expect(receiveCell(buildReading(98, '10:08'), buildReading(99, '10:06')).value).toBe(98);
});

test('a cell is marked low when only its lowest reading leaves the target', () => {
  const cells = { spo2: buildReading(99, '10:08', 84) };

  expect(describeRowCell('spo2', cells, { spo2: { low: 92, high: null } }).text).toBe('99↓');
});

test('a default is bracketed', () => {
  expect(describeRowCell('spo2', { spo2: buildEnteredCell('default') }, undefined).text).toBe(
    '[97]',
  );
});

test.each([
  [' sv ', { flag: 'sv' }],
  ['+', { flag: 'plus' }],
  ['38,5', { value: 38.5 }],
])('an EtCO2 cell accepts %p', (text, expected) => {
  expect(parseCellInput('etco2', text).content).toEqual(expected);
});

test('an EtCO2 cell rejects letters with the reason', () => {
  expect(parseCellInput('etco2', 'abc').error).toBe('Enter a number, + or SV.');
});

test('a blood pressure needs both numbers', () => {
  expect(parseRowInput(['sbp', 'dbp'], { sbp: '90' }).error).toBe('Diastolic is missing.');
});

test('a diastolic pressure above the systolic is rejected', () => {
  expect(parseRowInput(['sbp', 'dbp'], { sbp: '50', dbp: '90' }).error).toBe(
    "Diastolic can't be higher than systolic.",
  );
});
