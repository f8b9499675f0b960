import type { DownloadSource } from './downloads';
import type { LocalDate } from '../../domain/dates';

export function getChartPdfSource(chartId: string): DownloadSource {
  return { url: `/exports/chart/${chartId}` };
}

export function getDayZipSource(date: LocalDate): DownloadSource {
  return { url: '/exports/day-zip', params: { date } };
}
