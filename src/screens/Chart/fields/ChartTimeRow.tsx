import { useTranslation } from 'react-i18next';

import { TimeSheet } from '../../../components/common/TimeSheet';
import { getCaseDate } from '../../../domain/cases';
import { formatDate, getLocalDate } from '../../../domain/dates';
import { formatTime, toIsoString, toMilliseconds } from '../../../domain/time';
import { useChartContext } from '../chartContext';

import { ChartSheetRow } from './ChartSheetRow';

interface ChartTimeRowProps {
  name: 'lastSolidsAt' | 'lastLiquidsAt' | 'dischargedAt';
  getDefaultTime: () => number;
  windowStart?: number;
  describeTime?: (time: number) => string;
  findError: (time: number) => string | null;
}

export function ChartTimeRow({ name, getDefaultTime, ...sheetProps }: ChartTimeRowProps) {
  const { t } = useTranslation();
  const { chart, scheduledCase, timezone, updateFields } = useChartContext();
  const title = t(`chart.fields.${name}`);
  const value = chart[name];

  function formatValue(instant: string): string {
    const date = getLocalDate(instant, timezone);
    const time = formatTime(instant, timezone);
    return date === getCaseDate(scheduledCase) ? time : `${formatDate(date, 'weekday')} ${time}`;
  }

  function renderSheet(closeSheet: () => void) {
    function saveValue(newValue: string | null) {
      updateFields({ [name]: newValue });
      closeSheet();
    }
    return (
      <TimeSheet
        title={title}
        initialTime={toMilliseconds(value ?? getDefaultTime())}
        timezone={timezone}
        onSave={time => saveValue(toIsoString(time))}
        onClear={value === null ? undefined : () => saveValue(null)}
        onClose={closeSheet}
        {...sheetProps}
      />
    );
  }

  return (
    <ChartSheetRow title={title} value={value && formatValue(value)} renderSheet={renderSheet} />
  );
}
