import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Stack } from './Layout';
import { MonthGrid } from './MonthGrid';
import { PagerRow } from './PagerRow';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';
import { addMonths, formatDate, type LocalDate } from '../../domain/dates';
import { useToday } from '../../hooks/useToday';
import { colors } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/metrics';

interface DatePickerSheetProps {
  title: string;
  value: LocalDate;
  onChange: (date: LocalDate) => void;
  onClose: () => void;
}

export function DatePickerSheet({ title, value, onChange, onClose }: DatePickerSheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [month, setMonth] = useState(value);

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
      <PagerRow
        title={formatDate(month, 'monthAndYear')}
        unit="month"
        onStep={step => setMonth(addMonths(month, step))}
      />
      <Stack style={styles.grid}>
        <MonthGrid
          month={month}
          renderDay={date => (
            <Touchable
              aria-label={formatDate(date, 'longDate')}
              onPress={() => selectDate(date)}
              style={[
                styles.day,
                date === today && styles.today,
                date === value && styles.selected,
              ]}
            >
              <AppText weight="semibold" color={date === value ? 'inverse' : 'text'} isDense>
                {formatDate(date, 'dayOfMonth')}
              </AppText>
            </Touchable>
          )}
        />
      </Stack>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Room for six weeks, so that the month buttons stay in place.
  grid: { minHeight: 6 * (sizes.touchTarget + spacing.xs) + spacing.xl },
  day: {
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
  today: { backgroundColor: colors.primaryTint },
  selected: { backgroundColor: colors.primary },
});
