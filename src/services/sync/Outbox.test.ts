import { waitFor } from '@testing-library/react-native';

import { createFakePlatform } from '../../../dev/fakes/platform';
import { buildChart, buildUser } from '../../../test/fixtures';
import { createPracticeApi } from '../../../test/renderApp';
import { startRuntime } from '../../../test/startRuntime';

const TARGET = { chartId: 'case-1', patientId: 'patient-1' };
const OPERATIONS_ROUTE = 'POST /charts/case-1/operations';

const buildNoteEdit = notes => ({ type: 'updateFields', fields: { notes } });
const getOutboxState = runtime => runtime.store.getState().outbox;
const waitUntilEmpty = runtime =>
  waitFor(() => expect(getOutboxState(runtime).entries).toEqual([]));

let api;
let platform;

function listSentNotes() {
  return api
    .listBodies(OPERATIONS_ROUTE)
    .map(body => body.operations.map(operation => operation.fields.notes));
}

async function queueOfflineEdit(notes) {
  platform.setOnline(false);
  const runtime = await startRuntime(platform);
  runtime.outbox.enqueueEdits(TARGET, [buildNoteEdit(notes)]);
  await waitFor(async () =>
    expect(await platform.secureStorage.getItem('outbox.user-1.0')).not.toBeNull(),
  );
  return runtime;
}

beforeEach(() => {
  platform = createFakePlatform();
  api = createPracticeApi()
    .setResponse(OPERATIONS_ROUTE, { version: 2, rejections: [] })
    .setResponse('GET /charts/case-1', buildChart());
});

test('edits made offline are sent in order, in one batch, on reconnecting', async () => {
  const runtime = await queueOfflineEdit('first');
  runtime.outbox.enqueueEdits(TARGET, [buildNoteEdit('second')]);

  platform.setOnline(true);
  await waitUntilEmpty(runtime);

  expect(listSentNotes()).toEqual([['first', 'second']]);
});

test('an unsent edit survives signing out and in again', async () => {
  await (await queueOfflineEdit('kept')).session.signOut();

  platform.setOnline(true);
  await waitUntilEmpty(await startRuntime(platform));

  expect(listSentNotes()).toEqual([['kept']]);
});

test("one user's unsent edits never reach the next user", async () => {
  await (await queueOfflineEdit('private')).session.signOut();

  const nextRuntime = await startRuntime(platform, buildUser({ id: 'user-2' }));

  expect(getOutboxState(nextRuntime).entries).toEqual([]);
});

test('a stored edit is ciphertext', async () => {
  await queueOfflineEdit('Maya Torres');

  const record = await platform.secureStorage.getItem('outbox.user-1.0');

  expect(atob(record)).not.toContain('Maya');
});

test('an edit whose response is lost is sent again with the same id', async () => {
  const runtime = await startRuntime(platform);
  api.dropRequests(OPERATIONS_ROUTE);

  runtime.outbox.enqueueEdits(TARGET, [buildNoteEdit('once')]);
  await waitFor(() => expect(getOutboxState(runtime).isStalled).toBe(true));

  const [firstBody, secondBody] = api.listBodies(OPERATIONS_ROUTE);
  expect(secondBody).toEqual(firstBody);
});

test('a rejected edit stays in the outbox and does not block the next one', async () => {
  const runtime = await startRuntime(platform);
  api.setResponse(OPERATIONS_ROUTE, ({ body }) => ({
    version: 2,
    rejections: [{ operationId: body.operations[0].id, code: 'endBeforeStart' }],
  }));

  runtime.outbox.enqueueEdits(TARGET, [buildNoteEdit('rejected'), buildNoteEdit('accepted')]);

  await waitFor(() =>
    expect(getOutboxState(runtime).entries).toMatchObject([
      { sequenceNumber: 0, rejectionCode: 'endBeforeStart' },
    ]),
  );
});

test('a server fault on one chart does not hold back another chart', async () => {
  const runtime = await startRuntime(platform);
  api.setProblem('POST /charts/case-2/operations', 500, 'serverError');

  runtime.outbox.enqueueEdits({ ...TARGET, chartId: 'case-2' }, [buildNoteEdit('faulty')]);
  runtime.outbox.enqueueEdits(TARGET, [buildNoteEdit('delivered')]);

  await waitFor(() =>
    expect(getOutboxState(runtime).entries).toMatchObject([{ chartId: 'case-2' }]),
  );
});

test('an expired session is renewed and the edit is delivered', async () => {
  const runtime = await startRuntime(platform);
  api.setProblem(OPERATIONS_ROUTE, 401, 'sessionExpired').setResponse('POST /auth/unlock', () => {
    api.setResponse(OPERATIONS_ROUTE, { version: 2, rejections: [] });
    return { sessionToken: 'session-2', user: buildUser() };
  });

  runtime.outbox.enqueueEdits(TARGET, [buildNoteEdit('delayed')]);
  await waitUntilEmpty(runtime);

  expect(api.listBodies('POST /auth/unlock')).toEqual([{ deviceToken: 'device-1' }]);
});

test('an edit that the device failed to store is stored by the next flush', async () => {
  platform.setOnline(false);
  const runtime = await startRuntime(platform);
  jest.spyOn(platform.secureStorage, 'setItem').mockRejectedValueOnce(new Error('Write failed'));

  runtime.outbox.enqueueEdits(TARGET, [buildNoteEdit('kept')]);
  await jest.advanceTimersByTimeAsync(15_000);
  runtime.stopRuntime();

  expect(getOutboxState(await startRuntime(platform)).entries).toHaveLength(1);
});

test('an edit that is saved during sign-out is sent after the next sign-in', async () => {
  const runtime = await startRuntime(platform);
  await runtime.session.signOut();

  runtime.outbox.enqueueEdits(TARGET, [buildNoteEdit('last')]);
  await waitUntilEmpty(await startRuntime(platform));

  expect(listSentNotes()).toEqual([['last']]);
});

test('an outbox that was restored without its key does not block sign-in', async () => {
  (await queueOfflineEdit('unreadable')).stopRuntime();
  await platform.keyStorage.clear();

  const { session } = await startRuntime(platform);

  expect(session.isUnlocked()).toBe(true);
});

test("a refusal that arrives after the next sign-in keeps that sign-in's edits", async () => {
  api.stallRequests(OPERATIONS_ROUTE);
  const firstRuntime = await startRuntime(platform);
  firstRuntime.outbox.enqueueEdits(TARGET, [buildNoteEdit('first')]);
  await firstRuntime.session.signOut();
  platform.setOnline(false);
  const secondRuntime = await startRuntime(platform);
  secondRuntime.outbox.enqueueEdits(TARGET, [buildNoteEdit('second')]);

  api.setProblem(OPERATIONS_ROUTE, 409, 'patientMismatch');
  await jest.advanceTimersByTimeAsync(20_000);
  secondRuntime.stopRuntime();

  expect(getOutboxState(await startRuntime(platform)).entries).toHaveLength(2);
});

test('a failed read of the key leaves the stored edits for the next sign-in', async () => {
  (await queueOfflineEdit('kept')).stopRuntime();
  const readKey = platform.keyStorage.getItem.bind(platform.keyStorage);
  const keySpy = jest
    .spyOn(platform.keyStorage, 'getItem')
    .mockImplementation(name =>
      name === 'outbox.user-1.key' ? Promise.reject(new Error('Read failed')) : readKey(name),
    );
  await expect(startRuntime(platform)).rejects.toThrow('Read failed');
  keySpy.mockRestore();

  expect(getOutboxState(await startRuntime(platform)).entries).toHaveLength(1);
});
