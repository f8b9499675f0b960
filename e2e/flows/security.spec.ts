import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';

/** Returns each stored key and value, also decoded, so that an encoding cannot pass as encryption. */
async function readDeviceStores(app: AppDriver): Promise<string> {
  const { origins } = await app.page.context().storageState();
  return origins
    .flatMap(origin => origin.localStorage)
    .flatMap(({ name, value }) => [
      name,
      value,
      Buffer.from(value, 'base64').toString(),
      Buffer.from(value, 'hex').toString(),
    ])
    .join('\n');
}

test('a charted case leaves no readable patient data in the device stores', async ({
  app,
  practice,
}) => {
  await practice.startChart(await practice.createAppointment());
  await app.signIn(practice.members.provider.user.email);
  await app.openChart('Maya Torres');
  await app.pressButtons('Drug', 'Propofol');
  await app.setOffline(true);
  await app.selectOption('30');
  await app.pressButtons('Give 30 mg');
  await app.getButton(/^Propofol at .*: 30$/).waitFor();

  await test.step('the stores hold the case, since it survives an offline restart', async () => {
    await app.restartApp();
    await app.openChart('Maya Torres');
    await expect(app.getButton(/^Propofol at .*: 30$/)).toBeVisible();
  });

  const storedText = await readDeviceStores(app);

  expect(storedText).toContain('tidemark/cache/');
  expect(storedText).not.toMatch(/Torres|Propofol|rehabilitation/i);
});

test('signing out another device returns it to sign-in and wipes its cache', async ({
  app,
  secondApp,
  practice,
}) => {
  const { email } = practice.members.provider.user;
  await practice.createAppointment();
  await secondApp.signIn(email);
  await secondApp.getText('Maya Torres').waitFor();
  await app.signIn(email);
  await app.openTab('Settings');

  await app.pressButtons(/^Your devices/, 'Sign out Preview device', 'Sign out device');
  await expect(app.getText('Device signed out')).toBeVisible();
  await secondApp.restartApp();

  await expect(app.getButton('Sign out Preview device')).toBeHidden();
  await expect(secondApp.getField('Work email')).toBeVisible();
  await expect.poll(() => readDeviceStores(secondApp)).not.toContain('tidemark/cache/');
});

test("an admin filters the audit log to one patient's events", async ({ app, practice }) => {
  await practice.startChart(await practice.createAppointment());
  await practice.createPatient({ name: 'Noah Bennett' });
  await app.signIn(practice.members.admin.user.email);
  await app.openTab('Settings');
  await app.pressButtons(/^Audit log/);
  await expect(app.getText('Signed in with email')).toBeVisible();

  await app.pressButtons(/^Filter by patient/);
  await app.selectOption(/^Maya Torres/);

  await expect(app.getText('Changed chart')).toBeVisible();
  await expect(app.getText('Noah Bennett')).toBeHidden();
});
