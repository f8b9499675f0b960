import { getSeededEmail, test } from '../support/fixtures';

test('calendar and drawer', async ({ app }) => {
  await app.signIn(getSeededEmail('provider'));
  await app.getText('Noah Bennett').waitFor();
  await app.saveScreenshot('calendar-day');
  await app.openDrawer('Grace Okafor');
  await app.saveScreenshot('drawer');
  await app.closeSheet();
  await app.pressButtons(/^Jump to Date/);
  await app.saveScreenshot('calendar-jump-to-date');
  await app.closeSheet();
  await app.setOffline(true);
  await app.saveScreenshot('calendar-offline');
});

test('calendar states', async ({ app, practice }) => {
  await app.page.route('**/schedule?*', () => {});
  await app.signIn(practice.members.provider.user.email);
  await app.saveScreenshot('calendar-loading');
  await app.page.route('**/schedule?*', route => route.abort());
  await app.restartApp();
  await app.getButton('Retry').waitFor();
  await app.saveScreenshot('calendar-error');
  await app.page.unrouteAll();
  await app.pressButtons('Retry');
  await app.saveScreenshot('calendar-empty');
});
