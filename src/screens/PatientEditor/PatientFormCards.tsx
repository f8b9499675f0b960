import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/common/Card';
import { ChipGroup } from '../../components/common/ChipGroup';
import { FieldPair } from '../../components/common/FieldPair';
import { FormTextField } from '../../components/common/FormTextField';
import { buildOptions } from '../../components/common/options';
import { formatAge } from '../../domain/cases';
import { parseDateOfBirth } from '../../domain/dateOfBirth';
import { formatDate } from '../../domain/dates';
import { SEXES } from '../../domain/patientDetails';
import type { PatientValues } from '../../domain/patientForm';
import { joinDetails } from '../../domain/text';
import { useToday } from '../../hooks/useToday';

import { WeightField } from './WeightField';

// Autofill would offer the details of the device's owner, not the patient's.
const LITERAL_INPUT = { autoComplete: 'off', autoCorrect: false } as const;

export function PatientFormCards() {
  const { t } = useTranslation();
  const today = useToday();
  const { values, setFieldValue } = useFormikContext<PatientValues>();
  const { date: dob } = parseDateOfBirth(values.dob, today);

  return (
    <>
      <Card>
        <FormTextField
          name="name"
          label={t('patients.name')}
          autoCapitalize="words"
          {...LITERAL_INPUT}
        />
        <FormTextField
          name="dob"
          label={t('cases.dateOfBirth')}
          placeholder={t('patients.dobPlaceholder')}
          hint={dob && joinDetails(formatDate(dob, 'longDate'), formatAge(dob, today))}
          keyboardType="numbers-and-punctuation"
          {...LITERAL_INPUT}
        />
        <ChipGroup
          label={t('patients.sex')}
          options={buildOptions(SEXES, sex => t(`cases.sex.${sex}`))}
          selected={values.sex}
          onSelect={sex => setFieldValue('sex', sex === values.sex ? 'unknown' : sex)}
          isJustified
        />
      </Card>
      <Card title={t('patients.health')}>
        <FieldPair>
          <WeightField unit="kg" />
          <WeightField unit="lb" />
        </FieldPair>
        <FormTextField
          name="allergies"
          label={t('patients.allergies')}
          hint={t('patients.allergiesHint')}
          autoCapitalize="none"
          {...LITERAL_INPUT}
        />
      </Card>
      <Card title={t('patients.contact')}>
        <FormTextField
          name="guardianName"
          label={t('cases.guardian')}
          autoCapitalize="words"
          {...LITERAL_INPUT}
        />
        <FormTextField name="phone" label={t('cases.phone')} inputMode="tel" {...LITERAL_INPUT} />
        <FormTextField
          name="email"
          label={t('patients.email')}
          inputMode="email"
          autoCapitalize="none"
          {...LITERAL_INPUT}
        />
      </Card>
      <Card title={t('patients.insurance')}>
        <FormTextField
          name="insuranceCarrier"
          label={t('patients.insuranceCarrier')}
          autoCapitalize="words"
        />
        <FieldPair>
          <FormTextField
            name="insuranceMemberId"
            label={t('patients.insuranceMemberId')}
            autoCapitalize="characters"
            {...LITERAL_INPUT}
          />
          <FormTextField
            name="insuranceGroupNumber"
            label={t('patients.insuranceGroupNumber')}
            autoCapitalize="characters"
            {...LITERAL_INPUT}
          />
        </FieldPair>
      </Card>
    </>
  );
}
