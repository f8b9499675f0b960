import { test } from '../support/fixtures';
import { getTimeFromNow } from '../support/times';

test('sending a chart', async ({ app, practice }) => {
  await practice.startChart(await practice.createAppointment(), { anesEnd: getTimeFromNow(-2) });
  await app.signIn(practice.members.provider.user.email);
  await app.openChart('Maya Torres');
  await app.pressButtons('Chart actions', 'Review and send');
  await app.selectOption(/Send anyway/);
  await app.saveScreenshot('send-review');
  await app.pressButtons('Send chart');
  await app.getText('Chart sent').waitFor();
  await app.saveScreenshot('send-sent');
});
