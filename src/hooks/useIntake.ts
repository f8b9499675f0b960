import { useQueries, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { listCases } from '../domain/cases';
import type { Allergy } from '../domain/chart/allergies';
import { compareSignedIntakes, findLocalIntake, listSubmissions } from '../domain/intake/status';
import type { LocalIntake, SignedIntake } from '../domain/intake/types';
import { MINUTE_MS } from '../domain/time';
import {
  getConsentTextsQuery,
  getPatientIntakeQuery,
  saveConsentText,
} from '../services/api/intake';
import { getDayScheduleQuery } from '../services/api/schedule';

import { useInvalidatingMutation } from './useInvalidatingMutation';
import { useStoreSelector } from './useStore';
import { useToast } from './useToast';
import { useToday } from './useToday';

const refetchInterval = 10 * MINUTE_MS;

export function useConsentTexts() {
  return useQuery(getConsentTextsQuery());
}

export function useSaveConsentText() {
  return useInvalidatingMutation(saveConsentText, getConsentTextsQuery().queryKey);
}

export function usePatientIntake(patientId: string) {
  return useQuery(getPatientIntakeQuery(patientId));
}

/** Returns the patient's draft, or signed intake, that is still on this device. */
export function useLocalIntake(patientId: string): LocalIntake | undefined {
  return useStoreSelector(state => findLocalIntake(state.intake.localIntakes, patientId));
}

/** Returns the patient's signed intakes that this device has not uploaded, oldest first. */
function useUnsyncedIntakes(patientId: string): SignedIntake[] {
  const localIntakes = useStoreSelector(state => state.intake.localIntakes);
  return listSubmissions(localIntakes).filter(submission => submission.patientId === patientId);
}

/** The patient's record gets these allergies only with the upload, which may follow the case. */
export function useUnsyncedAllergies(patientId: string): Allergy[] {
  return useUnsyncedIntakes(patientId).flatMap(intake => intake.answers.allergies);
}

/** Returns the patient's most recently signed intake, whether or not it is uploaded. */
export function useLatestIntake(patientId: string): SignedIntake | undefined {
  const uploadedIntake = usePatientIntake(patientId).data?.latest;
  const intakes = useUnsyncedIntakes(patientId).concat(uploadedIntake ?? []);
  return intakes.sort(compareSignedIntakes).pop();
}

/** Keeps what the kiosk needs for today's patients in the offline cache. */
export function useIntakePreload(): void {
  const schedule = useQuery(getDayScheduleQuery(useToday())).data;
  const patientIds = new Set(schedule ? listCases(schedule).map(item => item.patientId) : []);

  useQuery({ ...getConsentTextsQuery(), refetchInterval });
  useQueries({
    queries: [...patientIds].map(id => ({ ...getPatientIntakeQuery(id), refetchInterval })),
  });
}

/** Reports a refused intake on any screen, because its patient may not be on the visible day. */
export function useIntakeRefusalToast(): void {
  const { t } = useTranslation();
  const showToast = useToast();
  const name = useStoreSelector(
    state => state.intake.localIntakes.find(intake => intake.refusalCode !== null)?.patient.name,
  );

  useEffect(() => {
    if (name !== undefined) {
      showToast({ message: t('intake.refusedToast', { name }), isError: true });
    }
  }, [name, showToast, t]);
}
