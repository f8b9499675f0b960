import { act, screen } from '@testing-library/react-native';

import { buildCase, buildTime, buildUser } from '../../../test/fixtures';
import { buildBilling, buildPayment } from '../../../test/fixtures/billing';
import { createPracticeApi, pressButton, renderSignedInApp } from '../../../test/renderApp';

const BILLING_ROUTE = 'GET /appointments/case-1/billing';
const CHARGE_ROUTE = 'POST /appointments/case-1/overage-payments';
const DAY_ROUTE = 'GET /billing/day';
const UNCONFIRMED_TEXT = "Couldn't confirm — check payment history";

async function chargeUntilTimeout() {
  const api = createPracticeApi({ cases: [buildCase()] })
    .setResponse(BILLING_ROUTE, buildBilling())
    .stallRequests(CHARGE_ROUTE);
  await renderSignedInApp();
  for (const name of [/Maya Torres/, 'Open billing', 'Charge saved card', 'Charge $187.50']) {
    await pressButton(name);
  }
  await act(() => jest.advanceTimersByTimeAsync(16_000));
  await screen.findByText(UNCONFIRMED_TEXT);
  return api;
}

async function pollBilling(api, fields) {
  api.setResponse(BILLING_ROUTE, buildBilling(fields));
  await act(() => jest.advanceTimersByTimeAsync(4000));
}

test('a charge that timed out is neither repeated nor offered again', async () => {
  const api = await chargeUntilTimeout();

  await pollBilling(api, {});

  expect(screen.queryByText('Charge saved card')).toBeNull();
  expect(api.listBodies(CHARGE_ROUTE)).toMatchObject([{ amountCents: 18_750 }]);
});

test('a charge whose response was lost is settled by reading it back', async () => {
  const api = await chargeUntilTimeout();
  const [{ idempotencyKey }] = api.listBodies(CHARGE_ROUTE);

  await pollBilling(api, { balanceCents: 0, payments: [buildPayment({ id: idempotencyKey })] });

  expect(screen.queryByText(UNCONFIRMED_TEXT)).toBeNull();
});

test('a charge that never arrived is offered again after its expiry', async () => {
  const api = await chargeUntilTimeout();

  await pollBilling(api, { readAt: buildTime('23:00') });

  expect(screen.getByText("That didn't go through")).toBeVisible();
  expect(screen.getByText('Charge saved card')).toBeVisible();
});

test('the cards of a day share one billing request', async () => {
  const cases = ['case-1', 'case-2'].map(id => buildCase({ id, depositCoversMin: 60 }));
  const api = createPracticeApi({ cases });
  api.setResponse(DAY_ROUTE, { 'case-1': buildBilling(), 'case-2': buildBilling() });

  await renderSignedInApp();

  expect(await screen.findAllByText('15 min over')).toHaveLength(2);
  expect(api.listRequests(DAY_ROUTE)).toHaveLength(1);
});

test('the card of a case with no deposit shows the amount due, not minutes over', async () => {
  const api = createPracticeApi({ cases: [buildCase({ depositCoversMin: 0 })] });
  api.setResponse(DAY_ROUTE, { 'case-1': buildBilling({ depositPaidCents: 0 }) });

  await renderSignedInApp();

  expect(await screen.findByText('$187.50 due')).toBeVisible();
});

test("an assistant's calendar and drawer request no billing", async () => {
  const api = createPracticeApi({
    user: buildUser({ role: 'anesAssistant' }),
    cases: [buildCase()],
  });
  await renderSignedInApp();

  await pressButton(/Maya Torres/);
  await screen.findByText('Start chart');

  expect([...api.listRequests(DAY_ROUTE), ...api.listRequests(BILLING_ROUTE)]).toEqual([]);
});
