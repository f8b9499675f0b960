import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { layoutStyles, Row } from '../../components/common/Layout';
import { MonthGrid } from '../../components/common/MonthGrid';
import { PagerRow } from '../../components/common/PagerRow';
import { Pill } from '../../components/common/Pill';
import { QueryView } from '../../components/common/QueryView';
import { PullToRefresh } from '../../components/common/Screen';
import { SwipeArea } from '../../components/common/SwipeArea';
import { sumOfficeCounts } from '../../domain/calendar';
import { addMonths, type LocalDate } from '../../domain/dates';
import { getInitials } from '../../domain/text';
import type { MonthDay } from '../../domain/types';
import { useCalendarSelection } from '../../hooks/useCalendarSelection';
import { usePermission } from '../../hooks/useCurrentUser';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useMonthSchedule } from '../../hooks/useSchedule';
import type { Tone } from '../../styles/colors';
import { spacing } from '../../styles/metrics';

import { MonthDayCell } from './MonthDayCell';

const OFFICE_TONES: Tone[] = ['primary', 'designation', 'info', 'warning', 'success', 'neutral'];

interface MonthViewProps {
  onOpenDay: (date: LocalDate) => void;
}

export function MonthView({ onOpenDay }: MonthViewProps) {
  const { date, providerId } = useCalendarSelection();
  const monthQuery = useMonthSchedule(date, providerId);
  const contentProps = { onOpenDay, onRefresh: monthQuery.refetch };
  return (
    <QueryView query={monthQuery} skeleton={<MonthContent {...contentProps} />}>
      {({ days }) => <MonthContent days={days} {...contentProps} />}
    </QueryView>
  );
}

interface MonthContentProps extends MonthViewProps {
  /** Absent while loading. */
  days?: MonthDay[];
  onRefresh: () => Promise<unknown>;
}

function MonthContent({ days, onOpenDay, onRefresh }: MonthContentProps) {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const canSchedule = usePermission('managePractice');
  const { date, today, selectDate } = useCalendarSelection();
  const offices = sumOfficeCounts(days ?? []);
  const patientCount = offices.reduce((total, office) => total + office.patientCount, 0);
  const stepMonth = (step: number) => selectDate(addMonths(date, step));

  function getOfficeTone(officeId: string): Tone {
    const officeIndex = offices.findIndex(office => office.id === officeId);
    return OFFICE_TONES[officeIndex % OFFICE_TONES.length] ?? 'neutral';
  }

  return (
    <ScrollView
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={styles.content}
    >
      <SwipeArea onSwipe={stepMonth}>
        <Card gap="none" style={styles.gridCard}>
          <PagerRow
            title={days ? t('calendar.patientCount', { count: patientCount }) : t('common.loading')}
            unit="month"
            onStep={stepMonth}
          />
          <MonthGrid
            month={date}
            hasWeekDividers
            renderDay={cellDate => (
              <MonthDayCell
                date={cellDate}
                day={days?.find(day => day.date === cellDate)}
                isToday={cellDate === today}
                isWide={isTablet}
                getOfficeTone={getOfficeTone}
                onPress={() => onOpenDay(cellDate)}
              />
            )}
          />
        </Card>
      </SwipeArea>
      {days?.length === 0 && (
        <AppText color="muted" align="center">
          {t(canSchedule ? 'calendar.emptyMonth' : 'calendar.readOnlyEmptyMonth')}
        </AppText>
      )}
      {offices.length > 0 && (
        <Card title={t('calendar.monthOffices')} gap="sm">
          {offices.map(office => (
            <Row key={office.id}>
              <Row style={styles.initials}>
                <Pill tone={getOfficeTone(office.id)} label={getInitials(office.name)} />
              </Row>
              <AppText style={layoutStyles.fill}>{office.name}</AppText>
              <AppText variant="detail" color="muted">
                {t('calendar.patientCount', { count: office.patientCount })}
              </AppText>
            </Row>
          ))}
        </Card>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.md, gap: spacing.md },
  gridCard: { padding: spacing.xs },
  initials: { minWidth: 38 },
});
