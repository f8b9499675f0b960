import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { createPracticeApi, pressButton, renderApp } from '../../../test/renderApp';
import { startRuntime } from '../../../test/startRuntime';
import { suspendApp } from '../../../test/suspendApp';

let api;
let runtime;
let platform;

const findCalendarTab = () => screen.findByRole('tab', { name: 'Calendar' });

function failPrompts() {
  platform.biometrics.answerPrompt = () => Promise.reject(new Error('The prompt was cancelled'));
}

async function lockApp() {
  failPrompts();
  suspendApp(platform);
  await screen.findByText("Couldn't confirm it's you. Try again.");
}

async function openApp() {
  runtime.stopRuntime();
  renderApp(platform);
  await findCalendarTab();
}

beforeEach(async () => {
  api = createPracticeApi();
  runtime = await startRuntime();
  platform = runtime.platform;
  platform.biometrics.promptCount = 0;
});

test('opening the app shows exactly one prompt', async () => {
  await openApp();

  expect(platform.biometrics.promptCount).toBe(1);
});

test('a cancelled prompt is not repeated', async () => {
  failPrompts();
  renderApp(platform);
  await screen.findByText("Couldn't confirm it's you. Try again.");

  act(() => platform.setInBackground(true));
  await act(async () => platform.setInBackground(false));

  expect(platform.biometrics.promptCount).toBe(1);
});

test('the lock hides an open dialog', async () => {
  await openApp();
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  await pressButton('Sign out');
  await screen.findByText('Sign out?');

  await lockApp();

  expect(screen.queryByText('Sign out?', { includeHiddenElements: true })).toBeNull();
});

test('the lock dismisses the keyboard', async () => {
  await openApp();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await lockApp();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test("the lock consumes Android's back button", async () => {
  await openApp();
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const operatingSystem = jest.replaceProperty(Platform, 'OS', 'android');

  await lockApp();
  operatingSystem.restore();

  const [, handleBackPress] = addListener.mock.lastCall;
  expect(handleBackPress()).toBe(true);
});

test('signing out from the lock warns about unsynced edits', async () => {
  platform.setOnline(false);
  runtime.outbox.enqueueRequests({ chartId: 'case-1', patientId: 'patient-1' }, [
    { kind: 'openChart' },
  ]);
  await openApp();
  await lockApp();

  await pressButton('Sign in as someone else');

  expect(await screen.findByText(/^1 chart change hasn't synced/)).toBeOnTheScreen();
});

test('a revoked device says why it was signed out', async () => {
  api.setProblem('POST /auth/unlock', 401, 'deviceRevoked');

  renderApp(platform);

  expect(await screen.findByText('This device was signed out')).toBeVisible();
});

test('changed biometrics lead to sign-in, with the reason', async () => {
  platform.biometrics.answerPrompt = () => platform.biometrics.removeSecret();

  renderApp(platform);

  expect(await screen.findByText("This device's lock changed")).toBeVisible();
});
