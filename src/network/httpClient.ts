import { onlineManager } from '@tanstack/react-query';
import axios, { type AxiosError, type AxiosRequestConfig } from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';

import { ApiError, hasErrorCode, isTimeout, toApiError } from './apiError';
import { recordServerTime } from './serverClock';

export const REQUEST_TIMEOUT_MS = 15_000;
export const SERVER_TIME_HEADER = 'x-server-time';

const GATEWAY_STATUSES = [502, 503, 504];

export interface Authenticator {
  getSessionToken(): string | null;
  renewSession(): Promise<void>;
  recordServerContact(): void;
  handleRevocation(): void;
}

let authenticator: Authenticator | null = null;

export const httpClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });

/** A stalled request is retried once, and a dropped one twice. Creates carry ids, so any method is safe. */
function shouldRetry(error: AxiosError): boolean {
  if (isTimeout(error)) {
    return error.config?.['axios-retry']?.retryCount === 0;
  }
  return error.response
    ? GATEWAY_STATUSES.includes(error.response.status)
    : onlineManager.isOnline();
}

axiosRetry(httpClient, {
  retries: 2,
  retryCondition: shouldRetry,
  retryDelay: exponentialDelay,
  shouldResetTimeout: true,
});

export function configureHttpClient(baseUrl: string, newAuthenticator: Authenticator): void {
  httpClient.defaults.baseURL = baseUrl;
  authenticator = newAuthenticator;
}

export function getSessionToken(): string | null {
  return authenticator?.getSessionToken() ?? null;
}

export function getAuthorizationHeaders(): Record<string, string> {
  const sessionToken = getSessionToken();
  return sessionToken ? { Authorization: `Bearer ${sessionToken}` } : {};
}

/** Repeats `send` after renewing an expired session. The server did not act on the first attempt. */
export async function sendWithSession<Result>(send: () => Promise<Result>): Promise<Result> {
  const requestAuthenticator = authenticator;

  // Work that outlives its user's sign-out must not continue in the next user's session.
  function assertSameUser(): void {
    if (authenticator !== requestAuthenticator) {
      throw new ApiError('signedOut', 401);
    }
  }

  async function sendAsSameUser(): Promise<Result> {
    assertSameUser();
    const result = await send();
    assertSameUser();
    requestAuthenticator?.recordServerContact();
    return result;
  }

  try {
    return await sendAsSameUser();
  } catch (error) {
    if (hasErrorCode(error, 'deviceRevoked')) {
      requestAuthenticator?.handleRevocation();
    }
    if (!requestAuthenticator || !hasErrorCode(error, 'sessionExpired', 'unauthenticated')) {
      throw error;
    }
    await requestAuthenticator.renewSession();
    return sendAsSameUser();
  }
}

export function sendRequest<Result>(config: AxiosRequestConfig): Promise<Result> {
  return sendWithSession(async () => {
    const requestedAt = Date.now();
    // An interceptor would run again on each retry, and could add the next user's token.
    const headers = { ...config.headers, ...getAuthorizationHeaders() };
    const response = await httpClient
      .request<Result>({ ...config, headers })
      .catch(error => Promise.reject(toApiError(error)));
    const serverTime: unknown = response.headers[SERVER_TIME_HEADER];
    // A Wi-Fi sign-in page can answer 200, which must never count as saved.
    if (typeof serverTime !== 'string') {
      throw new ApiError('unexpectedResponse', response.status);
    }
    recordServerTime(serverTime, requestedAt);
    return response.data;
  });
}
