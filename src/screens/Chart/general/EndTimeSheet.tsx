import { useTranslation } from 'react-i18next';

import { TimeSheet } from '../../../components/common/TimeSheet';
import { formatDate, getLocalDate } from '../../../domain/dates';
import { joinDetails } from '../../../domain/text';
import { countMinutes, toIsoString, toMilliseconds } from '../../../domain/time';
import { usePlatform } from '../../../hooks/useRuntime';
import { useChartContext } from '../chartContext';
import { useEntryTime } from '../useEntryTime';

export function EndTimeSheet() {
  const { t } = useTranslation();
  const { triggerHaptic } = usePlatform();
  const { chart, scheduledCase, timezone, updateFields, closeSheet } = useChartContext();
  const { getDefaultTime, windowStart } = useEntryTime();
  const { anesStart, anesEnd, proposedAnesEnd } = chart;

  function describeEnd(time: number): string {
    const duration = anesStart && t('chart.duration', { count: countMinutes(anesStart, time) });
    return joinDetails(formatDate(getLocalDate(time, timezone), 'shortDay'), duration);
  }

  function saveEnd(time: number) {
    updateFields({ anesEnd: toIsoString(time), stage: 'postop' });
    triggerHaptic('success');
    closeSheet();
  }

  function clearEnd() {
    updateFields({ anesEnd: null, stage: 'intraop' });
    closeSheet();
  }

  return (
    <TimeSheet
      title={t('chart.fields.anesEnd')}
      subtitle={scheduledCase.patient.name}
      initialTime={toMilliseconds(anesEnd ?? proposedAnesEnd ?? getDefaultTime())}
      timezone={timezone}
      windowStart={windowStart}
      describeTime={describeEnd}
      findError={time =>
        time < toMilliseconds(anesStart ?? 0) ? t('chart.errors.endBeforeStart') : null
      }
      onSave={saveEnd}
      onClear={anesEnd === null ? undefined : clearEnd}
      onClose={closeSheet}
    />
  );
}
