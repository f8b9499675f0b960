import { VIEWPORTS } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { getTimeFromNow } from '../support/times';

test('an admin takes an empty practice to its first appointment', async ({ app, practice }) => {
  await app.signIn(practice.members.admin.user.email);
  await expect(app.getText('No appointments — add one.')).toBeVisible();

  await app.pressButtons('Add office');
  await app.getField('Office name').fill('Maple Pediatric Dental');
  await app.pressButtons('Save', 'Book appointment', /^Patient:/, 'New patient');
  await app.getField('Full name').fill("Zoë O'Neil");
  await app.getField('Date of birth').fill('3/4/2019');
  await app.pressButtons('Save');
  await expect(app.getButton("Patient: Zoë O'Neil")).toBeVisible();
  await app.pressButtons('Save');

  await expect(app.getButton(/^8:00 AM Zoë O'Neil/)).toBeVisible();
  await expect(app.getText('1 patient')).toBeVisible();
});

test("cancelling an appointment drops the day's count to zero", async ({ app, practice }) => {
  const { id } = await practice.createAppointment();
  await app.signIn(practice.members.anesAssistant.user.email);

  await app.openDrawer('Maya Torres');
  await app.pressButtons('Status: Confirmed');
  await app.selectOption('Cancelled');
  await app.selectOption('Did not fast');
  await app.pressButtons('Cancel appointment');

  await expect(app.getText('0 patients')).toBeVisible();
  expect(await practice.callApi('GET', `/appointments/${id}`)).toMatchObject({
    status: 'cancelled',
    cancelReason: 'Did not fast',
  });
});

test('two people editing one appointment keep both changes', async ({ app, practice }) => {
  const path = `/appointments/${(await practice.createAppointment()).id}`;
  await app.signIn(practice.members.officeStaff.user.email);
  await app.openDrawer('Maya Torres');
  await app.pressButtons('Edit appointment');
  await app.getField('Deposit').fill('$1,200.50');
  await app.getField('Deposit covers').fill('90');

  await practice.callApi('PATCH', path, { dentist: 'Dr. Lee' });
  await app.pressButtons('Save');
  await expect(app.getText(/^Dentist: Dr\. Lee/)).toBeInViewport();
  await app.pressButtons('Save');

  await expect(app.getText('Appointment saved')).toBeVisible();
  expect(await practice.callApi('GET', path)).toMatchObject({
    dentist: 'Dr. Lee',
    depositCents: 120050,
  });
});

test('saving an invalid form scrolls to its first invalid field', async ({ app, practice }) => {
  await practice.getOffice();
  await app.signIn(practice.members.officeStaff.user.email);
  await app.pressButtons('Book appointment');
  await app.getField('Deposit').fill('abc');
  await expect(app.getButton('Patient: Choose')).not.toBeInViewport();

  await app.pressButtons('Save');

  await expect(app.getButton('Patient: Choose')).toBeInViewport();
});

test('a deleted appointment leaves the calendar after confirmation', async ({ app, practice }) => {
  await practice.createAppointment();
  await app.signIn(practice.members.officeStaff.user.email);
  await app.openDrawer('Maya Torres');

  await app.pressButtons('Edit appointment', 'Delete appointment', 'Delete');

  await expect(app.getText('No appointments — add one.')).toBeVisible();
});

test('the provider picker is remembered after a restart', async ({ app, practice }) => {
  const { displayName } = practice.members.secondProvider.user;
  await practice.createAppointment();
  await app.signIn(practice.members.provider.user.email);
  await app.pressButtons('Provider: All providers');
  await app.selectOption(displayName);
  await app.getButton('Show all providers').waitFor();

  await app.restartApp();

  await expect(app.getButton(`Provider: ${displayName}`)).toBeVisible();
});

test('a day designation appears on the office line', async ({ app, practice }) => {
  await practice.createAppointment();
  await app.signIn(practice.members.officeStaff.user.email);
  await app.pressButtons(/^Maple Pediatric Dental/);

  await app.selectOption('Adult office');
  await app.closeSheet();

  await expect(app.getButton('Maple Pediatric Dental 1 patient Adult office')).toBeVisible();
});

test("an office line exports the day's patient list as a PDF", async ({ app, practice }) => {
  await practice.createAppointment();
  await app.signIn(practice.members.anesAssistant.user.email);
  await app.pressButtons(/^Maple Pediatric Dental/);

  const { content } = await app.receiveSharedFile('Export patient list (PDF)');

  expect(content.subarray(0, 5).toString()).toBe('%PDF-');
});

test('a tablet opens the next booked day from its sidebar', async ({ app, practice }) => {
  await practice.createAppointment({ scheduledStart: getTimeFromNow(3 * 24 * 60) });
  await app.page.setViewportSize(VIEWPORTS.tablet);
  await app.signIn(practice.members.provider.user.email);

  await app.pressButtons(/Maple Pediatric Dental · 1 patient$/);

  await expect(app.getText('Maya Torres')).toBeVisible();
});

test('adding a known patient offers the existing record', async ({ app, practice }) => {
  await practice.createPatient({
    name: 'José Vega',
    dob: '2019-03-04',
    insuranceMemberId: 'M1001',
  });
  await app.signIn(practice.members.officeStaff.user.email);
  await app.openTab('Patients');

  await app.pressButtons('Add patient');
  await app.getField('Full name').fill('vega jose');
  await app.getField('Date of birth').fill('03042019');
  await app.pressButtons('Save', 'Use existing patient');

  await expect(app.getText('M1001')).toBeVisible();
});
