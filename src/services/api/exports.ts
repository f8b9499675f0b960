import type { DownloadSource } from './downloads';

export function getChartPdfSource(chartId: string): DownloadSource {
  return { url: `/exports/chart/${chartId}` };
}
