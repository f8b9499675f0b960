import { randomUUID } from 'node:crypto';

import { expect, test } from '../support/fixtures';
import { createTemplate } from '../support/templates';
import { getColumnLabel, getTimeFromNow } from '../support/times';

const HOUR_MS = 3_600_000;

test('a template dose waits for the start, then appears at its offset', async ({
  app,
  practice,
}) => {
  const appointment = await practice.createAppointment();
  await createTemplate(practice);
  await app.signIn(practice.members.provider.user.email);
  await app.openChart('Maya Torres');
  await app.pressButtons(/^Template/);
  await app.selectOption(/^Pediatric/);
  await app.openTab('Intra-op');
  await expect(app.getButton('Ondansetron Pending')).toBeVisible();

  await app.pressButtons('Start', /^Set \d/);

  await expect.poll(async () => (await practice.getChart(appointment.id)).anesStart).not.toBeNull();
  const { anesStart, drugEntries } = await practice.getChart(appointment.id);
  const doseTime = drugEntries[0]?.start ?? '';
  expect(Date.parse(doseTime) - Date.parse(anesStart ?? '')).toBe(5 * 60_000);
  await expect(app.getButton(`Ondansetron at ${getColumnLabel(doseTime)}: 2`)).toBeVisible();
});

test('accepting a 12-hour change of the start moves the doses', async ({ app, practice }) => {
  const appointment = await practice.createAppointment();
  const wrongStart = getTimeFromNow(12 * 60 - 20);
  await practice.startChart(appointment, { anesStart: wrongStart });
  await practice.editChart(appointment.id, {
    type: 'upsertDrugEntry',
    entry: {
      id: randomUUID(),
      drug: 'Propofol',
      type: 'bolus',
      amount: 30,
      unit: 'mg',
      start: wrongStart,
    },
  });
  await app.signIn(practice.members.provider.user.email);
  await app.openChart('Maya Torres');
  await app.openTab('General');

  await app.pressButtons(/^Anesthesia start/);
  await app.page.getByRole('slider', { name: 'AM or PM' }).getByText('AM').click();
  await app.pressButtons(/^Set \d.*AM$/, 'Move everything');

  await expect
    .poll(async () =>
      Date.parse((await practice.getChart(appointment.id)).drugEntries[0]?.start ?? ''),
    )
    .toBe(Date.parse(wrongStart) - 12 * HOUR_MS);
});

test('a swipe changes the stage', async ({ app, practice }) => {
  await practice.createAppointment();
  await app.signIn(practice.members.provider.user.email);
  await app.openChart('Maya Torres');

  await app.getText('Maple Pediatric Dental').dragTo(app.getText('Office'), { steps: 10 });

  await expect(app.page.getByRole('tab', { name: 'Pre-op', selected: true })).toBeVisible();
});
