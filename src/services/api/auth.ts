import { callApi } from './callApi';
import type { Schemas } from '../../domain/types';

export function requestEmailCode(email: string) {
  return callApi('post', '/auth/email/start', { body: { email } });
}

export function verifyEmailCode(body: Schemas['EmailVerifyRequest']) {
  return callApi('post', '/auth/email/verify', { body });
}

export function unlockDevice(deviceToken: string) {
  return callApi('post', '/auth/unlock', { body: { deviceToken } });
}

export function signOutDevice() {
  return callApi('post', '/auth/sign-out', {}, { isRetryDisabled: true });
}
