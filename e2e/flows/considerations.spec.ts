import { expect, test } from '../support/fixtures';
import { submitIntake } from '../support/intakeForms';

test('a provider picks a date of birth, decides a medication and approves', async ({
  app,
  practice,
}) => {
  const patient = await practice.createPatient({ dob: '2020-06-02' });
  await practice.createAppointment({ patientId: patient.id });
  await submitIntake(practice, patient, {
    details: { name: patient.name, dob: '2020-02-06' },
    medications: [{ name: 'Melatonin' }],
  });
  await app.signIn(practice.members.provider.user.email);
  await app.openDrawer('Maya Torres');

  await app.pressButtons('Confirm February 6, 2020');
  await expect(app.getText('Date of birth confirmed')).toBeVisible();
  await app.pressButtons('Review and approve', 'Decide on 1 medication');
  await app.selectOption('Continue');
  await app.getField('Instruction').fill('Bedtime dose as usual');
  await app.pressButtons('Save', 'Approve');

  await expect(app.getText(/^Approved by/)).toBeVisible();
  await expect(app.getText('Bedtime dose as usual · Set by a provider')).toBeVisible();
});

test('considerations that were never opened are readable from Pre-op offline', async ({
  app,
  practice,
}) => {
  const patient = await practice.createPatient();
  await practice.createAppointment({ patientId: patient.id });
  await submitIntake(practice, patient, {
    medications: [{ name: 'JARDIANCE 10mg', lastTaken: 'yesterday' }],
  });
  await app.signIn(practice.members.anesAssistant.user.email);
  await app.page.waitForFunction(
    "Object.keys(localStorage).some(key => key.includes('considerations'))",
  );
  await app.setOffline(true);
  await app.restartApp();

  await app.openChart('Maya Torres');
  await app.openTab('Pre-op');
  await app.pressButtons(/JARDIANCE 10mg was taken inside its hold period/);

  await expect(app.getText('Last dose 3 days before')).toBeVisible();
});
