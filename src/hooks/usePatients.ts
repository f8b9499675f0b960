import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import {
  getPatientQuery,
  getPatientSearchQuery,
  getPatientVisitsQuery,
} from '../services/api/patients';

const SEARCH_DEBOUNCE_MS = 250;

export function usePatientSearch(text: string) {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text.trim()), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return useInfiniteQuery({
    ...getPatientSearchQuery(debouncedText),
    placeholderData: keepPreviousData,
  });
}

/** The query is disabled while `patientId` is empty. */
export function usePatient(patientId: string) {
  return useQuery({ ...getPatientQuery(patientId), enabled: patientId !== '' });
}

export function usePatientVisits(patientId: string) {
  return useQuery(getPatientVisitsQuery(patientId));
}
