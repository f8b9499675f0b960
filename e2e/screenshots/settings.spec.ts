import { getSeededEmail, test } from '../support/fixtures';

const LONG_NAME = 'Dr. Maximiliana Featherstonehaugh-Nguyễn';

test('settings, account and practice', async ({ app }) => {
  await app.signIn(getSeededEmail('provider'));
  await app.openTab('Settings');
  await app.saveScreenshot('settings');
  await app.pressButtons(/^Dr. Ana Reyes/);
  await app.saveScreenshot('settings-account');
  await app.pressButtons('Back', 'Practice details');
  await app.saveScreenshot('settings-practice');
  await app.getField('Tax ID').fill('12-34');
  await app.pressButtons('Save');
  await app.saveScreenshot('settings-practice-invalid');
  await app.pressButtons('Back');
  await app.saveScreenshot('settings-discard');
});

test("an assistant's settings", async ({ app }) => {
  await app.signIn(getSeededEmail('anesAssistant'));
  await app.openTab('Settings');
  await app.saveScreenshot('settings-assistant');
});

test("office staff's settings", async ({ app }) => {
  await app.signIn(getSeededEmail('officeStaff'));
  await app.openTab('Settings');
  await app.page.getByRole('switch', { name: 'Pre-op checklist' }).waitFor();
  await app.getButton('Sign out').scrollIntoViewIfNeeded();
  await app.saveScreenshot('settings-office-staff');
});

test('offices', async ({ app, practice }) => {
  await app.signIn(practice.members.admin.user.email);
  await app.openTab('Settings');
  await app.pressButtons('Offices');
  await app.saveScreenshot('offices-empty');
  await practice.createAppointment();
  await app.pressButtons('Add office');
  await app.getField('Office name').fill('Saint-Barthélemy Children’s Dental Group');
  await app.getField('Address').fill('418 Maple Avenue, Suite 200');
  await app.pressButtons(/^Time zone/);
  await app.saveScreenshot('offices-timezone');
  await app.selectOption(/^Central Time/);
  await app.pressButtons('Save', /^Maple Pediatric/, /^Delete office/, 'Delete');
  await app.saveScreenshot('offices-in-use');
  await app.pressButtons(/^Archive office/, 'Back');
  await app.saveScreenshot('offices');
  await app.pressButtons(/^Saint/);
  await app.getText('Office archived').waitFor({ state: 'hidden' });
  await app.setOffline(true);
  await app.pressButtons('Save');
  await app.saveScreenshot('offices-offline-save');
});

test('staff', async ({ app, practice }) => {
  const { admin, officeStaff } = practice.members;
  await practice.callApi('PATCH', `/staff/${officeStaff.user.id}`, { isActive: false });
  await app.signIn(admin.user.email);
  await app.openTab('Settings');
  await app.pressButtons('Staff and roles', 'Invite someone');
  await app.getField('Full name').fill(LONG_NAME);
  await app.getField('Email').fill(admin.user.email);
  await app.pressButtons('Send invitation');
  await app.saveScreenshot('staff-invite-refused');
  await app.getField('Email').fill(`new.${admin.user.email}`);
  await app.pressButtons('Send invitation');
  await app.getText('Invited').waitFor();
  await app.saveScreenshot('staff');
  await app.pressButtons(new RegExp(LONG_NAME));
  await app.saveScreenshot('staff-invited');
  await app.pressButtons(/^Deactivate account/);
  await app.saveScreenshot('staff-deactivate');
});

test('drug list', async ({ app }) => {
  await app.signIn(getSeededEmail('provider'));
  await app.openTab('Settings');
  await app.pressButtons('Drug list');
  await app.saveScreenshot('drug-list');
  await app.pressButtons(/^Remifentanil/);
  await app.saveScreenshot('drug-list-editor');
  await app.getText('Topical').scrollIntoViewIfNeeded();
  await app.saveScreenshot('drug-list-editor-middle');
  await app.page.getByRole('switch', { name: 'Archived' }).scrollIntoViewIfNeeded();
  await app.saveScreenshot('drug-list-editor-end');
  await app.pressButtons('Back', /^Articaine/);
  await app.saveScreenshot('drug-list-cartridges');
  await app.pressButtons('Back');
  await app.selectOption('Archived');
  await app.saveScreenshot('drug-list-empty');
});

test('templates', async ({ app }) => {
  await app.signIn(getSeededEmail('provider'));
  await app.openTab('Settings');
  await app.pressButtons('Templates');
  await app.saveScreenshot('templates');
  await app.pressButtons(/^Pediatric/);
  await app.saveScreenshot('templates-editor');
  await app.pressButtons(/^Propofol 1.5/);
  await app.saveScreenshot('templates-dose');
  await app.pressButtons('Done', 'Add dose');
  await app.saveScreenshot('templates-drug-choice');
  await app.closeSheet();
  await app.getField('Temperature, high target').fill('100.4');
  await app.pressButtons('Save');
  await app.getButton('Delete template').scrollIntoViewIfNeeded();
  await app.saveScreenshot('templates-targets');
});

test('template list states', async ({ app, practice }) => {
  await app.page.route('**/templates', () => {});
  await app.signIn(practice.members.provider.user.email);
  await app.openTab('Settings');
  await app.pressButtons('Templates');
  await app.saveScreenshot('templates-loading');
  await app.page.route('**/templates', route => route.abort());
  await app.restartApp();
  await app.openTab('Settings');
  await app.pressButtons('Templates');
  await app.getButton('Retry').waitFor();
  await app.saveScreenshot('templates-error');
  await app.page.unrouteAll();
  await app.pressButtons('Retry');
  await app.saveScreenshot('templates-empty');
  await app.setOffline(true);
  await app.saveScreenshot('templates-offline');
});
