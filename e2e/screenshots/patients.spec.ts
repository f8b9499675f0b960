import { getSeededEmail, test } from '../support/fixtures';
import { LONG_NAME } from '../support/names';

test('patient list and page', async ({ app }) => {
  await app.signIn(getSeededEmail('officeStaff'));
  await app.openTab('Patients');
  await app.getText('Eli Whitaker').waitFor();
  await app.saveScreenshot('patients');
  await app.getField('Name, date of birth or phone').fill('xyz');
  await app.getText('No matching patients').waitFor();
  await app.saveScreenshot('patients-no-match');
  await app.getField('Name, date of birth or phone').fill('whitaker eli');
  await app.pressButtons(/^Eli Whitaker/);
  await app.saveScreenshot('patient');
  await app.getText(/Crowns and fillings/).scrollIntoViewIfNeeded();
  await app.saveScreenshot('patient-visits');
});

test('patient states', async ({ app, practice }) => {
  const { id: patientId } = await practice.createPatient({
    name: LONG_NAME,
    allergies: ['latex', 'amoxicillin'],
    email: 'maximiliana.featherstonehaugh@example.org',
  });
  await practice.createAppointment({ patientId });
  await app.signIn(practice.members.officeStaff.user.email);
  await app.page.route('**/patients/search', () => {});
  await app.openTab('Patients');
  await app.saveScreenshot('patients-loading');
  await app.page.route('**/patients/search', route => route.abort());
  await app.restartApp();
  await app.openTab('Patients');
  await app.getButton('Retry').waitFor();
  await app.saveScreenshot('patients-error');
  await app.page.unrouteAll();
  await app.pressButtons('Retry', new RegExp(`^${LONG_NAME}`));
  await app.getButton('Add file').waitFor();
  await app.saveScreenshot('patient-long-name');
  await app.setOffline(true);
  await app.pressButtons('Edit patient');
  await app.getField('Phone').fill('(415) 555-0100');
  await app.pressButtons('Save');
  await app.getText(/^Couldn't/).waitFor();
  await app.saveScreenshot('patient-editor-offline');
  await app.pressButtons('Back');
  await app.saveScreenshot('patient-editor-discard');
  await app.pressButtons('Discard', 'Back');
  await app.saveScreenshot('patients-offline');
});

test('patient editor', async ({ app, practice }) => {
  await app.signIn(practice.members.officeStaff.user.email);
  await app.openTab('Patients');
  await app.getText('No patients yet').waitFor();
  await app.saveScreenshot('patients-empty');
  const { name, dob } = await practice.createPatient();
  await app.pressButtons('Add patient');
  await app.getField('Full name').fill(name);
  await app.getField('Date of birth').fill('2/30/2019');
  await app.getField('Weight (kg)').fill('46');
  await app.saveScreenshot('patient-editor');
  await app.getField('Date of birth').fill(dob);
  await app.pressButtons('Save');
  await app.getButton('Use existing patient').waitFor();
  await app.saveScreenshot('patient-duplicate');
  await app.pressButtons('Add as a different person');
  await app.saveScreenshot('patient-implausible-weight');
});
