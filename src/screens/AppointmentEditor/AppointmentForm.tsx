import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/common/Card';
import { ConflictBanner } from '../../components/common/ConflictBanner';
import { FormScreen } from '../../components/common/FormScreen';
import { FormTextField } from '../../components/common/FormTextField';
import {
  type AppointmentValues,
  buildAppointmentFields,
  buildAppointmentValues,
  createAppointmentSchema,
} from '../../domain/appointmentForm';
import type { ScheduledCase } from '../../domain/types';
import { useCalendarSelection } from '../../hooks/useCalendarSelection';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useScheduleRefresh } from '../../hooks/useSchedule';
import { useVisitDetails } from '../../hooks/useVisitDetails';
import { createAppointment, updateAppointment } from '../../services/api/appointments';
import { getCaseQuery } from '../../services/api/schedule';

import { DeleteAppointmentButton } from './DeleteAppointmentButton';
import { OverlapWarnings } from './OverlapWarnings';
import { PatientField } from './PatientField';
import { PaymentCard } from './PaymentCard';
import { ScheduleCard } from './ScheduleCard';
import { StaffField } from './StaffField';

interface AppointmentFormProps {
  scheduledCase?: ScheduledCase;
  initialValues: AppointmentValues;
  selectedPatient?: { id: string };
}

export function AppointmentForm({
  scheduledCase,
  initialValues,
  selectedPatient,
}: AppointmentFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const refreshSchedule = useScheduleRefresh();
  const listVisitDetails = useVisitDetails();
  const { selectDate } = useCalendarSelection();

  function closeEditor() {
    void refreshSchedule();
    navigation.goBack();
  }

  const form = useRecordForm({
    record: scheduledCase,
    initialValues,
    schema: createAppointmentSchema(),
    successMessage: t('appointments.saved'),
    buildValues: buildAppointmentValues,
    buildFields: buildAppointmentFields,
    createRecord: createAppointment,
    updateRecord: updateAppointment,
    fetchRecord: id => queryClient.fetchQuery({ ...getCaseQuery(id), staleTime: 0 }),
    onSaved(_id, values) {
      selectDate(values.date);
      closeEditor();
    },
  });

  const { setFieldValue } = form;
  useEffect(() => {
    if (selectedPatient) {
      void setFieldValue('patientId', selectedPatient.id);
    }
  }, [selectedPatient, setFieldValue]);

  return (
    <FormScreen
      title={t(scheduledCase ? 'appointments.editTitle' : 'appointments.newTitle')}
      form={form}
    >
      <ConflictBanner
        conflict={form.conflict}
        listDetails={item => [
          { label: t('cases.patient'), value: item.patient.name },
          ...listVisitDetails(item),
        ]}
      />
      <Card>
        <PatientField fixedPatient={scheduledCase?.chart ? scheduledCase.patient : undefined} />
      </Card>
      <ScheduleCard />
      <Card title={t('appointments.team')}>
        <StaffField name="providerIds" staffRole="provider" label={t('cases.providers')} />
        <OverlapWarnings appointmentId={form.recordId} />
        <StaffField
          name="anesAssistantIds"
          staffRole="anesAssistant"
          label={t('cases.assistants')}
        />
      </Card>
      <Card title={t('appointments.treatment')}>
        <FormTextField name="procedure" label={t('cases.procedure')} />
        <FormTextField
          name="dentist"
          label={t('cases.dentist')}
          autoCapitalize="words"
          autoCorrect={false}
        />
      </Card>
      <PaymentCard />
      {scheduledCase && (
        <DeleteAppointmentButton
          scheduledCase={scheduledCase}
          onDeleted={() => form.exitForm(closeEditor)}
        />
      )}
    </FormScreen>
  );
}
