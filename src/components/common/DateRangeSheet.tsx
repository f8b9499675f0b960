import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import {
  createDateRange,
  type DateRange,
  findRangePreset,
  formatDateRange,
  getPresetRange,
  isRangeTooLong,
  MAX_RANGE_DAYS,
  RANGE_PRESETS,
} from '../../domain/dateRange';
import { addMonths, formatDate, type LocalDate } from '../../domain/dates';
import { useToday } from '../../hooks/useToday';
import { colors } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/metrics';

import { AppText } from './AppText';
import { Button } from './Button';
import { ChipGroup } from './ChipGroup';
import { Stack } from './Layout';
import { MonthGrid } from './MonthGrid';
import { buildOptions } from './options';
import { PagerRow } from './PagerRow';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

interface DateRangeSheetProps {
  value: DateRange;
  onChange: (range: DateRange) => void;
  onClose: () => void;
}

/** Picks a preset, one day, or the range between two days. */
export function DateRangeSheet({ value, onChange, onClose }: DateRangeSheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [month, setMonth] = useState(value.firstDate);
  const [range, setRange] = useState(value);
  const [anchorDate, setAnchorDate] = useState<LocalDate>();
  const isTooLong = isRangeTooLong(range);

  function applyRange(selectedRange: DateRange) {
    onClose();
    onChange(selectedRange);
  }

  function selectDate(date: LocalDate) {
    setRange(createDateRange(date, anchorDate));
    setAnchorDate(anchorDate ? undefined : date);
  }

  function renderDay(date: LocalDate) {
    const isInRange = date >= range.firstDate && date <= range.lastDate;
    const isBoundary = date === range.firstDate || date === range.lastDate;
    return (
      <Touchable
        role="checkbox"
        aria-checked={isInRange}
        aria-label={formatDate(date, 'longDate')}
        onPress={() => selectDate(date)}
        style={[
          styles.day,
          date === today && styles.today,
          isInRange && !isBoundary && styles.inRange,
          isBoundary && styles.boundary,
        ]}
      >
        <AppText weight="semibold" color={isBoundary ? 'inverse' : 'text'} isDense>
          {formatDate(date, 'dayOfMonth')}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Sheet
      title={t('production.dates.title')}
      subtitle={t('production.dates.hint')}
      onClose={onClose}
      footer={
        <>
          {isTooLong && (
            <AppText role="alert" variant="detail" color="danger" align="center">
              {t('production.dates.tooLong', { count: MAX_RANGE_DAYS })}
            </AppText>
          )}
          <Button
            label={t('production.dates.apply', { range: formatDateRange(range, today) })}
            isDisabled={isTooLong}
            onPress={() => applyRange(range)}
          />
        </>
      }
    >
      <ScrollView
        horizontal
        persistentScrollbar
        style={styles.presets}
        contentContainerStyle={styles.presetsContent}
      >
        <ChipGroup
          label={t('production.dates.presetsLabel')}
          isLabelHidden
          options={buildOptions(RANGE_PRESETS, preset => t(`production.dates.presets.${preset}`))}
          selected={findRangePreset(range, today) ?? null}
          onSelect={preset => applyRange(getPresetRange(preset, today))}
        />
      </ScrollView>
      <Stack>
        <PagerRow
          unit="month"
          title={formatDate(month, 'monthAndYear')}
          onStep={step => setMonth(addMonths(month, step))}
        />
        <MonthGrid month={month} renderDay={renderDay} hasFixedHeight />
      </Stack>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  presets: { marginHorizontal: -spacing.lg, marginBottom: -spacing.sm },
  presetsContent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  day: {
    height: sizes.touchTarget,
    borderRadius: radii.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
  today: { borderWidth: 1, borderColor: colors.primary },
  inRange: { borderRadius: 0, backgroundColor: colors.primaryTint },
  boundary: { backgroundColor: colors.primary },
});
