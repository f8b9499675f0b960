import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateRange } from '../../domain/dateRange';
import { DateRangeSheet } from '../common/DateRangeSheet';
import { MenuButton } from '../common/MenuButton';

interface DateRangeMenuProps {
  range: DateRange;
  valueText: string;
  onChange: (range: DateRange) => void;
}

export function DateRangeMenu({ range, valueText, onChange }: DateRangeMenuProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <MenuButton
        label={t('production.dates.title')}
        value={valueText}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateRangeSheet value={range} onChange={onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
