import { t } from '../translations';

import { formatDate, getDeviceTimezone, getLocalDate } from './dates';
import { formatNumber } from './numbers';
import { joinDetails } from './text';
import type { Schemas } from './types';

export type PatientFile = Schemas['PatientFileResponse'];

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export const MAX_FILE_BYTES = 25 * MEGABYTE;

export function isImage(file: PatientFile): boolean {
  return file.mime.startsWith('image/');
}

function formatFileSize(byteCount: number): string {
  return byteCount < MEGABYTE
    ? t('files.kilobytes', { size: Math.ceil(byteCount / KILOBYTE) })
    : t('files.megabytes', { size: formatNumber(byteCount / MEGABYTE, 1) });
}

/** "Jan 9, 2027 · 240 KB". */
export function formatFileDetails({ createdAt, size }: PatientFile): string {
  const date = getLocalDate(createdAt, getDeviceTimezone());
  return joinDetails(formatDate(date, 'shortDate'), formatFileSize(size));
}
