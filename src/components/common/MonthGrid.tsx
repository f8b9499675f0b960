import type { ReactNode } from 'react';

import {
  formatDate,
  isSameMonth,
  listMonthWeeks,
  listWeekDates,
  type LocalDate,
} from '../../domain/dates';

import { AppText } from './AppText';
import { layoutStyles, Row, Stack } from './Layout';

interface MonthGridProps {
  /** Any date in the month. */
  month: LocalDate;
  renderDay: (date: LocalDate) => ReactNode;
}

export function MonthGrid({ month, renderDay }: MonthGridProps) {
  return (
    <Stack gap="xs">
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
        <Row key={week[0]} gap="none" align="stretch">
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
