import { buildCase, buildChart, buildTime } from '../../test/fixtures';

import { buildCaseCard } from './caseCard';
import { toIsoString, toMilliseconds } from './time';

const buildSummary = (value, clockTime) => ({ value, measuredAt: buildTime(clockTime) });

function buildCard(latest, clockOffsetMs = 0) {
  const now = toMilliseconds(buildTime('10:32:05'));
  return buildCaseCard(buildCase({ chart: buildChart() }), latest, now, clockOffsetMs);
}

test('the card shows the latest vitals and when they were measured', () => {
  const card = buildCard({
    hr: buildSummary(96, '10:32'),
    sbp: buildSummary(98, '10:29'),
    dbp: buildSummary(54, '10:29'),
  });

  expect(card).toMatchObject({
    vitals: [
      { label: 'HR', value: '96' },
      { label: 'BP', value: '98/54' },
    ],
    caption: 'Measured 10:32 AM · BP at 10:29 AM',
  });
});

test('the card has no patient name', () => {
  expect(JSON.stringify(buildCard({ hr: buildSummary(96, '10:32') }))).not.toMatch(/Maya|Torres/);
});

test('a value that stopped arriving is left out', () => {
  const card = buildCard({ hr: buildSummary(96, '10:32'), spo2: buildSummary(99, '10:30') });

  expect(card.vitals).toEqual([{ row: 'hr', label: 'HR', value: '96' }]);
});

test('the card says when the monitor stopped', () => {
  expect(buildCard({ hr: buildSummary(96, '10:21') }).caption).toBe('No readings since 10:21 AM');
});

test('the card says when there are no readings', () => {
  expect(buildCard({})).toMatchObject({ vitals: [], caption: 'No monitor readings yet' });
});

test("the timer's start and the stale date follow the device's clock", () => {
  const { startedAt, staleAt } = buildCard({ hr: buildSummary(96, '10:32') }, 120_000);

  expect([startedAt, staleAt].map(toIsoString)).toEqual([
    '2027-01-12T09:56:00.000Z',
    '2027-01-12T10:31:00.000Z',
  ]);
});
