import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { DetailCard } from '../../components/common/DetailCard';
import { IconButton } from '../../components/common/IconButton';
import { QueryView } from '../../components/common/QueryView';
import { Screen, ScreenContent, ScreenFooter } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { FilesCard } from '../../components/files/FilesCard';
import { IntakeCard } from '../../components/intake/IntakeCard';
import {
  listContactDetails,
  listHealthDetails,
  listInsuranceDetails,
} from '../../domain/patientDetails';
import { usePatient } from '../../hooks/usePatients';
import { useScheduleRefresh } from '../../hooks/useSchedule';

import { IdentityCard } from './IdentityCard';
import { VisitsCard } from './VisitsCard';

export function PatientScreen({ route }: StaticScreenProps<{ patientId: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refreshSchedule = useScheduleRefresh();
  const { patientId } = route.params;
  const patientQuery = usePatient(patientId);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('cases.patient')}
          subtitle={patientQuery.data?.name}
          action={
            <IconButton
              icon={Pencil}
              label={t('patients.editTitle')}
              color="primary"
              onPress={() => navigation.navigate('PatientEditor', { patientId })}
            />
          }
        />
      }
      footer={
        patientQuery.data && (
          <ScreenFooter>
            <Button
              label={t('appointments.newTitle')}
              icon={CalendarPlus}
              onPress={() =>
                navigation.navigate('AppointmentEditor', { patient: { id: patientId } })
              }
            />
          </ScreenFooter>
        )
      }
    >
      <QueryView query={patientQuery}>
        {patient => (
          <ScreenContent onRefresh={refreshSchedule}>
            <IdentityCard patient={patient} lastVisit={patient.lastVisit} />
            <DetailCard title={t('patients.health')} details={listHealthDetails(patient)} />
            <DetailCard title={t('patients.contact')} details={listContactDetails(patient)} />
            <DetailCard title={t('patients.insurance')} details={listInsuranceDetails(patient)} />
            <VisitsCard patientId={patientId} />
            <IntakeCard patient={patient} />
            <FilesCard patientId={patientId} />
          </ScreenContent>
        )}
      </QueryView>
    </Screen>
  );
}
