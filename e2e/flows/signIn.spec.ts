import { expect, test } from '../support/fixtures';

test('an email with no account is told so', async ({ app }) => {
  await app.requestCode('nobody@example.com');

  await expect(app.getText('No account for this email.')).toBeVisible();
});

test('signing out empties the cache', async ({ app, practice }) => {
  await app.signIn(practice.members.provider.user.email);

  await app.openTab('Settings');
  await app.pressButtons('Sign out', 'Sign out');

  await expect(app.getField('Work email')).toBeVisible();
  const storedKeys = await app.page.evaluate(() => Object.keys(localStorage));
  expect(storedKeys.filter(key => key.includes('/cache/'))).toEqual([]);
});
