import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { createFakePlatform } from '../../../dev/fakes/platform';
import {
  createPracticeApi,
  pressButton,
  renderApp,
  submitEmailCode,
} from '../../../test/renderApp';

let api;
let platform;

const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));
const countRequestIds = route => new Set(api.listBodies(route).map(body => body.requestId)).size;

async function requestCode(email) {
  renderApp(platform);
  fireEvent.changeText(await screen.findByLabelText('Work email'), email);
  await pressButton('Email me a code');
}

beforeEach(() => {
  api = createPracticeApi().setResponse('POST /dev/identity-tokens', { idToken: 'token-1' });
  platform = createFakePlatform();
});

describe('email', () => {
  test('an email with no account is told so', async () => {
    api.setProblem('POST /auth/email/start', 404, 'unknownAccount');

    await requestCode('nobody@example.com');

    expect(await screen.findByText('No account for this email.')).toBeVisible();
  });

  test('a malformed email is refused beside its field', async () => {
    await requestCode('ana.example.com');

    expect(await screen.findByText('Enter an email address, like name@example.com.')).toBeVisible();
  });

  test('a pasted code with spaces signs in', async () => {
    await requestCode(' Ana@Example.com ');

    fireEvent.changeText(await screen.findByLabelText('Sign-in code'), ' 123 456 ');
    await pressButton('Use Face ID');
    await screen.findByRole('tab', { name: 'Calendar' });

    expect(api.listBodies('POST /auth/email/verify')).toMatchObject([
      { email: 'ana@example.com', code: '123456' },
    ]);
  });

  test("Android's back button returns from the code to the email", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    renderApp(platform);
    fireEvent.changeText(await screen.findByLabelText('Work email'), 'ana@example.com');
    const operatingSystem = jest.replaceProperty(Platform, 'OS', 'android');
    await pressButton('Email me a code');
    await screen.findByLabelText('Sign-in code');
    operatingSystem.restore();
    const [, handleBackPress] = addListener.mock.lastCall;

    await act(async () => handleBackPress());

    expect(screen.getByLabelText('Work email')).toHaveDisplayValue('ana@example.com');
  });

  test('a resend has a new request id', async () => {
    await requestCode('ana@example.com');

    await pressButton('Send a new code');
    await screen.findByText('We sent a new code to ana@example.com.');

    expect(countRequestIds('POST /auth/email/start')).toBe(2);
  });
});

describe('a stalled check', () => {
  beforeEach(async () => {
    api.stallRequests('POST /auth/email/verify');
    renderApp(platform);
    await submitEmailCode();
    await advanceTime(31_000);
  });

  test('it is retried once, and then offers Retry', () => {
    expect(api.listBodies('POST /auth/email/verify')).toHaveLength(2);
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });

  test('every retry repeats the request id', async () => {
    await pressButton('Retry');
    await advanceTime(1000);

    expect(api.listBodies('POST /auth/email/verify')).toHaveLength(3);
    expect(countRequestIds('POST /auth/email/verify')).toBe(1);
  });
});

describe('Apple and Google', () => {
  test('a provider that cannot work on the device is not offered', async () => {
    platform.identityProviders.apple.isAvailable = async () => false;

    renderApp(platform);
    await screen.findByText('Sign in with Google');

    expect(screen.queryByText('Sign in with Apple')).toBeNull();
  });

  test("cancelling the provider's sheet is not an error", async () => {
    platform.identityProviders.apple.email = null;
    renderApp(platform);

    await pressButton('Sign in with Apple');
    await advanceTime(1000);

    expect(screen.queryByText(/couldn't sign you in/)).toBeNull();
    expect(api.listBodies('POST /auth/apple')).toEqual([]);
  });

  test('an identity with no account is told so', async () => {
    api.setProblem('POST /auth/google', 404, 'unknownAccount');
    renderApp(platform);

    await pressButton('Sign in with Google');

    expect(await screen.findByText('No account for this email.')).toBeVisible();
  });

  test("Retry does not open the provider's sheet again", async () => {
    api.stallRequests('POST /auth/apple');
    renderApp(platform);
    await pressButton('Sign in with Apple');
    await advanceTime(31_000);

    await pressButton('Retry');
    await advanceTime(1000);

    expect(api.listBodies('POST /auth/apple')).toHaveLength(3);
    expect(api.listBodies('POST /dev/identity-tokens')).toHaveLength(1);
  });
});

describe('a device with no passcode', () => {
  beforeEach(async () => {
    platform.biometrics.unlockMethod = null;
    renderApp(platform);
    await submitEmailCode();
  });

  test('the app explains that it needs one', async () => {
    expect(await screen.findByText('This device needs a passcode')).toBeVisible();
  });

  test('sign-in continues once it has one', async () => {
    await screen.findByText('This device needs a passcode');
    platform.biometrics.unlockMethod = 'passcode';

    await pressButton("I've set a passcode");
    await pressButton('Use your device passcode');

    expect(await screen.findByRole('tab', { name: 'Calendar' })).toBeVisible();
  });
});
