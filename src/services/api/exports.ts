import type { LocalDate } from '../../domain/dates';

import type { DownloadSource } from './downloads';

export function getChartPdfSource(chartId: string): DownloadSource {
  return { url: `/exports/chart/${chartId}` };
}

export function getDayZipSource(date: LocalDate): DownloadSource {
  return { url: '/exports/day-zip', params: { date } };
}
