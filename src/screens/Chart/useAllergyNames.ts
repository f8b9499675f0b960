import { listAllergies, listAllergyNames } from '../../domain/chart/allergies';
import { useUnsyncedAllergies } from '../../hooks/useIntake';

import { useChartContext } from './chartContext';

/** Names every allergy of the open chart's patient that this device knows of. */
export function useAllergyNames(): string[] {
  const { chart, scheduledCase } = useChartContext();
  const unsyncedAllergies = useUnsyncedAllergies(scheduledCase.patientId);
  return listAllergyNames(listAllergies(scheduledCase.patient, chart, unsyncedAllergies));
}
