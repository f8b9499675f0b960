import { runOnDevice, waitForIdleLock } from '../support/fakeDevice';
import { test } from '../support/fixtures';

test('sign-in', async ({ app, practice }) => {
  await app.page.goto('/');
  await app.saveScreenshot('sign-in');
  await app.requestCode('sam@example.org');
  await app.getText('No account for this email.').waitFor();
  await app.saveScreenshot('sign-in-unknown-email');
  await app.requestCode(practice.members.provider.user.email);
  await app.getField('Sign-in code').fill('481');
  await app.saveScreenshot('sign-in-code');
  await app.getField('Sign-in code').fill('481000');
  await app.getText(/^That code isn't right/).waitFor();
  await app.saveScreenshot('sign-in-incorrect-code');
});

test('sign-in without a network', async ({ app }) => {
  await app.page.route('**/auth/apple', route => route.abort());
  await app.page.goto('/');
  await app.pressButtons('Sign in with Apple');
  await app.getButton('Retry').waitFor();
  await app.saveScreenshot('sign-in-retry');
});

test('lock', async ({ app, practice }) => {
  await practice.createAppointment();
  await app.page.clock.install();
  await app.page.goto('/');
  await runOnDevice(
    app,
    `identityProviders.google.email = '${practice.members.provider.user.email}'`,
  );
  await runOnDevice(app, 'biometrics.unlockMethod = null');
  await app.pressButtons('Sign in with Google');
  await app.getText('This device needs a passcode').waitFor();
  await app.saveScreenshot('lock-no-passcode');
  await runOnDevice(app, "biometrics.unlockMethod = 'faceId'");
  await app.pressButtons("I've set a passcode");
  await app.saveScreenshot('lock-setup');
  await app.pressButtons('Use Face ID');
  await app.openDrawer('Maya Torres');
  await waitForIdleLock(app);
  await app.saveScreenshot('lock');
  await runOnDevice(app, 'biometrics.removeSecret()');
  await app.pressButtons('Unlock');
  await app.saveScreenshot('lock-changed');
});

test('account', async ({ app }) => {
  await app.page.goto('/');
  await app.pressButtons(/· Admin$/);
  await app.openTab('Settings');
  await app.saveScreenshot('settings');
  await app.pressButtons('Sign out');
  await app.saveScreenshot('settings-sign-out');
});
