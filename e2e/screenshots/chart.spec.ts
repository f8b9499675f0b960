import { getSeededEmail, test } from '../support/fixtures';

test('case in progress', async ({ app }) => {
  await app.signIn(getSeededEmail('provider'));
  await app.openChart('Maya Torres');
  await app.getButton(/Live/).waitFor();
  await app.saveScreenshot('chart-intraop');
  for (const [name, buttons] of [
    ['chart-cell-keypad', [/^EtCO₂ at/]],
    ['chart-cell-pressure', [/^BP at .*: \d/]],
    ['chart-drug-picker', ['Drug']],
    ['chart-drug-bolus', [/^Propofol \d/]],
    ['chart-end-time', ['End time']],
    ['chart-menu', ['Chart actions']],
    ['kit-connected', [/Kit 2/]],
  ] as const) {
    await app.pressButtons(...buttons);
    await app.saveScreenshot(name);
    await app.closeSheet();
  }
  await app.openTab('General');
  await app.saveScreenshot('chart-general');
});
