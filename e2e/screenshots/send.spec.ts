import { randomUUID } from 'node:crypto';

import {
  buildDoseEdit,
  createCaseWithLateReadings,
  createFinishedCase,
  createSentCase,
  scheduleCase,
  sendChart,
} from '../support/finishedCases';
import { test } from '../support/fixtures';
import { LONG_NAME } from '../support/names';
import { saveQueryStates } from '../support/queryStates';
import { getTimeFromNow } from '../support/times';

test('sending a chart', async ({ app, practice }) => {
  const { id } = await createFinishedCase(practice, 'Maya Torres', {
    anesEnd: getTimeFromNow(-12),
    asaClass: null,
  });
  await practice.editChart(
    id,
    buildDoseEdit({ drug: 'Dexamethasone', amountPerKg: 0.2, offsetMin: 5, isConfirmed: false }),
    buildDoseEdit({ offsetMin: 45, isConfirmed: false }),
  );
  await app.signIn(practice.members.provider.user.email);
  await app.openChart('Maya Torres');
  await app.pressButtons('Chart actions');
  await app.saveScreenshot('send-menu');
  await saveQueryStates(app, 'send', '**/review*', () => app.pressButtons('Review and send'));
  await app.getText('Worth checking').waitFor();
  await app.saveScreenshot('send-doses');
  await app.selectOption('Not given', 'Ondansetron 2 mg');
  await app.pressButtons('Confirm 1 dose given');
  await app.selectOption(/Send anyway/);
  await app.saveScreenshot('send-review');
  await app.setOffline(true);
  await app.saveScreenshot('send-offline');
  await app.setOffline(false);

  await app.page.route('**/send', route => route.abort());
  await app.pressButtons('Send chart');
  await app.saveScreenshot('send-unconfirmed');
  await sendChart(practice, id);
  await app.getText('Chart sent').waitFor();
  await app.saveScreenshot('send-sent');
});

test('addenda and history', async ({ app, practice }) => {
  const { id } = await createFinishedCase(practice, LONG_NAME);
  const entryId = randomUUID();
  await practice.editChart(id, buildDoseEdit({ id: entryId, drug: 'Midazolam' }));
  await practice.editChart(id, { type: 'deleteDrugEntry', entryId });
  await sendChart(practice, id);
  await app.signIn(practice.members.provider.user.email);
  await saveQueryStates(app, 'addenda', '**/addenda', async () => {
    await app.openChart(LONG_NAME);
    await app.pressButtons('Chart actions', /^Addenda/);
  });
  await app.getText('No addenda').waitFor();
  await app.saveScreenshot('addenda-empty');

  await practice.editChart(id, buildDoseEdit());
  await saveQueryStates(app, 'history', '**/history*', () =>
    app.pressButtons('Back', 'Chart actions', /^Edit history/),
  );
  await app.getText('Arrived after sending').waitFor();
  await app.saveScreenshot('history');
  await app.setOffline(true);
  await app.saveScreenshot('history-offline');
  await app.setOffline(false);
  await app.pressButtons('Back', 'Chart actions', /^Addenda/);
  await app.saveScreenshot('addenda-late');
  await app.pressButtons('Add addendum', 'Sign addendum');
  await app.saveScreenshot('addenda-form');
  await app.getField('Note').fill('Ondansetron was charted on the tablet while it was offline.');
  await app.pressButtons('Sign addendum');
  await app.getText('Addendum 1').waitFor();
  await app.saveScreenshot('addenda-signed');
  await app.setOffline(true);
  await app.saveScreenshot('addenda-offline');
  await app.pressButtons('Back');
  await app.getText(/^You're offline. Showing/).waitFor();
  await app.saveScreenshot('chart-sent-addendum');
});

test('the Charts tab and Send All Charts', async ({ app, practice }) => {
  await createFinishedCase(practice, 'Noah Bennett');
  await createFinishedCase(practice, LONG_NAME, { asaClass: null, dischargedAt: null });
  await scheduleCase(practice, 'Grace Okafor');
  await createSentCase(practice, 'Ava Lindqvist');
  await practice.startChart(await scheduleCase(practice, 'Eli Whitaker', -1500), {
    anesStart: getTimeFromNow(-1490),
  });
  await app.signIn(practice.members.provider.user.email);
  await app.openTab('Charts');
  await app.getText(/unsent chart/).waitFor();
  await app.saveScreenshot('charts-day');

  await app.pressButtons(/unsent chart/);
  await app.saveScreenshot('charts-unsent');
  await app.closeSheet();

  await saveQueryStates(app, 'send-all', '**/submissions/day?*', () =>
    app.pressButtons('Send All Charts'),
  );
  await app.pressButtons('Mark Grace Okafor cancelled');
  await app.saveScreenshot('send-all-reason');
  await app.selectOption('Did not fast');
  await app.saveScreenshot('send-all');
  await app.setOffline(true);
  await app.saveScreenshot('send-all-offline');
  await app.setOffline(false);
  await app.pressButtons('Send 1 chart');
  await app.getText(/still has no sent chart/).waitFor();
  await app.saveScreenshot('send-all-results');

  await saveQueryStates(app, 'charts', '**/schedule?*', () =>
    app.pressButtons('Back', /^Pick a day/, 'Next month', / 15, /),
  );
  await app.getText('No patients on this day').waitFor();
  await app.setOffline(true);
  await app.saveScreenshot('charts-empty-offline');
});

test('the Charts tab of an assistant', async ({ app, practice }) => {
  const patient = await practice.createPatient({ allergies: ['amoxicillin'] });
  await practice.startChart(await practice.createAppointment({ patientId: patient.id }));
  await createFinishedCase(practice, 'Noah Bennett');
  await app.signIn(practice.members.anesAssistant.user.email);
  await app.getButton(/^Return to the chart/).waitFor();
  await app.openTab('Charts');
  await app.pressButtons('Chart actions', 'Review and send');
  await app.getText('No anesthesia end').waitFor();
  await app.saveScreenshot('send-assistant');
  await app.pressButtons('Back', 'Back');
  await app.saveScreenshot('charts-assistant');
});

test("Send All Charts on another provider's day", async ({ app, practice }) => {
  await createFinishedCase(practice);
  await app.signIn(practice.members.secondProvider.user.email);
  await app.openTab('Charts');
  await app.pressButtons('Send All Charts');
  await app.getText('No cases of yours on this day').waitFor();
  await app.saveScreenshot('send-all-empty');
});

test('an addendum with late readings', async ({ app, practice }) => {
  await createCaseWithLateReadings(practice);
  await app.signIn(practice.members.provider.user.email);
  await app.openChart('Maya Torres');
  await app.pressButtons('Chart actions', /^Addenda/, 'Add addendum');
  await app.saveScreenshot('addenda-form-readings');
});
