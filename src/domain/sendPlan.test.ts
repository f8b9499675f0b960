import { buildCase, buildChart } from '../../test/fixtures';

import { getAcknowledgmentKey, planCase } from './sendPlan';

const CLEAN_REVIEW = { version: 4, blockers: [], warnings: [] };
const WARNING = { code: 'noAsaClass', columns: [] };
const WARNED_REVIEW = { ...CLEAN_REVIEW, warnings: [WARNING] };
const ACKNOWLEDGMENT = { acknowledgmentKey: getAcknowledgmentKey(WARNED_REVIEW) };
const CANCELLATION = { cancelReason: 'Did not fast' };

function buildPlan(fields, choices = {}, hasUnsyncedEdits = false) {
  const caseReview = {
    scheduledCase: buildCase({ chart: buildChart() }),
    review: CLEAN_REVIEW,
    hasGivenDrug: false,
  };
  return planCase({ ...caseReview, ...fields }, choices, hasUnsyncedEdits);
}

test('acknowledged warnings make a chart ready', () => {
  expect(buildPlan({ review: WARNED_REVIEW }, ACKNOWLEDGMENT).readiness).toBe('ready');
});

test.each([
  ['version', { version: 5 }],
  ['warning', { warnings: [WARNING, { code: 'undeliveredReadings', columns: [] }] }],
])('an acknowledgment does not cover a new %s', (_name, changes) => {
  expect(buildPlan({ review: { ...WARNED_REVIEW, ...changes } }, ACKNOWLEDGMENT).readiness).toBe(
    'unacknowledged',
  );
});

test('a chart with unsynced edits is not ready', () => {
  expect(buildPlan({}, {}, true).readiness).toBe('unsynced');
});

test('a cancelled patient with no drug has no chart to send', () => {
  expect(buildPlan({}, CANCELLATION).readiness).toBe('cancelled');
});

test('a cancelled patient who was given a drug keeps the chart', () => {
  expect(buildPlan({ hasGivenDrug: true }, CANCELLATION)).toMatchObject({
    readiness: 'ready',
    unsavedCancelReason: 'Did not fast',
  });
});

test('a cancellation is dropped once another device has sent the chart', () => {
  const scheduledCase = buildCase({ chart: buildChart({ state: 'sent' }) });

  expect(buildPlan({ scheduledCase }, CANCELLATION).unsavedCancelReason).toBeUndefined();
});
