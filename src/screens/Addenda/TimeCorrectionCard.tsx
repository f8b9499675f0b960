import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/common/Card';
import { Pill } from '../../components/common/Pill';
import { SelectField } from '../../components/common/SelectField';
import { TimeSheet } from '../../components/common/TimeSheet';
import { formatDayAndTime } from '../../domain/dates';
import {
  countMinutes,
  floorToMinute,
  formatTime,
  toIsoString,
  toMilliseconds,
} from '../../domain/time';

const TIME_NAMES = ['anesStart', 'anesEnd'] as const;

type TimeName = (typeof TIME_NAMES)[number];
export type TimeCorrections = Partial<Record<TimeName, string>>;

interface TimeCorrectionCardProps {
  currentTimes: Record<TimeName, string>;
  corrections: TimeCorrections;
  timezone: string;
  onChange: (corrections: TimeCorrections) => void;
}

export function TimeCorrectionCard({
  currentTimes,
  corrections,
  timezone,
  onChange,
}: TimeCorrectionCardProps) {
  const { t } = useTranslation();
  const getTime = (name: TimeName) => toMilliseconds(corrections[name] ?? currentTimes[name]);

  function findError(name: TimeName, time: number): string | null {
    if (name === 'anesStart') {
      return time > getTime('anesEnd') ? t('chart.startAfterEnd') : null;
    }
    return time < getTime('anesStart') ? t('chart.errors.endBeforeStart') : null;
  }

  function correctTime(name: TimeName, time: number) {
    const isUnchanged = time === floorToMinute(currentTimes[name]);
    onChange({ ...corrections, [name]: isUnchanged ? undefined : toIsoString(time) });
  }

  return (
    <Card
      title={t('send.addenda.billingTimes')}
      accessory={
        <Pill
          tone="primary"
          label={t('common.minutes', {
            count: countMinutes(getTime('anesStart'), getTime('anesEnd')),
          })}
        />
      }
    >
      {TIME_NAMES.map(name => (
        <SelectField
          key={name}
          label={t(`chart.fields.${name}`)}
          icon={Clock}
          valueText={formatDayAndTime(getTime(name), timezone)}
          hint={
            corrections[name] &&
            t('send.addenda.correctedFrom', { time: formatTime(currentTimes[name], timezone) })
          }
          renderSheet={closeSheet => (
            <TimeSheet
              title={t(`chart.fields.${name}`)}
              initialTime={getTime(name)}
              timezone={timezone}
              findError={time => findError(name, time)}
              onSave={time => {
                correctTime(name, time);
                closeSheet();
              }}
              onClose={closeSheet}
            />
          )}
        />
      ))}
    </Card>
  );
}
