import { runOnDevice, waitForIdleLock } from '../support/fakeDevice';
import { expect, test } from '../support/fixtures';

test('an email with no account is told so', async ({ app }) => {
  await app.requestCode('nobody@example.com');

  await expect(app.getText('No account for this email.')).toBeVisible();
});

for (const provider of ['Apple', 'Google']) {
  test(`${provider} signs in by verified email`, async ({ app, practice }) => {
    const { email } = practice.members.provider.user;
    await app.page.goto('/');
    await runOnDevice(app, `identityProviders.${provider.toLowerCase()}.email = '${email}'`);

    await app.pressButtons(`Sign in with ${provider}`, 'Use Face ID');

    await expect(app.page.getByRole('tab', { name: 'Calendar' })).toBeVisible();
  });
}

test('the idle lock covers an open sheet, and unlocking returns to it', async ({
  app,
  practice,
}) => {
  await practice.createAppointment();
  await app.page.clock.install();
  await app.signIn(practice.members.provider.user.email);
  await app.openDrawer('Maya Torres');
  await app.getButton('Start chart').waitFor();

  await waitForIdleLock(app);
  await expect(app.getButton('Start chart')).toBeHidden();
  await app.pressButtons('Unlock');

  await expect(app.getButton('Start chart')).toBeVisible();
});

test('a touch restarts the idle timeout', async ({ app, practice }) => {
  await practice.createAppointment();
  await app.page.clock.install();
  await app.signIn(practice.members.provider.user.email);
  await app.getText('Maya Torres').waitFor();

  await app.page.clock.fastForward('10:00');
  await app.openDrawer('Maya Torres');
  await app.page.clock.fastForward('10:00');
  await app.pressButtons('Start chart');

  await expect(app.page.getByRole('tab', { name: 'General' })).toBeVisible();
});

test('signing out empties the cache', async ({ app, practice }) => {
  await app.signIn(practice.members.provider.user.email);

  await app.openTab('Settings');
  await app.pressButtons('Sign out', 'Sign out');

  await expect(app.getField('Work email')).toBeVisible();
  const storedKeys = await app.page.evaluate(() => Object.keys(localStorage));
  expect(storedKeys.filter(key => key.includes('/cache/'))).toEqual([]);
});
