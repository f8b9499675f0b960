import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Stack } from '../../components/common/Layout';
import { useCalendarSelection } from '../../hooks/useCalendarSelection';
import { usePermission } from '../../hooks/useCurrentUser';
import { useStaffNames } from '../../hooks/useStaff';
import { getSetupProgressQuery } from '../../services/api/schedule';

import { SetupGuide } from './SetupGuide';

export function EmptyDay() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canSchedule = usePermission('managePractice');
  const { date, providerId, selectProvider } = useCalendarSelection();
  const providerName = useStaffNames()(providerId);
  const isNewPractice = useQuery(getSetupProgressQuery()).data?.hasAppointments === false;
  const roleMessage = canSchedule ? undefined : t('calendar.readOnlyEmpty.message');

  if (isNewPractice && canSchedule) {
    return <SetupGuide date={date} />;
  }
  return (
    <EmptyState
      icon={CalendarDays}
      title={t(canSchedule ? 'calendar.empty' : 'calendar.readOnlyEmpty.title')}
      message={providerName ? t('calendar.filteredEmpty', { name: providerName }) : roleMessage}
      action={
        <Stack gap="xs">
          {canSchedule && (
            <Button
              label={t('calendar.addAppointment')}
              icon={Plus}
              onPress={() => navigation.navigate('AppointmentEditor', { date })}
            />
          )}
          {providerId !== null && (
            <Button
              label={t('calendar.showAllProviders')}
              variant="link"
              onPress={() => selectProvider(null)}
            />
          )}
        </Stack>
      }
    />
  );
}
