import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ScreenLoader } from '../../components/common/ScreenLoader';
import { buildPatientValues } from '../../domain/patientForm';
import { usePatient } from '../../hooks/usePatients';

import { PatientForm } from './PatientForm';

export type PatientEditorParams = {
  /** Absent for a new patient. */
  patientId?: string;
  /** A search that found nobody. If it is a name, the form starts with it. */
  searchText?: string;
  /** Returns the patient to the appointment editor instead of opening their page. */
  isForAppointment?: boolean;
};

export function PatientEditorScreen({ route }: StaticScreenProps<PatientEditorParams>) {
  const navigation = useNavigation();
  const { patientId, searchText = '', isForAppointment } = route.params;

  function openNextScreen(id: string) {
    navigation.dispatch(
      isForAppointment
        ? StackActions.popTo('AppointmentEditor', { patient: { id } }, { merge: true })
        : StackActions.replace('Patient', { patientId: id }),
    );
  }

  if (patientId) {
    return <ExistingPatient patientId={patientId} />;
  }
  const name = /\d/.test(searchText) ? '' : searchText.trim();
  return <PatientForm initialValues={{ ...buildPatientValues(), name }} onDone={openNextScreen} />;
}

function ExistingPatient({ patientId }: { patientId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const patientQuery = usePatient(patientId);
  return (
    <ScreenLoader title={t('patients.editTitle')} query={patientQuery}>
      {patient => (
        <PatientForm
          patient={patient}
          initialValues={buildPatientValues(patient)}
          onDone={() => navigation.goBack()}
        />
      )}
    </ScreenLoader>
  );
}
