import { BillingCase, PATIENT_NAME, UNCONFIRMED_TEXT } from '../support/billing';
import { getSeededEmail, test } from '../support/fixtures';
import { LONG_NAME } from '../support/names';
import { chartCaseTimes } from '../support/production';
import { getPayerId, setRate } from '../support/rates';

test('billing of the sample day', async ({ app }) => {
  await app.signIn(getSeededEmail('provider'));
  await app.getText('15 min over').waitFor();
  await app.saveScreenshot('billing-calendar');
  await app.openDrawer(PATIENT_NAME);
  await app.getText('15 min × $12.50').waitFor();
  await app.getButton('Open billing').scrollIntoViewIfNeeded();
  await app.saveScreenshot('billing-drawer');
  await app.pressButtons('Open chart');
  await app.openTab('Post-op');
  await app.saveScreenshot('billing-postop');
  await app.pressButtons('Open billing');
  await app.saveScreenshot('billing-overage');
});

test('charging and refunding a card', async ({ app, practice }) => {
  const billingCase = await BillingCase.createWithOverage(practice);
  await billingCase.signInAndOpen(app);
  await billingCase.setGatewayOutcome('timeoutAfterCharge');
  await app.pressButtons('Charge saved card');
  await app.saveScreenshot('billing-confirm');
  await app.pressButtons('Charge $187.50');
  await app.getText(UNCONFIRMED_TEXT).waitFor();
  await app.saveScreenshot('billing-unconfirmed');
  await billingCase.chartMinutes(70);
  await billingCase.setGatewayOutcome('succeed');
  await app.getText('$62.50 credit').waitFor();
  await app.saveScreenshot('billing-credit');
  await app.pressButtons(/^Overage · Visa/);
  await app.saveScreenshot('billing-receipt');
  await app.pressButtons('Refund');
  await app.getField('Amount').fill('100');
  await app.saveScreenshot('billing-refund');
});

test('a decline and an invoice', async ({ app, practice }) => {
  const billingCase = await BillingCase.createWithOverage(practice, LONG_NAME);
  await billingCase.signInAndOpen(app);
  await billingCase.setGatewayOutcome('decline');
  await app.pressButtons('Charge saved card', 'Charge $187.50');
  await app.getText('Visa 4242 was declined').waitFor();
  await app.saveScreenshot('billing-declined');
  await app.pressButtons('Send invoice');
  await app.saveScreenshot('billing-invoice-form');
  await app.pressButtons('Email invoice');
  await app.getText(/Sent to/).waitFor();
  await app.saveScreenshot('billing-invoiced');
  await app.pressButtons(/^Invoice 1001/);
  await app.saveScreenshot('billing-invoice');
});

test('collecting a deposit', async ({ app, practice }) => {
  const billingCase = await BillingCase.create(practice, LONG_NAME);
  await billingCase.connectGateway();
  await billingCase.signInAndOpen(app, 'officeStaff');
  await app.saveScreenshot('billing-deposit');
  await app.pressButtons('Collect by payment link');
  await app.getText('Waiting for payment').waitFor();
  await app.saveScreenshot('billing-link');
  await app.pressButtons('Email link');
  await app.saveScreenshot('billing-email');
  await app.pressButtons('Back', 'Record cash, check or terminal');
  await app.setOffline(true);
  await app.pressButtons('Save payment');
  await app.saveScreenshot('billing-record-offline');
});

test('billing that cannot be loaded or priced', async ({ app, practice }) => {
  const billingCase = await BillingCase.create(practice);
  await billingCase.chartMinutes(75);
  await practice.callApi('PUT', '/rates', {
    payerId: await getPayerId(practice, 'Self-pay'),
    rate: null,
  });
  await app.signIn(practice.members.provider.user.email);
  await app.page.route('**/billing', route => route.abort());
  await app.openDrawer(PATIENT_NAME);
  await app.pressButtons('Open billing');
  await app.getText("Couldn't load this").waitFor();
  await app.saveScreenshot('billing-error');
  await app.page.unroute('**/billing');
  await app.pressButtons('Retry');
  await app.getButton('Set rate').waitFor();
  await app.saveScreenshot('billing-rate-missing');
});

test('card payment settings', async ({ app, practice }) => {
  await app.signIn(practice.members.admin.user.email);
  await app.openTab('Settings');
  await app.pressButtons(/^Card payments/);
  await app.getText('Card payments are off').waitFor();
  await app.saveScreenshot('billing-settings-off');
  await app.page.getByLabel('API key').fill(practice.members.admin.user.id);
  await app.pressButtons('Turn on card payments', /^Card payments/);
  await app.saveScreenshot('billing-settings-on');
});

test('billing with no deposit', async ({ app, practice }) => {
  await setRate(practice);
  await chartCaseTimes(practice, PATIENT_NAME, 38);
  await chartCaseTimes(practice, LONG_NAME, 80, 'Medicaid');
  await app.signIn(practice.members.provider.user.email);
  await app.getText('$475.00 due').waitFor();
  await app.saveScreenshot('billing-no-deposit-calendar');

  await app.openTab('Production');
  await app.page.route('**/billing', () => {});
  await app.pressButtons(new RegExp(`^${LONG_NAME}`));
  await app.saveScreenshot('billing-loading');
  await app.page.unrouteAll({ behavior: 'ignoreErrors' });
  await app.pressButtons('Back', new RegExp(`^${PATIENT_NAME}`));
  await app.getText("Patient's fee").waitFor();
  await app.saveScreenshot('billing-no-deposit');

  await app.pressButtons('Back', new RegExp(`^${LONG_NAME}`));
  await app.getText('Not billed').waitFor();
  await app.setOffline(true);
  await app.saveScreenshot('billing-not-billed-offline');
});
