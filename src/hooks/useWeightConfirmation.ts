import { useTranslation } from 'react-i18next';

import { formatAge } from '../domain/cases';
import type { LocalDate } from '../domain/dates';
import { formatWeightInBothUnits, isWeightPlausible } from '../domain/weight';

import { useConfirmation } from './useConfirmation';

/** Returns a function that asks about a weight that is implausible for the age, and resolves to whether to keep it. */
export function useWeightConfirmation() {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();

  return async function confirmWeight(
    weightKg: number,
    dob: LocalDate,
    onDate: LocalDate,
  ): Promise<boolean> {
    return (
      isWeightPlausible(weightKg, dob, onDate) ||
      requestConfirmation({
        title: t('patients.implausibleWeight.title'),
        message: t('patients.implausibleWeight.message', {
          weight: formatWeightInBothUnits(weightKg),
          age: formatAge(dob, onDate),
        }),
        confirmLabel: t('patients.implausibleWeight.confirm'),
        cancelLabel: t('patients.implausibleWeight.cancel'),
      })
    );
  };
}
