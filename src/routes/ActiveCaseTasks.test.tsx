import { act, screen, waitFor } from '@testing-library/react-native';

import { buildCase, buildChart, buildTime } from '../../test/fixtures';
import { MockSocket } from '../../test/MockSocket';
import { createPracticeApi, pressButton, renderSignedInApp } from '../../test/renderApp';
import { MINUTE_MS } from '../domain/time';

let platform;

const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));
const getCard = () => platform.notifier.cardStates.at(-1);

function serveChart(chart) {
  const cases = [buildCase({ status: 'inProgress', chart })];
  createPracticeApi({ cases }).setResponse('GET /charts/case-1', chart);
}

async function lockInBackground() {
  act(() => platform.setInBackground(true));
  jest.setSystemTime(Date.now() + 5 * MINUTE_MS);
  await advanceTime(5000);
  await screen.findByText('Tidemark is locked');
}

beforeEach(async () => {
  serveChart(buildChart());
  platform = await renderSignedInApp();
  await waitFor(() => expect(getCard()).toMatchObject({ chartId: 'case-1' }));
});

test('an active case keeps an untouched app unlocked', async () => {
  jest.setSystemTime(Date.now() + 20 * MINUTE_MS);
  await advanceTime(5000);

  expect(screen.queryByText('Tidemark is locked')).toBeNull();
});

test('the card refreshes every 10 seconds while the app is locked in the background', async () => {
  await lockInBackground();
  platform.notifier.cardStates = [];

  await advanceTime(30_000);

  expect(platform.notifier.cardStates).toHaveLength(3);
});

test('the card goes when another device ends the case', async () => {
  await lockInBackground();
  const chart = buildChart({ version: 2, anesEnd: buildTime('10:35') });
  serveChart(chart);

  act(() =>
    MockSocket.pushMessage('/charts/case-1/stream', {
      type: 'version',
      version: 2,
      monitorRevision: 1,
    }),
  );

  await waitFor(() => expect(getCard()).toBeNull());
});

test('pressing the card opens the chart after unlock', async () => {
  await lockInBackground();

  act(() => platform.notifier.emitMessage({ type: 'caseCardPressed', chartId: 'case-1' }));
  await pressButton('Unlock');

  expect(await screen.findByRole('tab', { name: 'General' })).toBeVisible();
});
