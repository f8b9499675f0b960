import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  formatDate,
  isSameMonth,
  listMonthWeeks,
  listWeekDates,
  type LocalDate,
} from '../../domain/dates';
import { colors } from '../../styles/colors';
import { sizes, spacing } from '../../styles/metrics';

import { AppText } from './AppText';
import { layoutStyles, Row, Stack } from './Layout';

const MAX_WEEK_COUNT = 6;

interface MonthGridProps {
  /** Any date in the month. */
  month: LocalDate;
  renderDay: (date: LocalDate) => ReactNode;
  /** Reserves the height of the longest month, so that a sheet's month buttons do not move. */
  hasFixedHeight?: boolean;
  hasWeekDividers?: boolean;
}

export function MonthGrid({ month, renderDay, hasFixedHeight, hasWeekDividers }: MonthGridProps) {
  return (
    <Stack gap="xs" style={hasFixedHeight && styles.fixedHeight}>
      <Row aria-hidden gap="none">
        {listWeekDates(month).map(date => (
          <AppText
            key={date}
            variant="caption"
            color="muted"
            align="center"
            isDense
            style={layoutStyles.fill}
          >
            {formatDate(date, 'weekday')}
          </AppText>
        ))}
      </Row>
      {listMonthWeeks(month).map(week => (
        <Row key={week[0]} gap="none" align="stretch" style={hasWeekDividers && styles.dividedWeek}>
          {week.map(date => (
            <Stack key={date} fill>
              {isSameMonth(date, month) && renderDay(date)}
            </Stack>
          ))}
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  dividedWeek: { borderTopWidth: 1, borderTopColor: colors.gridLine },
  fixedHeight: { minHeight: MAX_WEEK_COUNT * (sizes.touchTarget + spacing.xs) + spacing.xl },
});
