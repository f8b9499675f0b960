import { randomUUID } from 'node:crypto';

import { VIEWPORTS } from '../support/environment';
import { buildDoseEdit, createFinishedCase } from '../support/finishedCases';
import { expect, test } from '../support/fixtures';
import { LONG_NAME } from '../support/names';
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

test.describe('on a small phone', () => {
  test.use({ viewport: VIEWPORTS.smallPhone });

  test('the tallest sheet leaves a long name and its allergies in view', async ({
    app,
    practice,
  }) => {
    const patient = await practice.createPatient({
      name: LONG_NAME,
      allergies: ['penicillin', 'latex'],
    });
    await practice.startChart(await practice.createAppointment({ patientId: patient.id }));
    await app.signIn(practice.members.provider.user.email);
    await app.openChart(LONG_NAME);

    await app.pressButtons('Drug');
    await app.getButton('Propofol').click({ trial: true });

    const allergyBox = await app.getText('Allergies: penicillin, latex').boundingBox();
    const sheetBox = await app.page.getByRole('dialog').boundingBox();
    expect(sheetBox?.y).toBeGreaterThan((allergyBox?.y ?? NaN) + (allergyBox?.height ?? NaN));
  });

  test("an infusion's end is set without scrolling", async ({ app, practice }) => {
    await practice.startChart(await practice.createAppointment());
    await app.signIn(practice.members.provider.user.email);
    await app.openChart('Maya Torres');
    await app.pressButtons('Drug', 'Propofol');
    await app.selectOption('Infusion');

    await app.selectOption('Ends at');

    await expect(app.page.getByRole('slider', { name: 'Minute' })).toBeInViewport({ ratio: 0.99 });
  });
});

test('an infusion gets an end after anesthesia has ended', async ({ app, practice }) => {
  const { id } = await createFinishedCase(practice);
  await practice.editChart(
    id,
    buildDoseEdit({
      drug: 'Propofol',
      type: 'infusion',
      amount: 150,
      unit: 'mcg/kg/min',
      endMode: 'untilEnded',
    }),
  );
  await app.signIn(practice.members.provider.user.email);
  await app.openChart('Maya Torres');
  await app.openTab('Intra-op');
  await app.pressButtons(/^Propofol \d/, /Until ended$/);

  await app.selectOption('Ends at');
  await app.pressButtons('Save 150 mcg/kg/min');

  await expect
    .poll(async () => (await practice.getChart(id)).drugEntries)
    .toMatchObject([{ endMode: 'endsAt', end: expect.any(String) }]);
});
