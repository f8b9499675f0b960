import { requestJson } from './Practice';

/** Signs `email` in through the API, as a device that runs no app. */
export async function signInOtherDevice(email: string, deviceName: string): Promise<void> {
  const token = await requestJson<{ idToken: string }>('POST', '/dev/identity-tokens', {
    provider: 'apple',
    email,
  });
  await requestJson('POST', '/auth/apple', { ...token, deviceName });
}
