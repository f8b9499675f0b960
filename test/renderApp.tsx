import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createFakePlatform } from '../dev/fakes/platform';
import { App } from '../src/App';
import type { ScheduledCase, User } from '../src/domain/types';

import { buildDrug, buildOffice, buildSchedule, buildUser, SERVER_TIME } from './fixtures';
import { MockApi } from './MockApi';

export const API_BASE_URL = 'https://tidemark.test';

/** Returns an API that signs `user` in and has `cases` on today's schedule. */
export function createPracticeApi({
  user = buildUser(),
  cases = [],
}: { user?: User; cases?: ScheduledCase[] } = {}): MockApi {
  const api = new MockApi()
    .setResponse('POST /auth/email/start', null)
    .setResponse('POST /auth/email/verify', {
      sessionToken: 'session-1',
      deviceToken: 'device-1',
      user,
    })
    .setResponse('POST /auth/unlock', { sessionToken: 'session-2', user })
    .setResponse('GET /me', user)
    .setResponse('GET /offices', [buildOffice()])
    .setResponse('GET /staff', [user])
    .setResponse('GET /drugs', [buildDrug()])
    .setResponse('GET /kits', [])
    .setResponse('GET /templates', [])
    .setResponse('GET /schedule', ({ params }) =>
      buildSchedule(...(params?.date === SERVER_TIME.slice(0, 10) ? cases : [])),
    );
  cases.forEach(scheduledCase =>
    api.setResponse(`GET /schedule/cases/${scheduledCase.id}`, scheduledCase),
  );
  return api;
}

export function renderApp(platform = createFakePlatform()) {
  render(<App platform={platform} apiBaseUrl={API_BASE_URL} />);
  return platform;
}

/** Applies, inside `act`, the state updates that follow an event without any delay. */
async function flushUpdates(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(0));
}

export async function pressButton(name: string | RegExp): Promise<void> {
  const [button] = (await screen.findAllByRole('button', { name })).slice(-1);
  fireEvent.press(button);
  await flushUpdates();
}

export async function submitEmailCode(): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Work email'), 'ana@example.com');
  await pressButton('Email me a code');
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), '123456');
  await flushUpdates();
}

export async function renderSignedInApp(platform = createFakePlatform()) {
  renderApp(platform);
  await submitEmailCode();
  await pressButton('Use Face ID');
  await screen.findByRole('tab', { name: 'Calendar' });
  return platform;
}
