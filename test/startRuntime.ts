import { buildUser } from './fixtures';
import { API_BASE_URL } from './renderApp';
import { createFakePlatform } from '../dev/fakes/platform';
import { createRuntime } from '../src/services/runtime';

const stopFunctions: (() => void)[] = [];

afterEach(() => stopFunctions.splice(0).forEach(stopRuntime => stopRuntime()));

/** Starts the app's services without its screens, and signs `user` in. */
export async function startRuntime(platform = createFakePlatform(), user = buildUser()) {
  const runtime = createRuntime(platform, API_BASE_URL, () => {});
  const stopRuntime = runtime.start();
  stopFunctions.push(stopRuntime);
  await runtime.session.completeSignIn({
    sessionToken: 'session-1',
    deviceToken: 'device-1',
    user,
  });
  return { ...runtime, stopRuntime };
}
