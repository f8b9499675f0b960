import { randomUUID } from 'node:crypto';

import { buildDoseEdit, createFinishedCase, scheduleCase } from '../support/finishedCases';
import { test } from '../support/fixtures';
import { getTimeFromNow } from '../support/times';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Villanueva';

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
  await app.pressButtons('Review and send');
  await app.getText('Worth checking').waitFor();
  await app.saveScreenshot('send-doses');
  await app.selectOption('Not given', 'Ondansetron 2 mg');
  await app.pressButtons('Confirm 1 dose given');
  await app.selectOption(/Send anyway/);
  await app.saveScreenshot('send-review');

  await app.page.route('**/send', route => route.abort());
  await app.pressButtons('Send chart');
  await app.saveScreenshot('send-unconfirmed');
  const { version } = await practice.getChart(id);
  await practice.callApi('POST', `/charts/${id}/send`, { version, acknowledgeWarnings: true });
  await app.getText('Chart sent').waitFor();
  await app.saveScreenshot('send-sent');
});

test('addenda and history', async ({ app, practice }) => {
  const { id } = await createFinishedCase(practice);
  const entryId = randomUUID();
  await practice.editChart(id, buildDoseEdit({ id: entryId, drug: 'Midazolam' }));
  await practice.editChart(id, { type: 'deleteDrugEntry', entryId });
  const { version } = await practice.getChart(id);
  await practice.callApi('POST', `/charts/${id}/send`, { version });
  await app.signIn(practice.members.provider.user.email);
  await app.openChart('Maya Torres');
  await app.pressButtons('Chart actions', /^Addenda/);
  await app.saveScreenshot('addenda-empty');

  await practice.editChart(id, buildDoseEdit());
  await app.pressButtons('Back', 'Chart actions', /^Edit history/);
  await app.getText('Arrived after sending').waitFor();
  await app.saveScreenshot('history');
  await app.pressButtons('Back', 'Chart actions', /^Addenda/);
  await app.saveScreenshot('addenda-late');
  await app.pressButtons('Add addendum', 'Sign addendum');
  await app.saveScreenshot('addenda-form');
  await app.getField('Note').fill('Ondansetron was charted on the tablet while it was offline.');
  await app.pressButtons('Sign addendum');
  await app.getText('Addendum 1').waitFor();
  await app.saveScreenshot('addenda-signed');
});

test('the Charts tab and Send All Charts', async ({ app, practice }) => {
  await createFinishedCase(practice, 'Noah Bennett');
  await createFinishedCase(practice, LONG_NAME, { asaClass: null, dischargedAt: null });
  await scheduleCase(practice, 'Grace Okafor');
  await practice.startChart(await scheduleCase(practice, 'Eli Whitaker', -1500), {
    anesStart: getTimeFromNow(-1490),
  });
  await app.signIn(practice.members.provider.user.email);
  await app.openTab('Charts');
  await app.getText(/unsent chart/).waitFor();
  await app.saveScreenshot('charts-day');

  await app.pressButtons('Send All Charts', 'Mark Grace Okafor cancelled');
  await app.saveScreenshot('send-all-reason');
  await app.selectOption('Did not fast');
  await app.saveScreenshot('send-all');
  await app.pressButtons('Send 1 chart');
  await app.getText(/still has no sent chart/).waitFor();
  await app.saveScreenshot('send-all-results');

  await app.pressButtons('Back', /^Pick a day/, 'Next month', / 15, /);
  await app.getText('No patients on this day').waitFor();
  await app.setOffline(true);
  await app.saveScreenshot('charts-empty-offline');
});
