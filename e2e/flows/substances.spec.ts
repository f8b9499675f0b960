import { expect, test } from '../support/fixtures';
import {
  createFentanylCase,
  openPostop,
  openSubstanceLog,
  saveLogEntry,
} from '../support/substances';

test('an entry typed offline survives a restart and is then saved', async ({ app, practice }) => {
  const chartId = await createFentanylCase(practice);
  const witness = practice.members.anesAssistant.user;
  await app.signIn(practice.members.provider.user.email);
  await openPostop(app);
  await app.pressButtons(/^Fentanyl.*Not logged/);

  await app.setOffline(true);
  await app.pressButtons('1', '0', '0', 'Waste the rest', 'Witness: Choose a witness');
  await app.selectOption(new RegExp(witness.displayName));
  await app.pressButtons('Save to log');
  await expect(app.getText('Not saved yet')).toBeVisible();
  await app.restartApp();
  await openPostop(app);
  await expect(app.getText('Not saved yet')).toBeVisible();
  await app.setOffline(false);

  await expect(app.getText('Adds up')).toBeVisible();
  expect(await practice.callApi('GET', `/charts/${chartId}/substances`)).toMatchObject([
    { revisions: [{ drawn: 100, wasted: 80, returned: 0, witnessId: witness.id }] },
  ]);
});

test("replacing a colleague's newer entry needs a confirmation", async ({ app, practice }) => {
  const chartId = await createFentanylCase(practice);
  await app.signIn(practice.members.anesAssistant.user.email);
  await openPostop(app);
  await app.pressButtons(/^Fentanyl.*Not logged/, '5', '0', 'Waste the rest');

  await saveLogEntry(practice, chartId);
  await app.pressButtons('Save to log');
  await expect(app.getText(/saved this while you were editing/)).toBeVisible();
  await app.pressButtons('Replace with mine');

  await expect(app.getText('Fentanyl saved to the log')).toBeVisible();
  expect(await practice.callApi('GET', `/charts/${chartId}/substances`)).toMatchObject([
    { revisions: [{ drawn: 50 }, { drawn: 100 }] },
  ]);
});

test("a sent chart's entry is completed in the report and exported", async ({ app, practice }) => {
  const chartId = await createFentanylCase(practice);
  await saveLogEntry(practice, chartId, { wasted: 70 });
  const { version } = await practice.getChart(chartId);
  await practice.callApi('POST', `/charts/${chartId}/send`, { version, acknowledgeWarnings: true });
  await app.signIn(practice.members.provider.user.email);
  await openSubstanceLog(app);

  await app.pressButtons(/10 mcg unaccounted for/, 'Waste the rest', 'Save to log');
  await expect(app.getText('Fentanyl saved to the log')).toBeVisible();
  await expect(app.getText('Nothing to check')).toBeVisible();
  await app.pressButtons('Export the log');
  const file = await app.receiveSharedFile(/^CSV/);

  expect(file.content.toString()).toContain('"Fentanyl","II","50 mcg/mL","mcg",100,20,80,0,0');
});
