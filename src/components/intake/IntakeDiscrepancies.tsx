import IdCard from 'lucide-react-native/icons/id-card';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../domain/dates';
import type { IntakeAnswers } from '../../domain/intake/types';
import { normalizeText } from '../../domain/text';
import type { Patient } from '../../domain/types';
import { Banner } from '../common/Banner';

interface IntakeDiscrepanciesProps {
  patient: Patient;
  answers: IntakeAnswers;
  isDobHidden: boolean;
}

/** Shows where the answers contradict the patient's record, which they do not overwrite. */
export function IntakeDiscrepancies({ patient, answers, isDobHidden }: IntakeDiscrepanciesProps) {
  const { t } = useTranslation();
  const { dob, name } = answers.details;
  const reportedAllergies = answers.allergies.map(({ substance }) => normalizeText(substance));
  const omittedAllergies = patient.allergies.filter(
    allergy => !reportedAllergies.includes(normalizeText(allergy)),
  );

  return (
    <>
      {dob !== patient.dob && !isDobHidden && (
        <Banner
          icon={IdCard}
          title={t('intake.dobDiffers')}
          message={t('intake.comparison', {
            recorded: formatDate(patient.dob, 'longDate'),
            entered: formatDate(dob, 'longDate'),
          })}
        />
      )}
      {normalizeText(name) !== normalizeText(patient.name) && (
        <Banner
          icon={IdCard}
          title={t('intake.nameDiffers')}
          message={t('intake.comparison', { recorded: patient.name, entered: name })}
        />
      )}
      {omittedAllergies.length > 0 && (
        <Banner
          title={t('intake.allergyOmitted', { count: omittedAllergies.length })}
          message={t('intake.allergyKept', { allergies: omittedAllergies.join(', ') })}
        />
      )}
    </>
  );
}
