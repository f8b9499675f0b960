import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { listCases } from '../domain/cases';
import type { LocalDate } from '../domain/dates';
import type { DownloadSource } from '../services/api/downloads';
import { getChartPdfSource, getDayZipSource } from '../services/api/exports';

import { useConfirmation } from './useConfirmation';
import { useFileExport } from './useFileExport';
import { useIsOnline } from './useIsOnline';
import { useRuntime } from './useRuntime';
import { useDaySchedule } from './useSchedule';
import { useToast } from './useToast';

/** The server builds the file, so this asks first if the outbox holds edits that belong in it. */
function useSyncedExport(source: DownloadSource, includesChart: (chartId: string) => boolean) {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const { exportFile, isExporting, progressText } = useFileExport();

  async function startExport(): Promise<void> {
    if (!isOnline) {
      showToast({ message: t('send.export.offline'), isError: true });
      return;
    }
    const count = store
      .getState()
      .outbox.entries.filter(entry => includesChart(entry.chartId)).length;
    const canExport =
      count === 0 ||
      (await requestConfirmation({
        icon: CloudOff,
        title: t('send.export.unsyncedTitle', { count }),
        message: t('send.export.unsyncedMessage'),
        confirmLabel: t('send.export.anyway'),
      }));
    if (canExport) {
      exportFile(source);
    }
  }

  return { startExport, isExporting, progressText };
}

export function useChartExport(chartId: string) {
  return useSyncedExport(getChartPdfSource(chartId), id => id === chartId);
}

export function useDayExport(date: LocalDate) {
  const schedule = useDaySchedule(date).data;
  return useSyncedExport(
    getDayZipSource(date),
    chartId => !schedule || listCases(schedule).some(({ id }) => id === chartId),
  );
}
