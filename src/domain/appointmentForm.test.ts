import { buildCase, buildOffice } from '../../test/fixtures';

import {
  buildAppointmentFields,
  buildAppointmentValues,
  createAppointmentSchema,
} from './appointmentForm';
import { findFormErrors } from './validation';

const office = buildOffice({ timezone: 'America/Los_Angeles' });
const LATE_STARTS = [
  ['2027-01-12', '2027-01-13T07:30:00.000Z'],
  ['2027-03-14', '2027-03-15T06:30:00.000Z'],
  ['2027-11-07', '2027-11-08T07:30:00.000Z'],
];

const buildValues = values => ({ ...buildAppointmentValues(buildCase({ office })), ...values });
const findErrors = values => findFormErrors(createAppointmentSchema(), buildValues(values));

test.each(LATE_STARTS)('23:30 at the office on %s is saved as %s', (date, expectedStart) => {
  const values = buildValues({ date, time: { hour: 23, minute: 30 } });

  expect(buildAppointmentFields(values).scheduledStart).toBe(expectedStart);
});

test.each(LATE_STARTS)('the editor shows 23:30 on %s for %s', (expectedDate, scheduledStart) => {
  expect(buildAppointmentValues(buildCase({ office, scheduledStart }))).toMatchObject({
    date: expectedDate,
    time: { hour: 23, minute: 30 },
  });
});

test('a time that daylight saving skips is refused', () => {
  expect(findErrors({ date: '2027-03-14', time: { hour: 2, minute: 30 } })).toEqual({
    time: 'Daylight saving skips this time. Choose another.',
  });
});

test('a deposit needs its covered minutes', () => {
  expect(findErrors({ deposit: '900' })).toEqual({
    depositCoversMin: 'Enter the minutes the deposit covers.',
  });
});
