import { createFakePlatform } from '../dev/fakes/platform';
import { createRuntime } from '../src/services/runtime';

import { buildUser } from './fixtures';
import { API_BASE_URL } from './renderApp';

const stopFunctions: (() => void)[] = [];

export function stopRuntimes(): void {
  stopFunctions.splice(0).forEach(stopRuntime => stopRuntime());
}

/** Starts the app's services without its screens, and waits until they are locked or signed out. */
export async function launchRuntime(platform = createFakePlatform()) {
  const onSessionEnded = jest.fn();
  const runtime = createRuntime(platform, API_BASE_URL, onSessionEnded);
  const restoreSession = jest.spyOn(runtime.session, 'restoreSession');
  const stopRuntime = runtime.start();
  stopFunctions.push(stopRuntime);
  await restoreSession.mock.results[0].value;
  return { ...runtime, stopRuntime, onSessionEnded };
}

/** Starts the app's services without its screens, and signs `user` in. */
export async function startRuntime(platform = createFakePlatform(), user = buildUser()) {
  const runtime = await launchRuntime(platform);
  await runtime.session.completeSignIn({
    sessionToken: 'session-1',
    deviceToken: 'device-1',
    user,
  });
  return runtime;
}
