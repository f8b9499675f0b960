import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate, getDayStart, getLocalDate } from '../../domain/dates';
import { addLocalDays, floorToMinute, formatTime } from '../../domain/time';

import { AppText } from './AppText';
import { Button } from './Button';
import { FieldError } from './Field';
import { Row } from './Layout';
import { PagerRow } from './PagerRow';
import { Sheet } from './Sheet';
import { TimeWheel } from './TimeWheel';

interface TimeSheetProps {
  title: string;
  subtitle?: string;
  initialTime: number;
  timezone: string;
  /** With it, the day follows from the clock time (see `TimeWheel`). Without it, the user picks the day. */
  windowStart?: number;
  describeTime?: (time: number) => string;
  findError?: (time: number) => string | null;
  onSave: (time: number) => void;
  onClear?: () => void;
  onClose: () => void;
}

export function TimeSheet({
  initialTime,
  timezone,
  windowStart,
  describeTime,
  findError,
  onSave,
  onClear,
  ...sheetProps
}: TimeSheetProps) {
  const { t } = useTranslation();
  const [time, setTime] = useState(floorToMinute(initialTime));
  const date = getLocalDate(time, timezone);
  const error = findError?.(time);

  return (
    <Sheet
      {...sheetProps}
      footer={
        <Row>
          {onClear && <Button label={t('common.clear')} variant="outline" onPress={onClear} />}
          <Button
            label={t('common.setTime', { time: formatTime(time, timezone) })}
            fill
            isDisabled={!!error}
            onPress={() => onSave(time)}
          />
        </Row>
      }
    >
      {windowStart === undefined && (
        <PagerRow
          title={formatDate(date, 'longDay')}
          unit="day"
          onStep={step => setTime(addLocalDays(time, step, timezone))}
        />
      )}
      <TimeWheel
        value={time}
        onChange={setTime}
        timezone={timezone}
        windowStart={windowStart ?? getDayStart(date, timezone)}
      />
      {!!error && <FieldError message={error} />}
      {!error && describeTime && (
        <AppText variant="detail" color="muted" align="center">
          {describeTime(time)}
        </AppText>
      )}
    </Sheet>
  );
}
