import type { AppDriver } from '../support/AppDriver';
import { buildDoseEdit, createSentCase } from '../support/finishedCases';
import { expect, getSeededEmail, test } from '../support/fixtures';
import { LONG_NAME } from '../support/names';
import { saveQueryStates } from '../support/queryStates';
import { createTemplate } from '../support/templates';
import { TestKit } from '../support/TestKit';
import { getTimeFromNow } from '../support/times';

async function captureSheet(
  app: AppDriver,
  name: string,
  ...buttons: (string | RegExp)[]
): Promise<void> {
  await app.pressButtons(...buttons);
  await app.saveScreenshot(name);
  await app.closeSheet();
}

async function captureSection(app: AppDriver, name: string, text: string): Promise<void> {
  await app.getText(text).evaluate(element => element.scrollIntoView({ block: 'center' }));
  await app.saveScreenshot(name);
}

test.describe('the seeded day', () => {
  // In parallel, the second sign-in code would replace the first.
  test.describe.configure({ mode: 'default' });

  test('case in progress', async ({ app }) => {
    await app.signIn(getSeededEmail('provider'));
    await app.openChart('Maya Torres');
    await app.getButton(/Live/).waitFor();
    await app.saveScreenshot('chart-intraop');
    await captureSheet(app, 'chart-cell-keypad', /^EtCO₂ at .*: \d/);
    await captureSheet(app, 'chart-cell-pressure', /^BP at .*: \d/);
    await captureSheet(app, 'chart-drug-picker', 'Drug');
    await captureSheet(app, 'chart-drug-bolus', /^Propofol \d/);
    await captureSheet(app, 'chart-drug-keypad', /^Propofol \d/, /Type an amount$/, '2', '5');
    await captureSheet(app, 'chart-drug-time', /^Propofol \d/, /^Given/);
    await captureSheet(app, 'chart-drug-local', 'Drug', 'Lidocaine 2%', 'Increase', 'Increase');
    await captureSheet(app, 'chart-events', 'Event');
    await captureSheet(app, 'chart-event-details', 'Event', /^\d+ Airway placed/);
    await captureSheet(app, 'chart-end-time', 'End time');
    await app.pressButtons(/^Propofol \d/);
    for (const option of ['Infusion', '125', 'Ends at']) {
      await app.selectOption(option);
    }
    await captureSheet(app, 'chart-drug-infusion');
    await app.openTab('General');
    await app.saveScreenshot('chart-general');
    await captureSheet(app, 'chart-templates', /^Template/);
    await app.openTab('Pre-op');
    await app.saveScreenshot('chart-preop');
    await captureSection(app, 'chart-preop-vitals', 'Baseline vitals');
    await captureSection(app, 'chart-preop-checklist', 'Consults');
    await app.openTab('Post-op');
    await app.saveScreenshot('chart-postop-throat-pack');
  });

  test('recovery', async ({ app }) => {
    await app.signIn(getSeededEmail('provider'));
    await app.openChart('Noah Bennett');
    await app.saveScreenshot('chart-postop');
    await captureSheet(app, 'chart-score', /of 10$/);
    await captureSection(app, 'chart-postop-discharge', 'Hydrated');
  });
});

test('chart states', async ({ app, practice }) => {
  const patient = await practice.createPatient({
    name: LONG_NAME,
    allergies: ['penicillin', 'latex', 'Zofran'],
  });
  const appointment = await practice.createAppointment({ patientId: patient.id });
  await createTemplate(practice);
  await app.signIn(practice.members.provider.user.email);
  await app.openChart(LONG_NAME);
  await app.saveScreenshot('chart-new');
  await app.pressButtons('Chart actions', /^Edit history/);
  await app.saveScreenshot('history-empty');
  await app.pressButtons('Back');
  await app.pressButtons(/^Template/);
  await app.selectOption(/^Pediatric/);
  await app.saveScreenshot('chart-allergy-question');
  await app.pressButtons(/anyway$/);
  await app.openTab('Intra-op');
  await app.saveScreenshot('chart-intraop-empty');
  await captureSheet(app, 'chart-drug-pending', /^Ondansetron(?! at)/);
  await captureSheet(app, 'chart-start-time', 'Start');
  await captureSheet(app, 'chart-drug-picker-long-name', 'Drug');
  await captureSheet(app, 'chart-cell-future', /^HR at/);

  await practice.startChart(appointment);
  const kit = await TestKit.create(practice);
  await kit.connectChart(appointment.id, getTimeFromNow(-20));
  const measuredAt = getTimeFromNow(-8);
  await kit.sendReadings(
    { kind: 'hr', value: 58, measuredAt },
    { kind: 'sbp', value: 104, measuredAt },
    { kind: 'dbp', value: 62, measuredAt },
    { kind: 'spo2', value: 100, measuredAt },
  );
  await app.getButton(/^HR at .*: 58/).waitFor();
  await app.setOffline(true);
  await app.pressButtons('Fill empty cells with defaults');
  await captureSection(app, 'chart-offline-defaults', 'Temp');
});

test('an assistant charts a long case', async ({ app, practice }) => {
  const appointment = await practice.createAppointment();
  await practice.startChart(appointment, { anesStart: getTimeFromNow(-45) });
  await practice.editChart(
    appointment.id,
    ...[-44, -36, -28, -19, -11, -4].map(minuteCount =>
      buildDoseEdit({
        drug: 'Propofol',
        category: 'induction',
        amount: 20,
        start: getTimeFromNow(minuteCount),
      }),
    ),
  );
  await app.signIn(practice.members.anesAssistant.user.email);
  await app.openChart('Maya Torres');
  await captureSheet(app, 'chart-drug-many-doses', /^Propofol \d/);
  await captureSheet(app, 'chart-drug-editing', /^Propofol \d/, /^\d+:\d+ 20 mg/);
  await app.pressButtons('Drug');
  await app.page.getByLabel('Search drugs').fill('propafol');
  await captureSheet(app, 'chart-drug-no-match');
  await captureSheet(app, 'kit-none', /No kit connected/);

  await app.setOffline(true);
  await app.pressButtons('End time', /^Set \d/);
  await practice.editChart(appointment.id, {
    type: 'updateFields',
    fields: { anesStart: getTimeFromNow(5) },
  });
  await app.setOffline(false);
  await app.getText("1 change wasn't saved").waitFor();
  await app.saveScreenshot('chart-rejected');
  await captureSheet(app, 'chart-rejected-sheet', 'Review');
});

test('a sent chart', async ({ app, practice }) => {
  const { id } = await createSentCase(practice);
  await saveQueryStates(app, 'chart', `**/charts/${id}`, async () => {
    await app.signIn(practice.members.provider.user.email);
    await app.openDrawer('Maya Torres');
    await app.pressButtons('Open chart');
  });
  await app.getButton(/^Signed and locked/).waitFor();
  await app.saveScreenshot('chart-sent');
  await app.openTab('General');
  await app.getText('Jordan Lee').waitFor();
  await expect(app.getText('Dr. Marcus Chen')).toBeHidden();
  await app.saveScreenshot('chart-sent-general');
});
