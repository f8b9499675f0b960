import { useFormikContext } from 'formik';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { Field } from '../../components/common/Field';
import { SelectField } from '../../components/common/SelectField';
import { PatientRow } from '../../components/patient/PatientRow';
import type { AppointmentValues } from '../../domain/appointmentForm';
import { formatDate } from '../../domain/dates';
import type { Patient } from '../../domain/types';
import { usePatient } from '../../hooks/usePatients';
import { getErrorMessage } from '../../network/apiError';

import { PatientPickerSheet } from './PatientPickerSheet';

/** `fixedPatient` is the patient of a charted appointment, who cannot be replaced. */
export function PatientField({ fixedPatient }: { fixedPatient?: Patient }) {
  const { t } = useTranslation();
  const { values, errors, touched, setFieldValue } = useFormikContext<AppointmentValues>();
  const { data: patient, isLoading, error } = usePatient(values.patientId);

  if (fixedPatient) {
    return (
      <Field label={t('cases.patient')} hint={t('appointments.patientFixed')}>
        <PatientRow patient={fixedPatient} />
      </Field>
    );
  }
  const validationError = touched.patientId ? errors.patientId : undefined;
  return (
    <SelectField
      label={t('cases.patient')}
      icon={UserRound}
      valueText={isLoading ? t('common.loading') : patient?.name}
      hint={patient && t('patients.born', { date: formatDate(patient.dob, 'longDate') })}
      error={error && !patient ? getErrorMessage(error) : validationError}
      renderSheet={closeSheet => (
        <PatientPickerSheet
          onSelect={patientId => setFieldValue('patientId', patientId)}
          onClose={closeSheet}
        />
      )}
    />
  );
}
