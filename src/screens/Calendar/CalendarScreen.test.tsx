import { act, fireEvent, screen } from '@testing-library/react-native';
import moment from 'moment-timezone';

import { buildCase, buildOffice, buildSchedule, buildUser } from '../../../test/fixtures';
import { createPracticeApi, pressButton, renderSignedInApp } from '../../../test/renderApp';

afterEach(() => {
  moment.tz.setDefault();
  jest.restoreAllMocks();
});

test('a phone in Tokyo shows a 23:30 case on its office day when daylight saving starts', async () => {
  moment.tz.setDefault('Asia/Tokyo');
  jest.spyOn(moment.tz, 'guess').mockReturnValue('Asia/Tokyo');
  const office = buildOffice({ timezone: 'America/Los_Angeles' });
  const lateCase = buildCase({ office, scheduledStart: '2027-03-15T06:30:00Z' });
  createPracticeApi()
    .setResponse('GET /offices', [office])
    .setResponse('GET /schedule', ({ params }) =>
      params.date === '2027-03-14' ? buildSchedule(lateCase) : buildSchedule(),
    );
  await renderSignedInApp();

  for (const name of [
    /^Jump to Date/,
    'Next month',
    'Next month',
    'March 14, 2027',
    /Maya Torres/,
  ]) {
    await pressButton(name);
  }

  expect(await screen.findByText('Scheduled 11:30 PM')).toBeVisible();
  expect(screen.getByText('March 14, 2027')).toBeVisible();
});

test("office staff get the last visit's summary instead of its chart", async () => {
  const lastVisit = {
    appointmentId: 'case-0',
    scheduledStart: '2026-12-14T15:00:00Z',
    localDate: '2026-12-14',
    officeName: 'Maple Dental',
    procedure: 'Crowns',
    providerIds: [],
    hasChart: true,
    outcome: 'completed, PONV',
  };
  createPracticeApi({
    user: buildUser({ role: 'officeStaff' }),
    cases: [buildCase({ lastVisit })],
  });
  await renderSignedInApp();

  await pressButton(/Maya Torres/);
  await pressButton(/Dec 14, 2026/);

  expect(await screen.findByText('Crowns')).toBeVisible();
});

test('the drawer of a case that moved to another day stays closed on that day', async () => {
  const api = createPracticeApi({ cases: [buildCase()] });
  const platform = await renderSignedInApp();
  await pressButton(/Maya Torres/);
  api.setResponse('GET /schedule', ({ params }) =>
    params.date === '2027-01-13' ? buildSchedule(buildCase()) : buildSchedule(),
  );
  await act(async () => platform.setOnline(false));
  await act(async () => platform.setOnline(true));
  await screen.findByText('No appointments — add one.');

  fireEvent.press(await screen.findByRole('radio', { name: 'Wednesday, January 13' }));

  await screen.findAllByText('Maya Torres');
  expect(screen.queryByText('Start chart')).toBeNull();
});

test.each([
  ['officeStaff', true],
  ['anesAssistant', false],
] as const)('for role=%s, the drawer shows the deposit: %s', async (role, expected) => {
  createPracticeApi({ user: buildUser({ role }), cases: [buildCase({ depositCents: 75_000 })] });
  await renderSignedInApp();

  await pressButton(/Maya Torres/);
  await screen.findByText('Procedure');

  expect(screen.queryByText(/\$750/) !== null).toBe(expected);
});

test('an empty day does not ask an assistant to add an appointment', async () => {
  createPracticeApi({ user: buildUser({ role: 'anesAssistant' }), cases: [] });

  await renderSignedInApp();

  expect(await screen.findByText('No appointments')).toBeVisible();
});
