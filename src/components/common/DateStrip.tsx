import { StyleSheet, View } from 'react-native';

import { addDays, formatDate, listWeekDates, type LocalDate } from '../../domain/dates';
import { useBookedDates } from '../../hooks/useSchedule';
import { useToday } from '../../hooks/useToday';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/metrics';

import { AppText } from './AppText';
import { SwipeArea } from './SwipeArea';
import { Touchable } from './Touchable';

interface DateStripProps {
  value: LocalDate;
  onChange: (date: LocalDate) => void;
  /** Limits the dots to the dates on which this provider has patients. */
  providerId?: string | null;
}

/** The week of the selected date. A swipe moves it by a week. */
export function DateStrip({ value, onChange, providerId = null }: DateStripProps) {
  const today = useToday();
  const [weekStart = value] = listWeekDates(value);
  // A week can span two months.
  const bookedDates = new Set([
    ...useBookedDates(weekStart, providerId),
    ...useBookedDates(addDays(weekStart, 6), providerId),
  ]);
  return (
    <SwipeArea
      role="radiogroup"
      onSwipe={step => onChange(addDays(value, step * 7))}
      style={styles.strip}
    >
      {listWeekDates(value).map(date => {
        const isSelected = date === value;
        const dotColor = isSelected ? colors.inverse : colors.brand;
        return (
          <Touchable
            key={date}
            role="radio"
            aria-label={formatDate(date, 'longDay')}
            aria-checked={isSelected}
            onPress={() => onChange(date)}
            style={[styles.day, date === today && styles.today, isSelected && styles.selected]}
          >
            <AppText variant="caption" color={isSelected ? 'inverse' : 'muted'} isDense>
              {formatDate(date, 'weekday')}
            </AppText>
            <AppText variant="strong" color={isSelected ? 'inverse' : 'text'} isDense>
              {formatDate(date, 'dayOfMonth')}
            </AppText>
            <View style={[styles.dot, bookedDates.has(date) && { backgroundColor: dotColor }]} />
          </Touchable>
        );
      })}
    </SwipeArea>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 2 },
  day: { flex: 1, alignItems: 'center', paddingVertical: spacing.xs, borderRadius: radii.button },
  today: { backgroundColor: colors.primaryTint },
  selected: { backgroundColor: colors.primary },
  dot: { width: 5, height: 5, marginBottom: 2, borderRadius: radii.round },
});
