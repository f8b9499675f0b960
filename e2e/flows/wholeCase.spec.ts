import { expect, test } from '../support/fixtures';
import { TestKit } from '../support/TestKit';

test('a provider charts a case from sign-in to its signed PDF', async ({ app, practice }) => {
  const appointment = await practice.createAppointment();
  const kit = await TestKit.create(practice);

  await test.step('start the chart and connect the kit', async () => {
    await app.signIn(practice.members.provider.user.email);
    await app.openChart('Maya Torres');
    await app.pressButtons('Start anesthesia', /^Set \d/, /No kit connected/, 'Connect');
    await expect(app.getButton(/Kit 2.*Saved/)).toBeVisible();
  });

  await test.step('watch the grid fill from the monitor', async () => {
    await kit.sendReadings(
      { kind: 'hr', value: 96 },
      { kind: 'sbp', value: 92 },
      { kind: 'dbp', value: 51 },
    );
    await expect(app.getButton(/^HR at .*: 96$/)).toBeVisible();
    await expect(app.page.getByTestId('live-bp')).toContainText('92/51');
  });

  await test.step('give a drug', async () => {
    await app.pressButtons('Drug', 'Propofol');
    await app.selectOption('30');
    await app.pressButtons('Give 30 mg');
    await expect(app.getButton(/^Propofol at .*: 30$/)).toBeVisible();
  });

  await test.step('end the case and send the chart', async () => {
    await app.pressButtons('End time', /^Set \d/, 'Send');
    await app.selectOption(/Send anyway/);
    await app.pressButtons('Send chart');
    await expect(app.getText('Chart sent')).toBeVisible();
  });

  const pdf = await app.receiveSharedFile('Export PDF');

  expect(pdf.name).toMatch(/^Anesthesia record .* Maya Torres\.pdf$/);
  expect(pdf.content.subarray(0, 5).toString()).toBe('%PDF-');
  expect(await practice.getChart(appointment.id)).toMatchObject({
    state: 'sent',
    drugEntries: [{ drug: 'Propofol', amount: 30, unit: 'mg' }],
  });
});
