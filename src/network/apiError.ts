import { isAxiosError } from 'axios';

import { getMessageForCode } from '../translations/errorMessages';

/** A failed request. `status` is null when no response arrived. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    readonly status: number | null,
  ) {
    super(`Request failed with code=${code} and status=${status}`);
  }
}

export function createResponseError(status: number, body: unknown): ApiError {
  const hasCode = typeof body === 'object' && body !== null && 'code' in body;
  return new ApiError(hasCode ? String(body.code) : 'unexpectedResponse', status);
}

export function isTimeout(error: unknown): boolean {
  return isAxiosError(error) && (error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT');
}

export function toApiError(error: unknown): unknown {
  if (!isAxiosError(error)) {
    return error;
  }
  if (error.response) {
    return createResponseError(error.response.status, error.response.data);
  }
  return new ApiError(isTimeout(error) ? 'timeout' : 'noNetwork', null);
}

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** True when Tidemark's server refused the request, so it certainly had no effect. */
export function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.code !== 'unexpectedResponse' &&
    error.status !== null &&
    error.status < 500
  );
}

export function getErrorMessage(error: unknown): string {
  return getMessageForCode(error instanceof ApiError ? error.code : 'unknown');
}

// The request itself is valid, and will succeed after an unlock or a delay.
const TEMPORARY_STATUSES = [401, 408, 429];

/** True when the server would refuse the same request again. */
export function isFinalRefusal(error: unknown): error is ApiError {
  return isRefusal(error) && !TEMPORARY_STATUSES.includes(error.status ?? 0);
}
