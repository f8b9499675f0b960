import type { Schemas } from '../../domain/types';
import type { IdentityCredential, IdentityProviderName } from '../platform/identity';

import { callApi } from './callApi';

export function requestEmailCode(email: string, requestId?: string) {
  return callApi('post', '/auth/email/start', { body: { email, requestId } });
}

export function verifyEmailCode(body: Schemas['EmailVerifyRequest']) {
  return callApi('post', '/auth/email/verify', { body });
}

export function verifyIdentity(
  provider: IdentityProviderName,
  body: IdentityCredential & { deviceName: string },
) {
  return callApi('post', `/auth/${provider}`, { body });
}

export function fetchCurrentUser() {
  return callApi('get', '/me', {});
}

export function unlockDevice(deviceToken: string) {
  return callApi('post', '/auth/unlock', { body: { deviceToken } });
}

export function signOutDevice() {
  return callApi('post', '/auth/sign-out', {}, { isRetryDisabled: true });
}
