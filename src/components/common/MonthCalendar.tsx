import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { addMonths, formatDate, type LocalDate } from '../../domain/dates';
import { useBookedDates } from '../../hooks/useSchedule';
import { useToday } from '../../hooks/useToday';
import { colors } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/metrics';

import { AppText } from './AppText';
import { Stack } from './Layout';
import { MonthGrid } from './MonthGrid';
import { PagerRow } from './PagerRow';
import { Touchable } from './Touchable';

interface MonthCalendarProps {
  value: LocalDate;
  onChange: (date: LocalDate) => void;
  /** Limits the dots to this provider's days. */
  providerId?: string | null;
}

/** Picks a date from a month. A dot marks each day that has patients. */
export function MonthCalendar({ value, onChange, providerId = null }: MonthCalendarProps) {
  const today = useToday();
  const [month, setMonth] = useState(value);
  const bookedDates = useBookedDates(month, providerId);

  function renderDay(date: LocalDate) {
    const isSelected = date === value;
    return (
      <Touchable
        aria-label={formatDate(date, 'longDate')}
        onPress={() => onChange(date)}
        style={[styles.day, date === today && styles.today, isSelected && styles.selected]}
      >
        <AppText weight="semibold" color={isSelected ? 'inverse' : 'text'} isDense>
          {formatDate(date, 'dayOfMonth')}
        </AppText>
        {bookedDates.includes(date) && (
          <View style={[styles.dot, isSelected && styles.selectedDot]} />
        )}
      </Touchable>
    );
  }

  return (
    <Stack gap="sm">
      <PagerRow
        title={formatDate(month, 'monthAndYear')}
        unit="month"
        onStep={step => setMonth(addMonths(month, step))}
      />
      <MonthGrid month={month} renderDay={renderDay} hasFixedHeight />
    </Stack>
  );
}

const styles = StyleSheet.create({
  day: {
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
  today: { backgroundColor: colors.primaryTint },
  selected: { backgroundColor: colors.primary },
  dot: {
    position: 'absolute',
    bottom: spacing.xs,
    width: 5,
    height: 5,
    borderRadius: radii.round,
    backgroundColor: colors.brand,
  },
  selectedDot: { backgroundColor: colors.inverse },
});
