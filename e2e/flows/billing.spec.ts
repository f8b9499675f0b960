import { BillingCase, PATIENT_NAME, UNCONFIRMED_TEXT } from '../support/billing';
import { expect, test } from '../support/fixtures';

const RETRY_BUTTONS = /^(Charge|Retry|Try|Send invoice|Record)/;

test('a case 15 minutes over its deposit charges the saved card once', async ({
  app,
  practice,
}) => {
  const billingCase = await BillingCase.createWithOverage(practice);
  await billingCase.signInAndOpen(app);
  await expect(app.getText('15 min over')).toBeVisible();
  await expect(app.getText('15 min × $12.50')).toBeVisible();

  await app.pressButtons('Charge saved card', 'Charge $187.50');

  await expect(app.getButton(/^Overage · Visa 4242 Paid/)).toBeVisible();
  await expect(app.getButton('Charge saved card')).toBeHidden();
  expect(await billingCase.listOveragePayments()).toEqual([['succeeded', 18_750]]);
});

test('a charge that times out at the gateway offers no retry until it is settled', async ({
  app,
  practice,
}) => {
  const billingCase = await BillingCase.createWithOverage(practice);
  await billingCase.setGatewayOutcome('timeoutAfterCharge');
  await billingCase.signInAndOpen(app);

  await app.pressButtons('Charge saved card', 'Charge $187.50');

  await expect(app.getText(UNCONFIRMED_TEXT)).toBeVisible();
  await expect(app.getButton(RETRY_BUTTONS)).toBeHidden();

  await billingCase.setGatewayOutcome('succeed');

  await expect(app.getButton(/^Overage · Visa 4242 Paid/)).toBeVisible();
  await expect(app.getText(UNCONFIRMED_TEXT)).toBeHidden();
});

test('a charge that times out before the server stays unconfirmed after a restart', async ({
  app,
  practice,
}) => {
  const billingCase = await BillingCase.createWithOverage(practice);
  await billingCase.signInAndOpen(app);
  await app.pressButtons('Charge saved card');
  await app.page.route('**/appointments/*/*', route => route.abort('timedout'));
  await app.pressButtons('Charge $187.50');
  await expect(app.getText(/^Couldn't refresh/)).toBeVisible();

  await app.restartApp();
  await billingCase.openScreen(app);

  await expect(app.getText(UNCONFIRMED_TEXT)).toBeVisible();
  await expect(app.getButton(RETRY_BUTTONS)).toBeHidden();
});

test('a declined card leads to an invoice, which is marked paid', async ({ app, practice }) => {
  const billingCase = await BillingCase.createWithOverage(practice);
  await billingCase.setGatewayOutcome('decline');
  await billingCase.signInAndOpen(app);

  await app.pressButtons('Charge saved card', 'Charge $187.50');
  await expect(app.getText('Visa 4242 was declined')).toBeVisible();
  await app.pressButtons(
    'Send invoice',
    'Email invoice',
    /^Invoice 1001 Open · Sent to bennett@example.com/,
    'Mark paid',
  );
  await app.selectOption('Check');
  await app.pressButtons('Save payment');

  await expect(app.getButton(/^Invoice 1001 Paid/)).toBeVisible();
  await expect(app.getButton(/^Invoice · Payment link Cancelled/)).toBeVisible();
});

test('office staff collect a deposit by link and refund part of it', async ({ app, practice }) => {
  const billingCase = await BillingCase.create(practice);
  await billingCase.connectGateway();
  await billingCase.signInAndOpen(app, 'officeStaff');

  await app.pressButtons('Collect by payment link');
  await expect(app.getText('Scan to pay $750.00')).toBeVisible();
  await billingCase.payOpenLink();
  await app.pressButtons('Refund');
  await app.getField('Amount').fill('100');
  await app.pressButtons('Review refund', 'Confirm refund');

  await expect(app.getButton(/^Refund · Visa 4242 Refunded.*-\$100\.00/)).toBeVisible();
});

test('ending anesthesia shows the overage in Post-op', async ({ app, practice }) => {
  const billingCase = await BillingCase.create(practice);
  await billingCase.startCase();
  await app.signIn(practice.members.provider.user.email);
  await app.openChart(PATIENT_NAME);

  await app.openTab('Intra-op');
  await app.pressButtons('End time', /^Set \d/);
  await app.openTab('Post-op');

  await expect(app.getText(/^4\d min × \$12\.50$/)).toBeVisible();
});
