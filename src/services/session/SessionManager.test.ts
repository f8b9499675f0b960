import { buildUser } from '../../../test/fixtures';
import { createPracticeApi } from '../../../test/renderApp';
import { launchRuntime, startRuntime } from '../../../test/startRuntime';
import { HOUR_MS } from '../../domain/time';
import { sendRequest } from '../../network/httpClient';
import { getCurrentTime } from '../../network/serverClock';

let api;
let runtime;

const getStatus = () => runtime.store.getState().session.status;
const fetchKits = () => sendRequest({ url: '/kits' }).catch(error => error.code);
const listKitTokens = () => api.listRequests('GET /kits').map(request => request.authorization);

async function restartOffline(hourCount) {
  runtime.stopRuntime();
  runtime.platform.setOnline(false);
  api.dropRequests('POST /auth/unlock');
  jest.setSystemTime(Date.now() + hourCount * HOUR_MS);
  runtime = await launchRuntime(runtime.platform);
}

async function signInNextUser() {
  await runtime.session.signOut();
  const { session } = await launchRuntime(runtime.platform);
  const user = buildUser({ id: 'user-2' });
  await session.completeSignIn({ sessionToken: 'next-user', deviceToken: 'device-2', user });
}

beforeEach(async () => {
  api = createPracticeApi().setResponse('POST /auth/sign-out', null);
  runtime = await startRuntime();
  await runtime.session.reportActivity();
});

describe('renewal', () => {
  beforeEach(() => {
    api.setProblem('GET /kits', 401, 'sessionExpired');
  });

  test('unlocking trades the device token for a new session', async () => {
    runtime.session.lockSession();

    await runtime.session.unlockSession();
    await jest.advanceTimersByTimeAsync(0);

    expect(runtime.session.getSessionToken()).toBe('session-2');
  });

  test('a locked app does not renew an expired session', async () => {
    runtime.session.lockSession();

    await fetchKits();

    expect(api.listBodies('POST /auth/unlock')).toEqual([]);
  });

  test('a locked app with an active case renews an expired session', async () => {
    runtime.session.setCaseExpiry(getCurrentTime() + HOUR_MS);
    runtime.session.lockSession();

    await fetchKits();

    expect(listKitTokens()).toEqual(['Bearer session-1', 'Bearer session-2']);
  });

  test('a locked app stops renewing when its case ends', async () => {
    runtime.session.setCaseExpiry(getCurrentTime() + HOUR_MS);
    runtime.session.lockSession();
    runtime.session.setCaseExpiry(null);

    await fetchKits();

    expect(api.listBodies('POST /auth/unlock')).toEqual([]);
  });
});

describe('unlocking', () => {
  test('concurrent unlocks share one prompt', async () => {
    runtime.session.lockSession();
    runtime.platform.biometrics.promptCount = 0;

    await Promise.all([runtime.session.unlockSession(), runtime.session.unlockSession()]);

    expect(runtime.platform.biometrics.promptCount).toBe(1);
  });

  test('the app unlocks offline 71 hours after the last server contact', async () => {
    await restartOffline(71);

    await runtime.session.unlockSession();

    expect(getStatus()).toBe('unlocked');
  });

  test.each([73, -2])(
    'an offline unlock is refused after the clock moves %d hours',
    async hourCount => {
      await restartOffline(hourCount);

      await expect(runtime.session.unlockSession()).rejects.toMatchObject({
        code: 'offlineLimitExceeded',
      });
      expect(getStatus()).toBe('locked');
    },
  );

  test('each server contact restarts the 72 hours', async () => {
    jest.setSystemTime(Date.now() + 48 * HOUR_MS);
    await fetchKits();
    await restartOffline(48);

    await runtime.session.unlockSession();

    expect(getStatus()).toBe('unlocked');
  });

  test('the app unlocks online after 72 hours', async () => {
    await restartOffline(73);
    api.setResponse('POST /auth/unlock', { sessionToken: 'session-2', user: buildUser() });

    await runtime.session.unlockSession();

    expect(getStatus()).toBe('unlocked');
  });

  test('the 72 hours never run out in the middle of a case', async () => {
    runtime.session.setCaseExpiry(getCurrentTime() + 80 * HOUR_MS);
    await restartOffline(73);

    await runtime.session.unlockSession();

    expect(getStatus()).toBe('unlocked');
  });

  test('a secret that is gone at launch ends the session', async () => {
    await runtime.platform.biometrics.removeSecret();

    await restartOffline(1);

    expect(runtime.onSessionEnded.mock.calls).toEqual([['secretInvalidated']]);
  });

  test('an invalidated secret leaves the outbox for the next sign-in', async () => {
    runtime.platform.setOnline(false);
    runtime.outbox.enqueueRequests({ chartId: 'case-1', patientId: 'patient-1' }, [
      { kind: 'openChart' },
    ]);
    runtime.session.lockSession();
    await runtime.platform.biometrics.removeSecret();

    await runtime.session.unlockSession();
    const { store } = await startRuntime(runtime.platform);

    expect(store.getState().outbox.entries).toMatchObject([{ chartId: 'case-1' }]);
  });
});

describe('signing out', () => {
  test('revocation wipes the cache', async () => {
    await runtime.platform.cacheStorage.setItem('chart', 'ciphertext');
    api.setProblem('GET /kits', 401, 'deviceRevoked');

    await fetchKits();
    await jest.advanceTimersByTimeAsync(0);

    expect(await runtime.platform.cacheStorage.getAllKeys()).toEqual([]);
  });

  test('sign-out removes temporary files', async () => {
    const removeTemporaryFiles = jest.spyOn(runtime.platform.files, 'removeTemporaryFiles');

    await runtime.session.signOut();

    expect(removeTemporaryFiles).toHaveBeenCalledTimes(1);
  });

  test('sign-out waits at most 2 seconds for the server', async () => {
    api.stallRequests('POST /auth/sign-out');

    void runtime.session.signOut();
    await jest.advanceTimersByTimeAsync(2000);

    expect(runtime.onSessionEnded.mock.calls).toEqual([['requested']]);
  });

  test("a signed-out user's request is never retried with the next user's token", async () => {
    api.stallRequests('GET /kits');
    void fetchKits();

    await signInNextUser();
    await jest.advanceTimersByTimeAsync(40_000);

    expect(listKitTokens()).toEqual(['Bearer session-1', 'Bearer session-1']);
  });

  test('a response that arrives after sign-out is discarded', async () => {
    api.dropRequests('GET /kits');
    const result = fetchKits();
    await signInNextUser();

    api.setResponse('GET /kits', []);
    await jest.advanceTimersByTimeAsync(1000);

    expect(await result).toBe('signedOut');
  });
});
