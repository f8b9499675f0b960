import { runOnDevice } from '../support/fakeDevice';
import { expect, test } from '../support/fixtures';
import { TestKit } from '../support/TestKit';
import { getTimeFromNow } from '../support/times';

test('a reading reaches the lock-screen card in the background', async ({ app, practice }) => {
  const appointment = await practice.createAppointment();
  await practice.startChart(appointment);
  const kit = await TestKit.create(practice);
  await kit.connectChart(appointment.id, getTimeFromNow(-20));
  await app.signIn(practice.members.provider.user.email);
  await app.getText('Maya Torres').waitFor();
  await runOnDevice(app, 'setInBackground(true)');

  await kit.sendReadings({ kind: 'hr', value: 72 });

  await expect
    .poll(() => runOnDevice(app, 'notifier.cardStates.at(-1)?.vitals'))
    .toEqual([{ row: 'hr', label: 'HR', value: '72' }]);
});
