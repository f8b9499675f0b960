import { getSeededEmail, test } from '../support/fixtures';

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
