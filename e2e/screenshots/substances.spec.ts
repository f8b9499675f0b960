import { buildDoseEdit } from '../support/finishedCases';
import { getSeededEmail, test } from '../support/fixtures';
import { LONG_NAME } from '../support/names';
import {
  createFentanylCase,
  openPostop,
  openSubstanceLog,
  saveLogEntry,
} from '../support/substances';

const LOG_URL = '**/substance-log?*';

test('logging in Post-op', async ({ app, practice }) => {
  const chartId = await createFentanylCase(practice, LONG_NAME);
  await practice.editChart(
    chartId,
    buildDoseEdit({ drug: 'Remifentanil', type: 'infusion', amount: 0.15, unit: 'mcg/kg/min' }),
  );
  await saveLogEntry(practice, chartId);
  await app.signIn(practice.members.provider.user.email);
  await openPostop(app, LONG_NAME);
  await app.getButton('Drawn but not given').scrollIntoViewIfNeeded();
  await app.saveScreenshot('substances-card');
  await app.pressButtons(/^Remifentanil.*Not logged/, '5', '0');
  await app.saveScreenshot('substances-sheet');
  await app.pressButtons('Witness: Choose a witness');
  await app.getField("Witness's name").fill(LONG_NAME);
  await app.saveScreenshot('substances-witness');
  await app.pressButtons('Use this name');

  await app.setOffline(true);
  await app.pressButtons('Save to log');
  await app.saveScreenshot('substances-offline');
  await saveLogEntry(practice, chartId, { drugName: 'Remifentanil' });
  await app.setOffline(false);
  await app.getText('Open it to review and save it.').waitFor();
  await app.pressButtons(/^Remifentanil.*Not saved yet/);
  await app.getButton('Replace with mine').waitFor();
  await app.saveScreenshot('substances-conflict');
});

test('the report', async ({ app }) => {
  await app.signIn(getSeededEmail('provider'));
  await openSubstanceLog(app);
  await app.getText(/unaccounted for/).waitFor();
  await app.saveScreenshot('substances-log');
  await app.selectOption(/^All entries/);
  await app.saveScreenshot('substances-log-all');
  await app.pressButtons('Export the log');
  await app.saveScreenshot('substances-log-export');
});

test('the report offline, as office staff read it', async ({ app, practice }) => {
  await saveLogEntry(practice, await createFentanylCase(practice, LONG_NAME), {
    wasted: 70,
    witnessName: LONG_NAME,
    note: 'The syringe was dropped, and part of it spilled.',
  });
  await app.signIn(practice.members.officeStaff.user.email);
  await openSubstanceLog(app);
  await app.getText(/unaccounted for/).waitFor();
  await app.setOffline(true);
  await app.saveScreenshot('substances-log-offline');
});

test('the report without content', async ({ app, practice }) => {
  await app.signIn(practice.members.officeStaff.user.email);
  await app.page.route(LOG_URL, () => {});
  await openSubstanceLog(app);
  await app.saveScreenshot('substances-log-loading');
  await app.page.route(LOG_URL, route => route.abort());
  await app.pressButtons(/^Dates/);
  await app.selectOption('Today');
  await app.getButton('Retry').waitFor();
  await app.saveScreenshot('substances-log-error');
  await app.page.unroute(LOG_URL);
  await app.pressButtons('Retry');
  await app.getText('No controlled drugs on these dates').waitFor();
  await app.saveScreenshot('substances-log-empty');
});
