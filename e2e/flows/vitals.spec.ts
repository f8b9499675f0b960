import { expect, test } from '../support/fixtures';
import { TestKit } from '../support/TestKit';
import { getColumnLabel, getTimeFromNow } from '../support/times';

let kit: TestKit;
let chartId: string;

test.beforeEach(async ({ app, practice }) => {
  const appointment = await practice.createAppointment();
  chartId = appointment.id;
  await practice.startChart(appointment);
  kit = await TestKit.create(practice);
  await kit.connectChart(chartId, getTimeFromNow(-20));
  await app.signIn(practice.members.provider.user.email);
  await app.openChart('Maya Torres');
});

test('held readings and implausible temperatures are not charted', async ({ app }) => {
  await kit.sendReadings(
    { kind: 'hr', value: 72, held: true },
    { kind: 'temp', value: 50 },
    { kind: 'spo2', value: 99 },
  );

  await expect(app.getButton(/^SpO₂ at .*: 99$/)).toBeVisible();
  await expect(app.getButton(/^(HR|Temp) at .*: \d/)).toBeHidden();
});

test('a late reading does not overwrite a newer value in its column', async ({ app }) => {
  const earlierTime = getTimeFromNow(-10);
  const laterTime = new Date(Date.parse(earlierTime) + 30_000).toISOString();
  await kit.sendReadings({ kind: 'hr', value: 80, measuredAt: laterTime });

  await kit.sendReadings(
    { kind: 'hr', value: 72, measuredAt: earlierTime },
    { kind: 'rr', value: 18, measuredAt: earlierTime },
  );

  await expect(app.getButton(`Resp at ${getColumnLabel(earlierTime)}: 18`)).toBeVisible();
  await expect(app.getButton(`HR at ${getColumnLabel(earlierTime)}: 80`)).toBeVisible();
});

test('SV in an EtCO2 cell is saved', async ({ app, practice }) => {
  await app.pressButtons(/^EtCO₂ at/, 'SV', 'Save');

  await expect(app.getButton(/^EtCO₂ at .*: SV/)).toBeVisible();
  await expect
    .poll(async () => (await practice.getChart(chartId)).vitalReadings)
    .toMatchObject([{ kind: 'etco2', flag: 'sv', source: 'manual' }]);
});

test('letters in an EtCO2 cell are rejected with the reason', async ({ app }) => {
  await app.pressButtons(/^EtCO₂ at/);
  await app.getField('EtCO₂').fill('abc');
  await app.pressButtons('Save');

  await expect(app.getText('Enter a number, + or SV.')).toBeVisible();
});
