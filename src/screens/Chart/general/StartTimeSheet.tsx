import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { TimeSheet } from '../../../components/common/TimeSheet';
import { detectTwelveHourShift, getDefaultStartTime } from '../../../domain/chart/caseTimes';
import { formatTime, toIsoString, toMilliseconds } from '../../../domain/time';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { usePlatform } from '../../../hooks/useRuntime';
import { getCurrentTime } from '../../../network/serverClock';
import { useChartContext } from '../chartContext';

export function StartTimeSheet() {
  const { t } = useTranslation();
  const { triggerHaptic } = usePlatform();
  const requestConfirmation = useConfirmation();
  const { chart, scheduledCase, timezone, editChart, updateFields, showStage, closeSheet } =
    useChartContext();

  const isAfterEnd = (time: number) => time > toMilliseconds(chart.anesEnd ?? Infinity);

  // Entries follow the start of a chart that was shifted before.
  const canDeclineShift = (time: number) => !isAfterEnd(time) && chart.timeShifts.length === 0;

  function offerShift(time: number): Promise<boolean> {
    return requestConfirmation({
      icon: Clock,
      title: t('chart.shift.title'),
      message: t('chart.shift.message', { time: formatTime(time, timezone) }),
      confirmLabel: t('chart.shift.confirm'),
      cancelLabel: t(canDeclineShift(time) ? 'chart.shift.decline' : 'common.cancel'),
    });
  }

  async function saveStart(time: number) {
    const anesStart = toIsoString(time);
    const hours = detectTwelveHourShift(chart.anesStart, time);
    if (chart.anesStart === null) {
      updateFields({ anesStart, stage: 'intraop' });
      showStage('intraop');
    } else if (hours !== null && (await offerShift(time))) {
      editChart({ type: 'shiftTimes', hours, anesStart });
    } else if (hours !== null && !canDeclineShift(time)) {
      return;
    } else {
      updateFields({ anesStart });
    }
    triggerHaptic('success');
    closeSheet();
  }

  function clearStart() {
    updateFields({ anesStart: null });
    closeSheet();
  }

  return (
    <TimeSheet
      title={t('chart.fields.anesStart')}
      subtitle={scheduledCase.patient.name}
      initialTime={getDefaultStartTime(chart, scheduledCase, getCurrentTime())}
      timezone={timezone}
      describeTime={time =>
        t(time > getCurrentTime() ? 'chart.startInFuture' : 'chart.startPurpose')
      }
      findError={time =>
        isAfterEnd(time) && detectTwelveHourShift(chart.anesStart, time) === null
          ? t('chart.startAfterEnd')
          : null
      }
      onSave={saveStart}
      onClear={chart.anesStart !== null && chart.anesEnd === null ? clearStart : undefined}
      onClose={closeSheet}
    />
  );
}
