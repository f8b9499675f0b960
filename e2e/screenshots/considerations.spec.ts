import { getSeededEmail, test } from '../support/fixtures';
import { submitIntake } from '../support/intakeForms';
import { LONG_NAME } from '../support/names';
import { addFile } from '../support/patientFiles';

const CARD_REQUESTS = /\/(considerations|files)$/;

test('considerations and files in the drawer', async ({ app }) => {
  await app.signIn(getSeededEmail('provider'));
  await app.openDrawer('Grace Okafor');
  await app.getText('Confirm date of birth').waitFor();
  await app.saveScreenshot('considerations-drawer');
  await app.getButton('Add file').scrollIntoViewIfNeeded();
  await app.saveScreenshot('files-card');
  await app.pressButtons(/^Insurance card/);
  await app.saveScreenshot('files-preview');
});

test('editing and approving considerations', async ({ app, practice }) => {
  const patient = await practice.createPatient({ name: LONG_NAME, dob: '2019-09-12' });
  await practice.createAppointment({ patientId: patient.id });
  await submitIntake(practice, patient, {
    details: { name: LONG_NAME, dob: '2019-12-09' },
    conditions: [
      { key: 'malignantHyperthermia', note: 'Her uncle, in 2015' },
      { key: 'asthma', followUps: ['weeklyRescueInhaler'] },
      { key: 'reflux' },
    ],
    allergies: [{ substance: 'Amoxicillin', reaction: 'hives' }],
    medications: [
      { name: 'Dexmethylphenidate HCl extended-release', dose: '10 mg', lastTaken: 'today' },
      { name: 'Enalapril' },
      { name: 'Melatonin', dose: '1 mg at bedtime', lastTaken: 'yesterday' },
    ],
  });
  await app.signIn(practice.members.provider.user.email);
  await app.openDrawer(LONG_NAME);
  await app.getText('On the intake').waitFor();
  await app.saveScreenshot('considerations-two-dates');
  await app.pressButtons('Confirm September 12, 2019');
  await app.getText('Date of birth confirmed').waitFor();
  await app.pressButtons('Review and approve');
  await app.saveScreenshot('considerations-draft');
  await app.pressButtons('Reflux');
  await app.saveScreenshot('considerations-note');
  await app.pressButtons('Remove note', 'Decide on 1 medication', 'Save');
  await app.saveScreenshot('considerations-medication');
  await app.selectOption('Continue');
  await app.pressButtons('Save', 'Approve');
  await app.getText(/^Approved by/).waitFor();
  await app.getButton('Restore Reflux').scrollIntoViewIfNeeded();
  await app.saveScreenshot('considerations-table');
  await app.setOffline(true);
  await app.getText(/^Approved by/).scrollIntoViewIfNeeded();
  await app.saveScreenshot('considerations-offline');
  await app.pressButtons('Done', 'Start chart');
  await app.openTab('Pre-op');
  await app.saveScreenshot('considerations-preop');
});

test('states of the considerations and files cards', async ({ app, practice }) => {
  const { id: patientId } = await practice.createPatient({
    allergies: ['latex'],
    dobConfirmed: true,
  });
  await practice.createAppointment({ patientId });
  await app.page.route(CARD_REQUESTS, () => {});
  await app.signIn(practice.members.officeStaff.user.email);
  await app.openDrawer('Maya Torres');
  await app.saveScreenshot('considerations-loading');
  await app.page.route(CARD_REQUESTS, route => route.abort());
  await app.restartApp();
  await app.openDrawer('Maya Torres');
  await app.getButton('Retry').waitFor();
  await app.saveScreenshot('considerations-error');
  await app.page.unrouteAll();
  await app.restartApp();
  await app.openDrawer('Maya Torres');
  await app.getButton('Open considerations').waitFor();
  await app.saveScreenshot('considerations-no-intake');
  await app.pressButtons('Open considerations');
  await app.saveScreenshot('considerations-no-intake-screen');
  await app.pressButtons('Done');
  await addFile(app, 'Notes.docx', Buffer.from('Plain text'));
  await app.getText(/^Couldn't add/).waitFor();
  await app.saveScreenshot('files-refused');
  await addFile(app, `Cardiology clearance for ${LONG_NAME}.pdf`, Buffer.from('%PDF-1.7'));
  await app.getButton('Download all').waitFor();
  await app.page.route(/\/(files|zip)$/, () => {});
  await app.pressButtons('Download all');
  await addFile(app, 'Referral.pdf', Buffer.from('%PDF-1.7'));
  await app.saveScreenshot('files-progress');
  await app.pressButtons(/^Cardiology/);
  await app.saveScreenshot('files-pdf');
});
