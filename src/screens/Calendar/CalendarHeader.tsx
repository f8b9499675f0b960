import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DatePickerSheet } from '../../components/common/DatePickerSheet';
import { DateStrip } from '../../components/common/DateStrip';
import { MenuButton } from '../../components/common/MenuButton';
import { TabHeader } from '../../components/common/ScreenHeader';
import { formatDate, type LocalDate } from '../../domain/dates';

interface CalendarHeaderProps {
  date: LocalDate;
  onChangeDate: (date: LocalDate) => void;
}

export function CalendarHeader({ date, onChangeDate }: CalendarHeaderProps) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = t('calendar.jumpToDate');

  return (
    <TabHeader
      title={formatDate(date, 'monthAndYear')}
      action={
        <MenuButton
          label={label}
          value={formatDate(date, 'shortDay')}
          onPress={() => setIsPickerOpen(true)}
        />
      }
    >
      <DateStrip value={date} onChange={onChangeDate} />
      {isPickerOpen && (
        <DatePickerSheet
          title={label}
          value={date}
          onChange={onChangeDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </TabHeader>
  );
}
