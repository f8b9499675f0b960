import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';

async function givePropofol(app: AppDriver, amount: string): Promise<void> {
  await app.pressButtons('Drug', 'Propofol');
  await app.selectOption(amount);
  await app.pressButtons(`Give ${amount} mg`);
}

test('a case charted offline survives a restart and reaches the server exactly once', async ({
  app,
  practice,
}) => {
  const appointment = await practice.createAppointment();
  await app.signIn(practice.members.provider.user.email);
  await app.getText('Maya Torres').waitFor();
  await app.page.waitForFunction(() =>
    Object.keys(localStorage).some(key => key.includes('drugs')),
  );
  await app.setOffline(true);

  await app.openChart('Maya Torres');
  await app.getField('Notes').fill('Charted with no network');
  await app.pressButtons(
    'Start anesthesia',
    /^Set \d/,
    /^HR at/,
    '9',
    '6',
    'Save',
    'Event',
    'Time-out',
  );
  await givePropofol(app, '30');
  await app.pressButtons('End time', /^Set \d/);
  await expect(app.getText('7 changes waiting')).toBeVisible();

  await app.restartApp();
  await app.openChart('Maya Torres');
  await app.openTab('Intra-op');
  await expect(app.getButton(/^Propofol at .*: 30$/)).toBeVisible();
  await app.setOffline(false);
  await expect(app.getText('Saved')).toBeVisible();

  expect(await practice.getChart(appointment.id)).toMatchObject({
    notes: 'Charted with no network',
    anesStart: expect.any(String),
    anesEnd: expect.any(String),
    vitalReadings: [{ kind: 'hr', value: 96 }],
    events: [{ kind: 'timeOut' }],
    drugEntries: [{ drug: 'Propofol', amount: 30 }],
  });
});

test("two devices see each other's edits, and the second is asked before doubling a dose", async ({
  app,
  secondApp,
  practice,
}) => {
  const appointment = await practice.createAppointment();
  await practice.startChart(appointment);
  await app.signIn(practice.members.provider.user.email);
  await secondApp.signIn(practice.members.anesAssistant.user.email);
  await app.openChart('Maya Torres');
  await secondApp.openChart('Maya Torres');

  await givePropofol(app, '20');
  await expect(secondApp.getButton(/^Propofol at .*: 20$/)).toBeVisible();
  await givePropofol(secondApp, '20');
  await expect(secondApp.getText('Already charted?')).toBeVisible();
  await secondApp.pressButtons("Don't chart it");
  await secondApp.closeSheet();
  await secondApp.pressButtons('Event', 'Throat pack in');

  await expect(app.getButton(/^Events at .*: 1$/)).toBeVisible();
  expect((await practice.getChart(appointment.id)).drugEntries).toHaveLength(1);
});
