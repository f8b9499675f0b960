import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/common/Button';
import { DateStrip } from '../../components/common/DateStrip';
import { IconButton } from '../../components/common/IconButton';
import { layoutStyles, Row, Stack } from '../../components/common/Layout';
import { buildOptions } from '../../components/common/options';
import { HeaderSurface } from '../../components/common/ScreenHeader';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import type { CalendarView } from '../../domain/calendar';
import type { LocalDate } from '../../domain/dates';
import { useCalendarSelection } from '../../hooks/useCalendarSelection';
import { usePermission } from '../../hooks/useCurrentUser';
import { useIsTablet } from '../../hooks/useIsTablet';
import { spacing } from '../../styles/metrics';

import { MonthTitle } from './MonthTitle';
import { ProviderPicker } from './ProviderPicker';

const VIEWS: CalendarView[] = ['day', 'month'];

interface CalendarHeaderProps {
  view: CalendarView;
  onChangeView: (view: CalendarView) => void;
  onOpenDay: (date: LocalDate) => void;
}

export function CalendarHeader({ view, onChangeView, onOpenDay }: CalendarHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const canSchedule = usePermission('managePractice');
  const { date, today, providerId, selectDate } = useCalendarSelection();

  const filters = (
    <Row justify="space-between" style={layoutStyles.shrink}>
      <ProviderPicker />
      <SegmentedControl
        label={t('calendar.view')}
        options={buildOptions(VIEWS, value => t(`calendar.views.${value}`))}
        value={view}
        onChange={onChangeView}
        isCompact
      />
    </Row>
  );

  return (
    <HeaderSurface>
      <Stack gap="sm" style={styles.content}>
        <Row>
          <MonthTitle onSelectDate={onOpenDay} />
          {date !== today && (
            <Button
              label={t('common.today')}
              variant="tinted"
              isCompact
              onPress={() => selectDate(today)}
            />
          )}
          {isTablet && filters}
          {canSchedule && (
            <IconButton
              icon={Plus}
              label={t('calendar.addAppointment')}
              isSolid
              onPress={() => navigation.navigate('AppointmentEditor', { date })}
            />
          )}
        </Row>
        {!isTablet && filters}
        {!isTablet && view === 'day' && (
          <DateStrip value={date} providerId={providerId} onChange={selectDate} />
        )}
      </Stack>
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
