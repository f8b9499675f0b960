import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { includesAllergy, listAllergyNames } from '../../domain/chart/allergies';
import type { Patient } from '../../domain/types';
import { useUnsyncedAllergies } from '../../hooks/useIntake';
import { Pill } from '../common/Pill';

/** Names the allergies that are only in an intake that has not uploaded, if there are any. */
export function NewAllergiesPill({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  const names = listAllergyNames(
    useUnsyncedAllergies(patient.id).filter(
      allergy => !includesAllergy(patient.allergies, allergy),
    ),
  );
  if (names.length === 0) {
    return null;
  }
  return (
    <Pill
      tone="danger"
      icon={TriangleAlert}
      label={t('intake.newAllergies', { allergies: [...new Set(names)].join(', ') })}
    />
  );
}
