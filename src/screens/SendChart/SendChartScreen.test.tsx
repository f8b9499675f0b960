import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildCase, buildChart, buildDrugEntry, buildTime } from '../../../test/fixtures';
import {
  createPracticeApi,
  pressButton,
  renderApp,
  renderSignedInApp,
} from '../../../test/renderApp';

const CHART_ROUTE = 'GET /charts/case-1';
const SEND_ROUTE = 'POST /charts/case-1/send';
const DRAFT = buildChart({ anesEnd: buildTime('10:20') });
const SENT_CHART = { ...DRAFT, state: 'sent', version: 2, sentById: 'user-1' };

function createApi(chart = DRAFT) {
  return createPracticeApi({ cases: [buildCase({ chart })] })
    .setResponse(CHART_ROUTE, chart)
    .setResponse('GET /charts/case-1/review', { version: 1, blockers: [], warnings: [] })
    .dropRequests(SEND_ROUTE);
}

async function openReview() {
  fireEvent.press(await screen.findByRole('tab', { name: 'Charts' }));
  await pressButton(/Maya Torres/);
  await pressButton('Chart actions');
  await pressButton('Review and send');
  await screen.findByText('Nothing is missing from this chart.');
}

async function sendWithUnknownOutcome() {
  const platform = await renderSignedInApp();
  await openReview();
  await pressButton('Send chart');
  await screen.findByText("Couldn't confirm");
  return platform;
}

async function advanceSeconds(secondCount) {
  await act(() => jest.advanceTimersByTimeAsync(secondCount * 1000));
}

test('an unknown outcome offers no retry', async () => {
  const api = createApi();
  await sendWithUnknownOutcome();

  await advanceSeconds(20);

  expect(screen.queryByText('Send chart')).toBeNull();
  expect(api.listBodies(SEND_ROUTE)).toEqual([{ version: 1, acknowledgeWarnings: false }]);
});

test('a response lost after the commit resolves to sent', async () => {
  const api = createApi();
  await sendWithUnknownOutcome();

  api.setResponse(CHART_ROUTE, SENT_CHART);
  await advanceSeconds(4);

  expect(await screen.findByText('Chart sent')).toBeVisible();
});

test('a lost request can be sent again after its deadline', async () => {
  createApi();
  await sendWithUnknownOutcome();

  await advanceSeconds(35);

  expect(await screen.findByText("The chart wasn't sent")).toBeVisible();
  expect(screen.getByRole('button', { name: 'Send chart' })).toBeEnabled();
});

test('an unknown outcome survives a restart while the chart is unreachable', async () => {
  const api = createApi();
  const platform = await sendWithUnknownOutcome();
  await advanceSeconds(1);
  screen.unmount();
  api.dropRequests(CHART_ROUTE);
  await advanceSeconds(60);

  renderApp(platform);
  await openReview();
  await advanceSeconds(10);

  expect(screen.getByText("Couldn't confirm")).toBeVisible();
});

test('exporting a draft with an unsynced edit asks first', async () => {
  createApi({ ...DRAFT, drugEntries: [buildDrugEntry({ isConfirmed: false })] }).dropRequests(
    'POST /charts/case-1/operations',
  );
  await renderSignedInApp();
  await openReview();
  await pressButton('Confirm 1 dose given');
  await pressButton('Back');

  await pressButton('Chart actions');
  await pressButton(/Export this chart/);

  expect(await screen.findByText('1 change would be left out')).toBeOnTheScreen();
});
