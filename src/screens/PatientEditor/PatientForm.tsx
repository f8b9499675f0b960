import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConflictBanner } from '../../components/common/ConflictBanner';
import { FormScreen } from '../../components/common/FormScreen';
import type { LocalDate } from '../../domain/dates';
import { listPatientDetails } from '../../domain/patientDetails';
import {
  buildPatientFields,
  buildPatientValues,
  createPatientSchema,
  type PatientValues,
} from '../../domain/patientForm';
import type { Patient } from '../../domain/types';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useScheduleRefresh } from '../../hooks/useSchedule';
import { useToday } from '../../hooks/useToday';
import { useWeightConfirmation } from '../../hooks/useWeightConfirmation';
import {
  createPatient,
  findDuplicatePatients,
  getPatientQuery,
  updatePatient,
} from '../../services/api/patients';

import { DuplicateSheet } from './DuplicateSheet';
import { PatientFormCards } from './PatientFormCards';

interface PatientFormProps {
  patient?: Patient;
  initialValues: PatientValues;
  /** Receives the saved patient's id, or that of an existing patient whom the user chose instead. */
  onDone: (patientId: string) => void;
}

interface DuplicatePrompt {
  duplicates: Patient[];
  resolve: (shouldCreate: boolean) => void;
}

export function PatientForm({ patient, initialValues, onDone }: PatientFormProps) {
  const { t } = useTranslation();
  const today = useToday();
  const queryClient = useQueryClient();
  const refreshSchedule = useScheduleRefresh();
  const confirmWeight = useWeightConfirmation();
  const [duplicatePrompt, setDuplicatePrompt] = useState<DuplicatePrompt | null>(null);

  async function confirmNewPatient(
    name: string,
    dob: LocalDate,
    newPatientId: string,
  ): Promise<boolean> {
    // An unconfirmed save may already have stored this same patient.
    const duplicates = (await findDuplicatePatients({ name, dob })).filter(
      ({ id }) => id !== newPatientId,
    );
    return (
      duplicates.length === 0 || new Promise(resolve => setDuplicatePrompt({ duplicates, resolve }))
    );
  }

  function answerPrompt(shouldCreate: boolean) {
    setDuplicatePrompt(null);
    duplicatePrompt?.resolve(shouldCreate);
  }

  const form = useRecordForm({
    record: patient,
    initialValues,
    schema: createPatientSchema(today),
    successMessage: t('patients.saved'),
    buildValues: buildPatientValues,
    buildFields: (values: PatientValues) => buildPatientFields(values, today),
    createRecord: createPatient,
    updateRecord: updatePatient,
    fetchRecord: id => queryClient.fetchQuery({ ...getPatientQuery(id), staleTime: 0 }),
    async confirmSave({ name, dob, weightKg }, patientId) {
      if (!patient && !(await confirmNewPatient(name, dob, patientId))) {
        return false;
      }
      const isAlreadyConfirmed = weightKg === patient?.weightKg && dob === patient.dob;
      return weightKg === null || isAlreadyConfirmed || confirmWeight(weightKg, dob, today);
    },
    onSaved(patientId) {
      void refreshSchedule();
      onDone(patientId);
    },
  });

  function selectExistingPatient(patientId: string) {
    answerPrompt(false);
    form.exitForm(() => onDone(patientId));
  }

  return (
    <FormScreen title={t(patient ? 'patients.editTitle' : 'patients.newTitle')} form={form}>
      <ConflictBanner conflict={form.conflict} listDetails={listPatientDetails} />
      <PatientFormCards />
      {duplicatePrompt && (
        <DuplicateSheet
          duplicates={duplicatePrompt.duplicates}
          onSelect={selectExistingPatient}
          onCreate={() => answerPrompt(true)}
          onClose={() => answerPrompt(false)}
        />
      )}
    </FormScreen>
  );
}
