import { test } from '../support/fixtures';
import { createCase, createSharedDay } from '../support/kitCases';
import { LONG_NAME } from '../support/names';
import { saveQueryStates } from '../support/queryStates';
import { TestKit } from '../support/TestKit';

test('kit in use', async ({ app, practice }) => {
  const { kit } = await createSharedDay(practice, LONG_NAME);
  await app.signIn(practice.members.secondProvider.user.email);
  await kit.sendSignal(72, -20, -10);
  await kit.sendSignal(112, -3);
  await app.openChart(LONG_NAME);
  await app.getButton(/^Start anesthesia at/).waitFor();
  await app.saveScreenshot('kit-start-prompt');
  await saveQueryStates(app, 'kit-in-use', '**/trend?*', () =>
    app.pressButtons(/In use by another case/),
  );
  await app.getButton('Take over').waitFor();
  await app.saveScreenshot('kit-in-use');
  await app.closeSheet();
  await kit.sendSignal(78, -9, -4);
  await app.pressButtons(/In use by another case/);
  await app.getButton('One minute earlier').waitFor();
  await app.saveScreenshot('kit-in-use-no-gap');
  await app.pressButtons('End that case');
  await app.getButton('Connect').waitFor();
  await app.getButton('One minute earlier').waitFor();
  await app.saveScreenshot('kit-connect');
});

test('connected kit', async ({ app, practice }) => {
  const { kit, currentCase, nextCase } = await createSharedDay(practice);
  await app.signIn(practice.members.provider.user.email);
  await kit.sendSignal(88, -24);
  await app.openChart('Maya Torres');
  await app.pressButtons(/^Kit 2/, /Adjust$/, 'One minute earlier');
  await app.saveScreenshot('kit-session-editor');
  await app.closeSheet();
  await app.setOffline(true);
  await app.saveScreenshot('kit-buffering');
  await app.pressButtons(/^Kit 2 · No network/);
  await app.saveScreenshot('kit-no-network');
  await app.closeSheet();
  await app.setOffline(false);
  await practice.startChart(nextCase);
  await practice.callApi('POST', `/kits/${kit.id}/takeover`, { chartId: nextCase.id });
  await app.getText(/took over/).waitFor();
  await app.saveScreenshot('kit-taken-over');
  await practice.callApi('POST', `/kits/${kit.id}/takeover`, { chartId: currentCase.id });
  await practice.callApi('POST', `/kits/${kit.id}/end-case`, { chartId: currentCase.id });
  await app.getText('Confirm the end time').waitFor();
  await app.saveScreenshot('kit-proposed-end');
});

test('choosing a kit', async ({ app, practice }) => {
  await practice.startChart(await createCase(practice, 'Maya Torres'));
  const kit = await TestKit.create(practice);
  const office = await practice.callApi<{ id: string }>('POST', '/offices', {
    name: 'Lakeside Oral Surgery',
    timezone: 'UTC',
  });
  await practice.callApi('POST', '/kits', { name: 'Travel kit', officeId: office.id });
  await app.signIn(practice.members.provider.user.email);
  await kit.sendSignal(88, -5);
  await app.openChart('Maya Torres');
  await app.getButton('Connect Kit 2').waitFor();
  await app.saveScreenshot('kit-ownership-check');
  await app.pressButtons(/Tap to connect/, 'Use another kit');
  await app.saveScreenshot('kit-list');
  await app.pressButtons('Move Travel kit here');
  await app.getText('Travel kit is offline').waitFor();
  await app.saveScreenshot('kit-offline');
});

test('kit settings', async ({ app, practice }) => {
  await practice.getOffice();
  await saveQueryStates(app, 'kits', '**/kits', async () => {
    await app.signIn(practice.members.provider.user.email);
    await app.openTab('Settings');
    await app.pressButtons(/^Vitals kits/);
  });
  await app.getText('No kits yet').waitFor();
  await app.saveScreenshot('kits-empty');
  await app.pressButtons('Add kit', 'Save');
  await app.saveScreenshot('kits-editor');
  await app.getField('Name').fill('Operatory 2 Philips Efficia travel kit B');
  await app.pressButtons('Save');
  await app.getButton('Done').waitFor();
  await app.saveScreenshot('kits-token');
  await app.pressButtons('Done', /^Operatory 2/);
  await app.saveScreenshot('kits-actions');
  await app.pressButtons('Issue a new token', 'Issue token', 'Done', /^Operatory 2/, 'Revoke');
  await app.getText(/^Revoke Operatory/).waitFor();
  await app.pressButtons('Revoke');
  await app.getText('Revoked').waitFor();
  await app.saveScreenshot('kits-list');
  await app.setOffline(true);
  await app.getText(/^You're offline/).waitFor();
  await app.getText('Revoked').waitFor();
  await app.saveScreenshot('kits-offline');
});
