import { execFileSync } from 'node:child_process';

import type { Patient } from '../../src/domain/types';
import type { AppDriver } from '../support/AppDriver';
import { runOnDevice, waitForIdleLock } from '../support/fakeDevice';
import { expect, test } from '../support/fixtures';
import { KioskDriver } from '../support/KioskDriver';

/** Prints the name of each entry of the ZIP on standard input, after decoding the entry. */
const OPEN_ENTRIES_SCRIPT = `
import io, sys, zipfile, pypdf, PIL.Image
archive = zipfile.ZipFile(io.BytesIO(sys.stdin.buffer.read()))
for name in sorted(archive.namelist()):
    content = io.BytesIO(archive.read(name))
    pypdf.PdfReader(content).pages[0] if name.endswith(".pdf") else PIL.Image.open(content).load()
    print(name)
`;

function openZipEntries(input: Buffer): string[] {
  const output = execFileSync('server/.venv/bin/python', ['-c', OPEN_ENTRIES_SCRIPT], { input });
  return output.toString().trim().split('\n');
}

async function startIntake(app: AppDriver, email: string): Promise<void> {
  await app.signIn(email);
  await app.openDrawer('Maya Torres');
  await app.pressButtons('Start intake');
}

let patient: Patient;

test.beforeEach(async ({ practice }) => {
  patient = await practice.createPatient({ dobConfirmed: true });
  await practice.createAppointment({ patientId: patient.id });
});

test('signed forms lead to approved considerations and a ZIP whose files open', async ({
  app,
  practice,
}) => {
  await startIntake(app, practice.members.provider.user.email);

  await new KioskDriver(app).completeForms(patient.dob);
  await app.pressButtons('Unlock');
  await expect(app.getText('Insurance card front.jpg')).toBeVisible();
  const { content } = await app.receiveSharedFile('Download all');
  await app.pressButtons('Review and approve', 'Approve');

  await expect(app.getText(/^Approved by/)).toBeVisible();
  await expect(app.getText(/^Albuterol/)).toBeVisible();
  expect(openZipEntries(content)).toEqual([
    'Anesthesia consent.pdf',
    'Financial agreement.pdf',
    'Health history.pdf',
    'Insurance card front.jpg',
    'Privacy notice.pdf',
  ]);
});

test('with the camera denied, a parent who reads Spanish picks a photo', async ({
  app,
  practice,
}) => {
  const kiosk = new KioskDriver(app, 'es');
  await startIntake(app, practice.members.officeStaff.user.email);
  await runOnDevice(app, 'camera.setAccessGranted(false)');
  await app.pressButtons('Español');

  await kiosk.completeForms(patient.dob, async () => {
    const buffer = await app.page.screenshot();
    const [chooser] = await Promise.all([
      app.page.waitForEvent('filechooser'),
      kiosk.requestPhoto(),
    ]);
    await chooser.setFiles({ name: 'card.png', mimeType: 'image/png', buffer });
  });
  await app.pressButtons('Unlock');

  await expect(app.getText('Insurance card front.jpg')).toBeVisible();
  await expect(app.getText('Elena Torres (mother)')).toBeVisible();
});

test('forms signed offline survive a restart and upload later', async ({ app, practice }) => {
  const preload = app.page.waitForResponse('**/patients/*/intake');
  await app.signIn(practice.members.anesAssistant.user.email);
  await preload;
  await app.page.waitForFunction('Object.keys(localStorage).join().includes("consentTexts")');
  await app.setOffline(true);
  await app.openDrawer('Maya Torres');
  await app.pressButtons('Start intake');

  await new KioskDriver(app).completeForms(patient.dob);
  await app.restartApp();
  await expect(app.getText('Intake waiting to upload')).toBeVisible();
  await expect(app.getText('New allergy: Amoxicillin')).toBeVisible();
  await app.setOffline(false);

  await expect(app.getText('Allergy: Amoxicillin')).toBeVisible();
  await expect(app.getText('Intake waiting to upload')).toBeHidden();
  expect(await practice.callApi('GET', `/patients/${patient.id}/files`)).toHaveLength(5);
});

test('Pre-op says that the considerations omit forms signed offline', async ({ app, practice }) => {
  await startIntake(app, practice.members.provider.user.email);
  await app.getText('Step 1 of 8').waitFor();
  await app.setOffline(true);
  await new KioskDriver(app).completeForms(patient.dob);

  await app.pressButtons('Unlock', 'Start chart');
  await app.openTab('Pre-op');

  await expect(app.getButton(/The new intake isn't included yet/)).toBeVisible();
});

test('a draft survives the idle lock and a restart', async ({ app, practice }) => {
  await app.page.clock.install();
  await startIntake(app, practice.members.anesAssistant.user.email);
  await new KioskDriver(app).fillSigner();

  await waitForIdleLock(app);
  await app.restartApp();
  await app.openDrawer('Maya Torres');
  await app.pressButtons('Resume intake');

  await expect(app.getField('Your full name')).toHaveValue('Elena Torres');
});
