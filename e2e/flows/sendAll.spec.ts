import type { AppDriver } from '../support/AppDriver';
import { createFinishedCase, scheduleCase } from '../support/finishedCases';
import { expect, test } from '../support/fixtures';
import type { Practice } from '../support/Practice';

async function openSendAll(app: AppDriver, practice: Practice): Promise<void> {
  await app.signIn(practice.members.provider.user.email);
  await app.openTab('Charts');
  await app.pressButtons('Send All Charts');
}

test('Undo restores a cancelled patient, and no reason is sent', async ({ app, practice }) => {
  const { id } = await createFinishedCase(practice);
  await openSendAll(app, practice);

  await app.pressButtons('Mark Maya Torres cancelled');
  await app.selectOption('Did not fast');
  await expect(app.getText('Cancelled · Did not fast')).toBeVisible();
  await app.pressButtons('Undo cancelling Maya Torres', 'Send 1 chart');

  await expect(app.getText('All done. Nothing is left to send.')).toBeVisible();
  expect(await practice.callApi('GET', `/appointments/${id}`)).toMatchObject({
    status: 'completed',
    cancelReason: null,
  });
});

test('each case gets its own result, and the day ends with its ZIP', async ({ app, practice }) => {
  const changedCase = await createFinishedCase(practice, 'Maya Torres');
  await createFinishedCase(practice, 'Noah Bennett');
  const cancelledCase = await scheduleCase(practice, 'Grace Okafor');
  await openSendAll(app, practice);
  await app.pressButtons('Mark Grace Okafor cancelled');
  await app.selectOption('Did not fast');
  await practice.editChart(changedCase.id, { type: 'updateFields', fields: { notes: 'Calm' } });

  await app.pressButtons('Send 2 charts');
  await expect(app.getText('1 patient still has no sent chart.')).toBeVisible();
  const zip = await app.receiveSharedFile('Export day ZIP');

  await expect(app.page.getByRole('group', { name: 'Noah Bennett' })).toContainText('Sent');
  await expect(app.page.getByRole('group', { name: 'Maya Torres' })).toContainText(
    'Someone else changed this.',
  );
  expect(await practice.callApi('GET', `/appointments/${cancelledCase.id}`)).toMatchObject({
    status: 'cancelled',
    cancelReason: 'Did not fast',
  });
  expect(zip.name).toMatch(/^Charts [\d-]+\.zip$/);
  expect(zip.content.includes('Noah Bennett.pdf')).toBe(true);
});

test("the Charts tab opens the running case, and Back shows the day's list", async ({
  app,
  practice,
}) => {
  await practice.startChart(await practice.createAppointment());
  await app.signIn(practice.members.provider.user.email);
  await expect(app.getButton('Return to the chart of Maya Torres')).toBeVisible();

  await app.openTab('Charts');
  await expect(app.page.getByRole('tab', { name: 'Intra-op' })).toBeVisible();
  await app.pressButtons('Back');

  await expect(app.getButton('Send All Charts')).toBeVisible();
});
