import { expect, test } from '../support/fixtures';
import { chartCaseTimes } from '../support/production';
import { setRate } from '../support/rates';

test("a cancelled appointment leaves the day's count and production", async ({ app, practice }) => {
  await practice.createAppointment();
  await app.signIn(practice.members.provider.user.email);
  await app.openTab('Production');
  await expect(app.getButton(/^Maya Torres.*Open chart$/)).toBeVisible();

  await app.openTab('Calendar');
  await app.openDrawer('Maya Torres');
  await app.pressButtons(/^Status/);
  await app.selectOption('Cancelled');
  await app.selectOption('Did not fast');
  await app.pressButtons('Cancel appointment');
  await expect(app.getText('0 patients')).toBeVisible();
  await expect(app.getButton('Cancel appointment')).toBeHidden();
  await app.closeSheet();
  await app.openTab('Production');

  await expect(app.getText('No patients to show')).toBeVisible();
  await expect(app.getText('Maya Torres')).toBeHidden();
});

test('setting a missing rate prices the case', async ({ app, practice }) => {
  await chartCaseTimes(practice, 'Noah Bennett', 75);
  await app.signIn(practice.members.officeStaff.user.email);
  await app.openTab('Production');

  await app.pressButtons('Set rates');
  await app.page
    .getByRole('button', { name: /^Under 13/ })
    .first()
    .click();
  await app.pressButtons('1', '2', '.', '5', 'Save');
  await expect(app.getText('Rate saved')).toBeVisible();
  await app.pressButtons('Back');

  await expect(app.getText('Self-pay, under 13 · 75 min × $12.50')).toBeVisible();
  await expect(app.getText('$937.50')).toBeVisible();
});

test('an edited insurance minimum reaches the worksheet and its CSV', async ({ app, practice }) => {
  await setRate(practice, { amountCents: 900 }, 'Insurance');
  await chartCaseTimes(practice, 'Maya Torres', 80, 'Insurance');
  await app.signIn(practice.members.admin.user.email);
  await app.openTab('Production');

  await app.pressButtons(/^Insurance minimum/, '8', '0', '0', 'Save');
  await expect(app.getText(/80 min × \$9\.00, raised to minimum$/)).toBeVisible();
  await app.pressButtons('Export worksheet');
  const file = await app.receiveSharedFile(/^CSV/);

  expect(file.content.toString()).toContain('800.00,"Raised to minimum"');
});

test('a charted line leads to its superbill', async ({ app, practice }) => {
  await setRate(practice);
  await chartCaseTimes(practice, 'Noah Bennett', 75);
  await app.signIn(practice.members.officeStaff.user.email);
  await app.openTab('Production');

  await app.pressButtons(/^Noah Bennett/);
  const file = await app.receiveSharedFile(/superbill/i);

  expect(file.name).toMatch(/^Superbill [\d-]+ Noah Bennett\.pdf$/);
});
