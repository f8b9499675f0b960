import { createPracticeApi } from '../../../test/renderApp';
import { startRuntime } from '../../../test/startRuntime';
import { HOUR_MS, MINUTE_MS } from '../../domain/time';
import { getCurrentTime } from '../../network/serverClock';

let api;
let runtime;

const getSessionState = () => runtime.store.getState().session;
const advanceMinutes = minuteCount => jest.advanceTimersByTimeAsync(minuteCount * MINUTE_MS);
const startCase = () => runtime.session.setCaseExpiry(getCurrentTime() + HOUR_MS);

/** Moves the clock without running timers, as when the system suspends the app. */
function suspendApp(minuteCount) {
  runtime.platform.setInBackground(true);
  jest.setSystemTime(Date.now() + minuteCount * MINUTE_MS);
  runtime.platform.setInBackground(false);
}

beforeEach(async () => {
  api = createPracticeApi();
  runtime = await startRuntime();
  await runtime.session.renewSession();
});

test('15 idle minutes lock the app without a prompt', async () => {
  await advanceMinutes(15);

  expect(getSessionState()).toMatchObject({ status: 'locked', isPromptDue: false });
});

test('a touch restarts the idle timeout', async () => {
  await advanceMinutes(14);
  runtime.autoLock.recordActivity();
  await advanceMinutes(14);

  expect(getSessionState().status).toBe('unlocked');
});

test('a touch is reported to the server once', async () => {
  await advanceMinutes(2);
  runtime.autoLock.recordActivity();
  await advanceMinutes(10);

  expect(api.listRequests('GET /me')).toHaveLength(1);
});

test('an active case keeps the app unlocked', async () => {
  startCase();
  await advanceMinutes(50);

  expect(getSessionState().status).toBe('unlocked');
});

test('an active case is reported to the server every minute, also while locked', async () => {
  startCase();
  runtime.session.lockSession();
  await advanceMinutes(20);

  expect(api.listRequests('GET /me')).toHaveLength(20);
});

test('an expired case no longer counts as activity', async () => {
  startCase();
  await advanceMinutes(75);

  expect(getSessionState().status).toBe('locked');
});

test('resuming within 5 minutes needs no unlock', () => {
  suspendApp(4.9);

  expect(getSessionState()).toMatchObject({ status: 'unlocked', isPromptDue: false });
});

test('resuming after 5 minutes locks the app and prompts', () => {
  suspendApp(5);

  expect(getSessionState()).toMatchObject({ status: 'locked', isPromptDue: true });
});

test('an app that runs on in the background locks without a prompt', async () => {
  startCase();
  runtime.platform.setInBackground(true);
  await advanceMinutes(6);

  expect(getSessionState()).toMatchObject({ status: 'locked', isPromptDue: false });
});

test("the prompt's own app-state change causes no second prompt", async () => {
  runtime.session.lockSession();
  runtime.platform.biometrics.answerPrompt = async () => {
    runtime.platform.setInBackground(true);
    jest.setSystemTime(Date.now() + 6 * MINUTE_MS);
  };

  await runtime.session.unlockSession();
  runtime.platform.setInBackground(false);

  expect(getSessionState()).toMatchObject({ status: 'unlocked', isPromptDue: false });
});

test('unlocking restarts the idle timeout', async () => {
  await advanceMinutes(20);
  await runtime.session.unlockSession();
  await advanceMinutes(14);

  expect(getSessionState().status).toBe('unlocked');
});
