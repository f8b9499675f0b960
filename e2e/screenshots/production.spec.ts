import { scheduleCase } from '../support/finishedCases';
import { getSeededEmail, test } from '../support/fixtures';
import { LONG_NAME } from '../support/names';
import { chartCaseTimes } from '../support/production';
import { setRate } from '../support/rates';

const LONG_PAYER_NAME = 'Northern California Dental Benefit Trust';

test('production worksheet', async ({ app }) => {
  await app.signIn(getSeededEmail('provider'));
  await app.openTab('Production');
  await app.getText('Total charted').waitFor();
  await app.saveScreenshot('production-day');
  await app.pressButtons(/^Insurance minimum/);
  await app.saveScreenshot('production-minimum');
  await app.closeSheet();
  await app.pressButtons('Export worksheet');
  await app.saveScreenshot('production-export');
  await app.closeSheet();
  await app.pressButtons(/^Dates/);
  await app.selectOption(/ 20, /);
  await app.pressButtons('Previous month');
  await app.selectOption(/ 22, /);
  await app.saveScreenshot('production-dates');
  await app.pressButtons(/^Show /);
  await app.selectOption('Age');
  await app.saveScreenshot('production-range');
  await app.pressButtons(/^Office/);
  await app.selectOption('Maple Pediatric Dental');
  await app.getText('Total charted').waitFor();
  await app.setOffline(true);
  await app.saveScreenshot('production-offline');
});

test('production states', async ({ app, practice }) => {
  await app.signIn(practice.members.officeStaff.user.email);
  await app.page.route('**/production?*', () => {});
  await app.openTab('Production');
  await app.saveScreenshot('production-loading');
  await app.page.route('**/production?*', route => route.abort());
  await app.pressButtons(/^Dates/);
  await app.selectOption('Yesterday');
  await app.getButton('Retry').waitFor();
  await app.saveScreenshot('production-error');
  await app.page.unrouteAll();
  await app.pressButtons('Retry');
  await app.getText('No patients to show').waitFor();
  await app.saveScreenshot('production-empty');

  await setRate(practice, { amountCents: 14500, unit: 'quarterHour' }, 'Medicaid');
  await chartCaseTimes(practice, LONG_NAME, 80, 'Medicaid');
  await chartCaseTimes(practice, 'Noah Bennett', 75);
  await scheduleCase(practice, 'Eli Whitaker');
  await app.restartApp();
  await app.openTab('Production');
  await app.getButton('Set rates').waitFor();
  await app.saveScreenshot('production-missing-rate');
});

test('rates and payers', async ({ app, practice }) => {
  await setRate(practice);
  await setRate(practice, { amountCents: 14500, unit: 'quarterHour' }, 'Medicaid');
  await app.signIn(practice.members.admin.user.email);
  await app.openTab('Settings');
  await app.pressButtons('Rates and payers');
  await app.getText('Medicaid').waitFor();
  await app.saveScreenshot('rates');
  await app.pressButtons(/^Under 13.*145/);
  await app.saveScreenshot('rates-rate');
  await app.pressButtons('Remove');
  await app.saveScreenshot('rates-remove');
  await app.pressButtons('Remove');
  await app.getText('Rate removed').waitFor();
  await app.pressButtons('Add age band', '1', '3', 'Save');
  await app.saveScreenshot('rates-age-band');
  await app.pressButtons('Backspace', '8', 'Save');
  await app.getText('Age bands saved').waitFor();
  await app.pressButtons('Add payer');
  await app.getField('Payer name').fill(LONG_PAYER_NAME);
  await app.page.getByRole('switch', { name: 'Bill the patient for overage' }).click();
  await app.pressButtons('Save');
  await app.getButton('Add age band').scrollIntoViewIfNeeded();
  await app.saveScreenshot('rates-age-bands');
  await app.pressButtons(new RegExp(LONG_PAYER_NAME));
  await app.saveScreenshot('rates-payer');
});

test('rate list states', async ({ app, practice }) => {
  await app.page.route('**/rates', route => route.abort());
  await app.signIn(practice.members.officeStaff.user.email);
  await app.openTab('Settings');
  await app.pressButtons('Rates and payers');
  await app.getButton('Retry').waitFor();
  await app.saveScreenshot('rates-error');

  await app.page.unrouteAll();
  await app.pressButtons('Retry', /^Under 13.*Rate missing/);
  await app.setOffline(true);
  await app.pressButtons('9', 'Save');
  await app.getText(/^Can't reach Tidemark/).waitFor();
  await app.saveScreenshot('rates-offline-save');
});
