import { getSeededEmail, test } from '../support/fixtures';

test('sign-in', async ({ app, practice }) => {
  await app.page.goto('/');
  await app.saveScreenshot('sign-in');
  await app.requestCode('sam@example.org');
  await app.getText('No account for this email.').waitFor();
  await app.saveScreenshot('sign-in-unknown-email');
  await app.requestCode(practice.members.provider.user.email);
  await app.getField('Sign-in code').fill('481');
  await app.saveScreenshot('sign-in-code');
});

test('account', async ({ app }) => {
  await app.signIn(getSeededEmail('admin'));
  await app.openTab('Settings');
  await app.saveScreenshot('settings');
  await app.pressButtons('Sign out');
  await app.saveScreenshot('settings-sign-out');
});
