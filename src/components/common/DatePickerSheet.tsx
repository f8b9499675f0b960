import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../domain/dates';
import { useToday } from '../../hooks/useToday';

import { Button } from './Button';
import { MonthCalendar } from './MonthCalendar';
import { Sheet } from './Sheet';

interface DatePickerSheetProps {
  title: string;
  value: LocalDate;
  /** Limits the dots to this provider's days. */
  providerId?: string | null;
  onChange: (date: LocalDate) => void;
  onClose: () => void;
}

export function DatePickerSheet({
  title,
  value,
  providerId,
  onChange,
  onClose,
}: DatePickerSheetProps) {
  const { t } = useTranslation();
  const today = useToday();

  function selectDate(date: LocalDate) {
    onClose();
    onChange(date);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button label={t('common.today')} variant="tinted" onPress={() => selectDate(today)} />
      }
    >
      <MonthCalendar value={value} providerId={providerId} onChange={selectDate} />
    </Sheet>
  );
}
