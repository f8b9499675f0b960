import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building-2';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScreenLoader } from '../../components/common/ScreenLoader';
import { buildAppointmentValues, buildNewAppointmentValues } from '../../domain/appointmentForm';
import { listSelectableStaff } from '../../domain/calendar';
import type { LocalDate } from '../../domain/dates';
import { useCalendarSelection } from '../../hooks/useCalendarSelection';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useOffices } from '../../hooks/useOffices';
import { useCase } from '../../hooks/useSchedule';
import { useStaff } from '../../hooks/useStaff';
import { useToday } from '../../hooks/useToday';

import { AppointmentForm } from './AppointmentForm';

export type AppointmentEditorParams = {
  /** Absent for a new appointment. */
  appointmentId?: string;
  /** The day of a new appointment. */
  date?: LocalDate;
  /** Selects this patient. Each navigation passes a new object, so the same patient can be selected again. */
  patient?: { id: string };
};

export function AppointmentEditorScreen({
  route: { params },
}: StaticScreenProps<AppointmentEditorParams>) {
  return params.appointmentId ? (
    <ExistingAppointment {...params} appointmentId={params.appointmentId} />
  ) : (
    <NewAppointment {...params} />
  );
}

function ExistingAppointment({
  appointmentId,
  patient,
}: AppointmentEditorParams & { appointmentId: string }) {
  const { t } = useTranslation();
  const caseQuery = useCase(appointmentId);
  return (
    <ScreenLoader title={t('appointments.editTitle')} query={caseQuery}>
      {scheduledCase => (
        <AppointmentForm
          scheduledCase={scheduledCase}
          initialValues={buildAppointmentValues(scheduledCase)}
          selectedPatient={patient}
        />
      )}
    </ScreenLoader>
  );
}

function NewAppointment({ date, patient }: AppointmentEditorParams) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const providerIds = useDefaultProviderIds();
  const officesQuery = useOffices();
  const offices = officesQuery.data?.filter(office => !office.isArchived) ?? [];

  if (offices.length === 0) {
    return (
      <Screen header={<ScreenHeader title={t('appointments.newTitle')} />}>
        <QueryView query={officesQuery}>
          {() => (
            <EmptyState
              icon={Building}
              title={t('appointments.noOffice.title')}
              message={t('appointments.noOffice.message')}
              action={
                <Button
                  label={t('calendar.setup.office.action')}
                  onPress={() => navigation.navigate('OfficeEditor')}
                />
              }
            />
          )}
        </QueryView>
      </Screen>
    );
  }
  const defaultValues = buildNewAppointmentValues(
    date ?? today,
    offices.length === 1 ? offices[0] : undefined,
  );
  return (
    <AppointmentForm
      initialValues={{ ...defaultValues, patientId: patient?.id ?? '', providerIds }}
      selectedPatient={patient}
    />
  );
}

/** Returns the practice's only provider, else the calendar's provider, else the user if they are one. */
function useDefaultProviderIds(): string[] {
  const { id: userId } = useCurrentUser();
  const preferredId = useCalendarSelection().providerId ?? userId;
  const providerIds = listSelectableStaff(useStaff().data ?? [], 'provider').map(({ id }) => id);
  return providerIds.length === 1 ? providerIds : providerIds.filter(id => id === preferredId);
}
