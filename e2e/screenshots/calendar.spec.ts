import { getSeededEmail, test } from '../support/fixtures';
import { LONG_NAME } from '../support/names';
import { getTimeFromNow } from '../support/times';

const SCHEDULE_REQUESTS = /\/schedule(\/month)?\?/;

test('calendar and drawer', async ({ app }) => {
  await app.signIn(getSeededEmail('provider'));
  await app.getText('15 min over').waitFor();
  await app.saveScreenshot('calendar-day');
  await app.openDrawer('Eli Whitaker');
  await app.saveScreenshot('drawer');
  await app.pressButtons(/^Status/);
  await app.selectOption('Cancelled');
  await app.saveScreenshot('drawer-cancellation');
  await app.restartApp();
  await app.pressButtons(/^Maple Pediatric Dental/);
  await app.saveScreenshot('calendar-office');
  await app.closeSheet();
  await app.pressButtons(/^Jump to Date/);
  await app.saveScreenshot('calendar-jump-to-date');
  await app.closeSheet();
  await app.selectOption('Month');
  await app.getText('Offices this month').waitFor();
  await app.saveScreenshot('calendar-month');
  await app.pressButtons('Next month', 'Next month');
  await app.saveScreenshot('calendar-month-empty');
  await app.selectOption('Day');
  await app.saveScreenshot('calendar-empty');
  await app.pressButtons('Today');
  await app.setOffline(true);
  await app.saveScreenshot('calendar-offline');
});

test('calendar states', async ({ app, practice }) => {
  await app.page.route(SCHEDULE_REQUESTS, () => {});
  await app.signIn(practice.members.provider.user.email);
  await app.saveScreenshot('calendar-loading');
  await app.selectOption('Month');
  await app.saveScreenshot('calendar-month-loading');
  await app.page.route(SCHEDULE_REQUESTS, route => route.abort());
  await app.restartApp();
  await app.getButton('Retry').waitFor();
  await app.saveScreenshot('calendar-error');
  await app.page.unrouteAll();
  await app.pressButtons('Retry');
  await app.getButton('Add office').waitFor();
  await app.saveScreenshot('calendar-setup');
  await app.pressButtons('Add appointment');
  await app.saveScreenshot('appointment-no-office');
});

test("an assistant's calendar", async ({ app, practice }) => {
  await app.signIn(practice.members.anesAssistant.user.email);
  await app.getText('No appointments').waitFor();
  await app.saveScreenshot('calendar-assistant-empty');
  await practice.createAppointment({ status: 'cancelled', cancelReason: 'Did not fast' });
  await app.restartApp();
  await app.getText('0 patients').waitFor();
  await app.saveScreenshot('calendar-cancelled');
  await app.openDrawer('Maya Torres');
  await app.saveScreenshot('drawer-cancelled');
});

test('new appointment', async ({ app, practice }) => {
  await practice.getOffice();
  await app.signIn(practice.members.admin.user.email);
  await app.pressButtons('Book appointment', 'Save');
  await app.saveScreenshot('appointment-new');
  await app.pressButtons(/^Time:/);
  await app.saveScreenshot('appointment-time');
  await app.closeSheet();
  await app.pressButtons(/^Patient:/);
  await app.getText('No patients yet').waitFor();
  await app.saveScreenshot('appointment-patient-picker-empty');
});

test('appointment editor', async ({ app, practice }) => {
  const { id: patientId } = await practice.createPatient({
    name: LONG_NAME,
    allergies: ['latex', 'amoxicillin'],
  });
  await practice.createAppointment({
    patientId,
    scheduledStart: getTimeFromNow(-30 * 24 * 60),
    status: 'cancelled',
    cancelReason: 'Not medically cleared',
  });
  const { id } = await practice.createAppointment({ patientId });
  await practice.createAppointment();
  await app.signIn(practice.members.officeStaff.user.email);
  await app.getText(LONG_NAME).waitFor();
  await app.saveScreenshot('calendar-long-name');
  await app.openDrawer(LONG_NAME);
  await app.saveScreenshot('drawer-long-name');
  await app.pressButtons(/^Last visit/);
  await app.saveScreenshot('drawer-last-visit');
  await app.pressButtons('Done', 'Edit appointment');
  await app.saveScreenshot('appointment-editor');
  await app.pressButtons(/^Patient:/);
  await app.saveScreenshot('appointment-patient-picker');
  await app.closeSheet();
  await app.getField('Dentist').fill('Dr. Lee');
  await app.getText(/already booked/).scrollIntoViewIfNeeded();
  await app.saveScreenshot('appointment-overlap');
  await app.getField('Deposit').fill('12,50');
  await app.pressButtons('Save');
  await app.getButton('Delete appointment').scrollIntoViewIfNeeded();
  await app.saveScreenshot('appointment-invalid');
  await app.getField('Deposit').clear();
  await practice.callApi('PATCH', `/appointments/${id}`, { procedure: 'Extractions' });
  await app.pressButtons('Save');
  await app.getText('Changed while you were editing').waitFor();
  await app.saveScreenshot('appointment-conflict');
});
