import { waitFor } from '@testing-library/react-native';

import { createFakePlatform } from '../../../dev/fakes/platform';
import { buildUser } from '../../../test/fixtures';
import { buildSignedDraft } from '../../../test/fixtures/intake';
import { createPracticeApi } from '../../../test/renderApp';
import { launchRuntime, startRuntime } from '../../../test/startRuntime';

const PHOTO = 'cGhvdG8gb2YgYSBjYXJk';

let api;
let platform;
let runtime;

const listIntakes = ({ store }) => store.getState().intake.localIntakes;
const waitForUpload = () =>
  waitFor(async () => expect(await platform.intakeStorage.getAllKeys()).toEqual([]));

async function submitIntake() {
  const idFront = await runtime.intakeQueue.savePhoto('intake-1', PHOTO);
  await runtime.intakeQueue.submitDraft(buildSignedDraft({ photoIds: { idFront } }));
  await runtime.intakeQueue.flushIntakes();
}

async function submitOfflineAndSignOut() {
  platform.setOnline(false);
  await submitIntake();
  await runtime.session.signOut();
  runtime.stopRuntime();
  platform.setOnline(true);
}

beforeEach(async () => {
  api = createPracticeApi().setResponse('POST /intakes', {}).setResponse('POST /files', {});
  platform = createFakePlatform();
  runtime = await startRuntime(platform);
});

test('an uploaded intake leaves nothing on the device', async () => {
  await submitIntake();

  expect(await platform.intakeStorage.getAllKeys()).toEqual([]);
});

test('answers and photos are stored as ciphertext', async () => {
  platform.setOnline(false);
  await submitIntake();

  const keys = await platform.intakeStorage.getAllKeys();
  const records = await Promise.all(keys.map(key => platform.intakeStorage.getItem(key)));

  expect(records.map(record => record.includes('Torres') || record.includes(PHOTO))).toEqual([
    false,
    false,
  ]);
});

test('a draft is not uploaded', async () => {
  await runtime.intakeQueue.saveIntake(buildSignedDraft());

  await runtime.intakeQueue.flushIntakes();

  expect(api.listRequests('POST /intakes')).toEqual([]);
});

test('an intake signed offline uploads when the network returns', async () => {
  platform.setOnline(false);
  await submitIntake();

  platform.setOnline(true);
  await waitForUpload();

  expect(api.listBodies('POST /intakes')).toMatchObject([{ patientId: 'patient-1' }]);
});

test('an intake uploads with its photo after a restart and an unlock', async () => {
  platform.setOnline(false);
  await submitIntake();
  runtime.stopRuntime();
  platform.setOnline(true);

  await (await launchRuntime(platform)).session.unlockSession();
  await waitForUpload();

  expect(api.listRequests('POST /files')).toHaveLength(1);
});

test('an intake that met an expired session uploads under the same id after the next unlock', async () => {
  runtime.session.lockSession();
  api.setProblem('POST /intakes', 401, 'sessionExpired');
  await submitIntake();
  api.setResponse('POST /intakes', {});

  await runtime.session.unlockSession();
  await waitForUpload();

  const [first, second] = api.listBodies('POST /intakes');
  expect(second).toEqual(first);
});

test("a colleague's sign-in uploads an intake that outlived a sign-out", async () => {
  await submitOfflineAndSignOut();

  await startRuntime(platform, buildUser({ id: 'user-2' }));
  await waitForUpload();

  expect(api.listRequests('POST /intakes')).toHaveLength(1);
});

test("another organization's user does not get the intake", async () => {
  await submitOfflineAndSignOut();

  const otherRuntime = await startRuntime(platform, buildUser({ id: 'user-2', orgId: 'org-2' }));

  expect(listIntakes(otherRuntime)).toEqual([]);
});

test('a refused intake stays on the device with its reason', async () => {
  api.setProblem('POST /intakes', 422, 'guardianRequired');

  await submitIntake();

  expect(listIntakes(runtime)).toMatchObject([{ refusalCode: 'guardianRequired' }]);
});

test('an intake whose photo met a server error stays pending', async () => {
  api.setProblem('POST /files', 500, 'serverError');

  await submitIntake();

  expect(listIntakes(runtime)).toMatchObject([{ refusalCode: null }]);
});
