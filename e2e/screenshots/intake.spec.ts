import { getSeededEmail, test } from '../support/fixtures';
import { KioskDriver } from '../support/KioskDriver';

const NAMES = { en: 'Maya Torres', es: 'Maximiliana Guadalupe Montenegro-Salazar' };

for (const language of ['en', 'es'] as const) {
  test(`kiosk steps in ${language}`, async ({ app, practice }) => {
    test.slow();
    const patient = await practice.createPatient({ name: NAMES[language] });
    await practice.createAppointment({ patientId: patient.id });
    const kiosk = new KioskDriver(app, language);
    const { text } = kiosk;
    const saveScreenshot = (name: string) => app.saveScreenshot(`kiosk-${language}-${name}`);
    await app.signIn(practice.members.anesAssistant.user.email);
    await app.openDrawer(patient.name);
    await app.pressButtons('Start intake', ...(language === 'es' ? ['Español'] : []));

    await kiosk.fillSigner();
    await saveScreenshot('1-signer');
    await kiosk.continueTo(text.details);
    await saveScreenshot('2-details');
    await app.pressButtons(text.next);
    await saveScreenshot('2-errors');
    await kiosk.fillDetails(patient.dob);
    await kiosk.continueTo(text.history);
    await saveScreenshot('3-history');
    await kiosk.fillHistory();
    await saveScreenshot('3-follow-ups');
    await kiosk.continueTo(text.medications);
    await saveScreenshot('4-medications');
    await kiosk.fillMedications();
    await saveScreenshot('4-last-taken');
    await kiosk.continueTo(text.allergies);
    await kiosk.fillAllergies();
    await saveScreenshot('5-allergies');
    await kiosk.continueTo(text.photos);
    await kiosk.requestPhoto();
    await saveScreenshot('6-camera');
    await app.pressButtons(text.camera.capture);
    await saveScreenshot('6-retake');
    await app.pressButtons(text.camera.accept);
    await saveScreenshot('6-photos');
    await kiosk.continueTo(text.consents);
    await saveScreenshot('7-consents');
    await kiosk.acceptConsents();
    await app.pressButtons(text.next);
    await saveScreenshot('7-unsigned');
    await kiosk.drawSignature();
    await saveScreenshot('7-signed');
    await kiosk.continueTo(text.review);
    await saveScreenshot('8-review');
    await app.getText('Elena Torres').scrollIntoViewIfNeeded();
    await saveScreenshot('8-signature');
    await app.pressButtons(text.exit.action);
    await saveScreenshot('9-exit');
    await app.pressButtons(text.exit.cancel, text.submit);
    await saveScreenshot('9-submitted');
  });
}

test('intake status for staff', async ({ app, practice }) => {
  test.slow();
  const { id, name } = await practice.createPatient({ allergies: ['Latex'], dobConfirmed: true });
  await practice.createAppointment({ patientId: id });
  const kiosk = new KioskDriver(app);

  async function saveCard(status: string, screenshotName: string) {
    await app.getText(status).waitFor();
    const title = app.page.getByRole('heading', { name: 'Intake', exact: true });
    await title.locator('../..').scrollIntoViewIfNeeded();
    await app.saveScreenshot(screenshotName);
  }

  await app.signIn(practice.members.officeStaff.user.email);
  await app.getText('Needs intake').waitFor();
  await app.saveScreenshot('intake-calendar');
  await app.openDrawer(name);
  await saveCard('Needed', 'intake-needed');
  await app.pressButtons('Start intake', 'Leave the forms', 'Stop and lock', 'Unlock');
  await saveCard('Unfinished', 'intake-draft');
  await app.pressButtons('Resume intake');
  await app.setOffline(true);
  await kiosk.completeForms('2020-02-06');
  await app.pressButtons('Unlock');
  await saveCard('Waiting to upload', 'intake-pending');
  await app.pressButtons('Open considerations');
  await app.saveScreenshot('intake-pending-considerations');
  await app.pressButtons('Done');
  await app.page.route('**/intakes', route =>
    route.fulfill({ status: 422, json: { code: 'guardianRequired' } }),
  );
  await app.setOffline(false);
  await saveCard('Not accepted', 'intake-refused');
  await app.page.unroute('**/intakes');
  await app.pressButtons('Upload again');
  await saveCard('Signed', 'intake-discrepancies');
  await app.pressButtons('Update intake');
  await kiosk.fillSigner();
  await kiosk.continueTo(kiosk.text.details);
  await kiosk.fillDetails('2020-02-06');
  await kiosk.continueTo(kiosk.text.history);
  await app.saveScreenshot('intake-returning');
});

test('signed intake and consent texts', async ({ app }) => {
  await app.signIn(getSeededEmail('officeStaff'));
  await app.openDrawer('Grace Okafor');
  await app.getButton('Update intake').scrollIntoViewIfNeeded();
  await app.saveScreenshot('intake-signed');
  await app.closeSheet();
  await app.openTab('Settings');
  await app.pressButtons('Consent forms');
  await app.getText('Privacy notice').waitFor();
  await app.saveScreenshot('consent-texts');
  await app.pressButtons(/^Financial agreement/);
  await app.saveScreenshot('consent-editor');
});
