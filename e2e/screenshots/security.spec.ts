import { expect, test } from '../support/fixtures';
import { signInOtherDevice } from '../support/otherDevice';
import { requestJson } from '../support/Practice';

const LONG_NAME = 'Alexandria Montgomery-Featherstonehaughs';

test('devices', async ({ app, practice }) => {
  const { email } = practice.members.provider.user;
  await app.signIn(email);
  await app.openTab('Settings');
  await app.pressButtons(/^Your devices/);
  await app.pressButtons('Sign out Test phone', 'Sign out device');
  await app.getText("You aren't signed in anywhere else.").waitFor();
  await app.saveScreenshot('devices-empty');
  await signInOtherDevice(email, 'Operatory iPad');
  await signInOtherDevice(email, LONG_NAME);
  await app.pressButtons('Back', /^Your devices/);
  await app.getText('Operatory iPad').waitFor();
  await app.saveScreenshot('devices');
  await app.pressButtons('Sign out Operatory iPad');
  await app.saveScreenshot('devices-confirmation');
  await app.setOffline(true);
  await app.pressButtons('Sign out device');
  await app.getText(/^Can't reach Tidemark/).waitFor();
  await app.saveScreenshot('devices-offline');
});

test('audit log', async ({ app, practice }) => {
  await practice.startChart(await practice.createAppointment());
  await app.signIn(practice.members.admin.user.email);
  await practice.createPatient({ name: LONG_NAME });
  const { email } = practice.members.officeStaff.user;
  await expect(
    requestJson('POST', '/auth/email/verify', { email, code: '000000', deviceName: 'Test phone' }),
  ).rejects.toThrow('expiredCode');
  await app.openTab('Settings');
  await app.pressButtons(/^Audit log/);
  await app.getText('Failed to sign in with email').waitFor();
  await app.saveScreenshot('audit-log');
  await app.pressButtons(/^Filter by patient/);
  await app.getText(/^Born/).waitFor();
  await app.saveScreenshot('audit-log-patients');
  await app.selectOption(/^Alexandria/);
  await app.pressButtons(/^Filter by date/, 'Today');
  await app.getText('Added patient').waitFor();
  await app.saveScreenshot('audit-log-filtered');
  await app.pressButtons(/^Filter by user/);
  await app.saveScreenshot('audit-log-users');
  await app.selectOption(new RegExp(practice.members.officeStaff.user.displayName));
  await app.getText('No matching activity').waitFor();
  await app.saveScreenshot('audit-log-empty');
  await app.setOffline(true);
  await app.pressButtons('Clear filters');
  await app.saveScreenshot('audit-log-offline');
});

test('audit log error and devices loading', async ({ app, practice }) => {
  await app.page.route('**/audit-events*', route => route.abort());
  await app.page.route('**/devices', () => {});
  await app.signIn(practice.members.provider.user.email);
  await app.openTab('Settings');
  await app.pressButtons(/^Your devices/);
  await app.saveScreenshot('devices-loading');
  await app.pressButtons('Back', /^Audit log/);
  await app.getButton('Retry').waitFor();
  await app.saveScreenshot('audit-log-error');
});

test('audit log loading and devices error', async ({ app, practice }) => {
  await app.page.route('**/audit-events*', () => {});
  await app.page.route('**/devices', route => route.abort());
  await app.signIn(practice.members.provider.user.email);
  await app.openTab('Settings');
  await app.pressButtons(/^Audit log/);
  await app.saveScreenshot('audit-log-loading');
  await app.pressButtons('Back', /^Your devices/);
  await app.getButton('Retry').waitFor();
  await app.saveScreenshot('devices-error');
});
