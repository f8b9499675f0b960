import { randomUUID } from 'node:crypto';

import type { AppDriver } from '../support/AppDriver';
import {
  buildDoseEdit,
  createCaseWithLateReadings,
  createFinishedCase,
  createSentCase,
} from '../support/finishedCases';
import { expect, test } from '../support/fixtures';
import type { Practice } from '../support/Practice';

async function openChartMenu(app: AppDriver, practice: Practice): Promise<void> {
  await app.signIn(practice.members.provider.user.email);
  await app.openChart('Maya Torres');
  await app.pressButtons('Chart actions');
}

test('only confirmed template doses are signed', async ({ app, practice }) => {
  const { id } = await createFinishedCase(practice);
  await practice.editChart(
    id,
    buildDoseEdit({ drug: 'Dexamethasone', amountPerKg: 0.2, offsetMin: 5, isConfirmed: false }),
    buildDoseEdit({ drug: 'Ondansetron', offsetMin: 45, isConfirmed: false }),
  );
  await openChartMenu(app, practice);
  await app.pressButtons('Review and send');

  await expect(app.getButton('Confirm 2 doses given')).toBeDisabled();
  await app.selectOption('Not given', 'Ondansetron 2 mg');
  await app.pressButtons('Confirm 1 dose given', 'Send chart');

  await expect(app.getText('Chart sent')).toBeVisible();
  expect((await practice.getChart(id)).drugEntries).toMatchObject([
    { drug: 'Dexamethasone', amount: 4.2, isConfirmed: true },
  ]);
});

test("another device's edit must be seen before signing", async ({ app, practice }) => {
  const { id } = await createFinishedCase(practice);
  await openChartMenu(app, practice);
  await app.pressButtons('Review and send');
  await expect(app.getButton('Send chart')).toBeEnabled();

  await practice.editChart(id, { type: 'updateFields', fields: { asaClass: 3 } });
  await app.pressButtons('See what changed');
  await expect(app.getText('ASA class: III')).toBeVisible();
  await app.pressButtons('Back', 'Send chart');

  await expect(app.getText('Chart sent')).toBeVisible();
});

test('a dose that arrives after sending is signed as an addendum', async ({ app, practice }) => {
  const { id } = await createSentCase(practice);
  await practice.editChart(id, buildDoseEdit());
  await app.signIn(practice.members.provider.user.email);

  await app.openTab('Charts');
  await app.pressButtons('1 sent chart has late entries', /Maya Torres.*Maple/, 'Add addendum');
  await app.getField('Note').fill('Charted on the tablet while offline.');
  await app.pressButtons('Sign addendum');

  await expect(app.getText('Addendum 1')).toBeVisible();
  expect(await practice.callApi('GET', `/charts/${id}/addenda`)).toMatchObject({
    addenda: [{ lateEdits: [{ description: expect.stringMatching(/^Ondansetron 2 mg · IV/) }] }],
    lateEntries: { edits: [] },
  });
});

test('a sent chart counts its addenda', async ({ app, practice }) => {
  const { id } = await createSentCase(practice);
  await practice.callApi('POST', `/charts/${id}/addenda`, {
    id: randomUUID(),
    text: 'Called home.',
  });
  await app.signIn(practice.members.provider.user.email);
  await app.openChart('Maya Torres');

  await app.pressButtons(/^Signed and locked .* 1 addendum$/);

  await expect(app.getText('Called home.')).toBeVisible();
});

test('an assistant can review a chart but not send it', async ({ app, practice }) => {
  await createFinishedCase(practice);
  await app.signIn(practice.members.anesAssistant.user.email);
  await app.openChart('Maya Torres');

  await app.pressButtons('Review and send');

  await expect(app.getText('Nothing is missing from this chart.')).toBeVisible();
  await expect(app.getButton('Send chart')).toBeDisabled();
});

test('an addendum omits the late readings that are unchecked', async ({ app, practice }) => {
  const { id } = await createCaseWithLateReadings(practice);
  await openChartMenu(app, practice);
  await app.pressButtons(/^Addenda/, 'Add addendum');
  await app.getField('Note').fill('The kit was offline.');

  await app.page
    .getByRole('checkbox', { name: /^Monitor readings at/ })
    .last()
    .click();
  await app.pressButtons('Sign addendum');

  await expect(app.getText('Addendum 1')).toBeVisible();
  expect(await practice.callApi('GET', `/charts/${id}/addenda`)).toMatchObject({
    addenda: [{ lateReadings: [{ monitor: { value: 81 } }] }],
  });
});
