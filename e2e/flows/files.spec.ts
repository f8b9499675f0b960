import { expect, test } from '../support/fixtures';
import { addFile } from '../support/patientFiles';

const PDF_CONTENT = Buffer.from('%PDF-1.7 Referral');

test('a file uploads after a dropped connection, and downloads unchanged', async ({
  app,
  practice,
}) => {
  const { patientId } = await practice.createAppointment();
  await app.signIn(practice.members.anesAssistant.user.email);
  await app.openDrawer('Maya Torres');
  await addFile(app, 'Notes.pdf', Buffer.from('Plain text'));
  await expect(app.getText(/Only JPEG, PNG, HEIC and PDF files can be added/)).toBeVisible();

  await app.setOffline(true);
  await addFile(app, 'Referral.PDF', PDF_CONTENT);
  await expect(app.getText("Couldn't confirm that Referral.PDF was added")).toBeVisible();
  await app.setOffline(false);
  await app.pressButtons('Try again');
  const file = await app.receiveSharedFile('Download Referral.pdf');

  expect(file).toEqual({ name: 'Referral.pdf', content: PDF_CONTENT });
  expect(await practice.callApi('GET', `/patients/${patientId}/files`)).toHaveLength(1);
});
