import { ApiError, createResponseError } from '../../network/apiError';
import {
  getAuthorizationHeaders,
  httpClient,
  sendWithSession,
  SERVER_TIME_HEADER,
} from '../../network/httpClient';
import type { FileTransfer, LocalFile } from '../platform/fileTransfer';

export interface DownloadSource {
  url: string;
  params?: Record<string, string | undefined>;
}

/** Downloads to a temporary file that has the name which the server gave it. */
export function downloadFile(
  files: FileTransfer,
  source: DownloadSource,
  onProgress: (fraction: number) => void = () => {},
): Promise<LocalFile> {
  return sendWithSession(async () => {
    const response = await files
      .downloadFile({
        url: httpClient.getUri(source),
        headers: getAuthorizationHeaders(),
        onProgress,
      })
      .catch(() => Promise.reject(new ApiError('noNetwork', null)));
    if (response.status !== 200 || !response.getHeader(SERVER_TIME_HEADER)) {
      throw createResponseError(response.status, await response.readJson().catch(() => null));
    }
    const encodedName = response
      .getHeader('content-disposition')
      ?.match(/filename\*=UTF-8''([^;]+)/i)?.[1];
    const name = decodeURIComponent(encodedName ?? 'Download');
    const mimeType =
      response.getHeader('content-type')?.split(';')[0] ?? 'application/octet-stream';
    return { uri: await response.saveAs(name), name, mimeType };
  });
}
