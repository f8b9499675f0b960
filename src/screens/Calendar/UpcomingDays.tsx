import { useTranslation } from 'react-i18next';

import { ListRow, RowList } from '../../components/common/ListRow';
import { Section } from '../../components/common/Section';
import { addMonths, formatDate } from '../../domain/dates';
import { joinDetails } from '../../domain/text';
import { useCalendarSelection } from '../../hooks/useCalendarSelection';
import { useMonthSchedule } from '../../hooks/useSchedule';

const MAX_DAY_COUNT = 5;

/** The next booked days after the selected date, with their offices. */
export function UpcomingDays() {
  const { t } = useTranslation();
  const { date, providerId, selectDate } = useCalendarSelection();
  const monthDays = useMonthSchedule(date, providerId).data?.days;
  const nextMonthDays = useMonthSchedule(addMonths(date, 1), providerId).data?.days ?? [];
  const days = monthDays
    ?.concat(nextMonthDays)
    .filter(day => day.date > date)
    .slice(0, MAX_DAY_COUNT);

  if (!days?.length) {
    return null;
  }
  return (
    <Section title={t('calendar.upcoming')}>
      <RowList>
        {days.map(day => (
          <ListRow
            key={day.date}
            title={formatDate(day.date, 'shortDay')}
            subtitle={day.offices
              .map(({ name, patientCount }) =>
                joinDetails(name, t('calendar.patientCount', { count: patientCount })),
              )
              .join('\n')}
            onPress={() => selectDate(day.date)}
          />
        ))}
      </RowList>
    </Section>
  );
}
