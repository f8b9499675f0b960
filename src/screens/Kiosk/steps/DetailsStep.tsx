import { useTranslation } from 'react-i18next';

import { FieldPair } from '../../../components/common/FieldPair';
import { Row, Stack } from '../../../components/common/Layout';
import { buildOptions } from '../../../components/common/options';
import { SEXES } from '../../../domain/patientDetails';
import { AnswerButtons } from '../fields/AnswerButtons';
import { Question } from '../fields/Question';
import { KioskTextField, TextQuestion } from '../fields/TextQuestion';
import { useKiosk } from '../kioskContext';

// Separate fields, because Spanish puts the day first and American English the month.
const DATE_PARTS = [
  { name: 'birthMonth', maxLength: 2 },
  { name: 'birthDay', maxLength: 2 },
  { name: 'birthYear', maxLength: 4 },
] as const;
const WEIGHT_UNITS = ['lb', 'kg'] as const;

export function DetailsStep() {
  const { t } = useTranslation();
  const { values, errors, setValues } = useKiosk();

  return (
    <>
      <TextQuestion
        name="name"
        label={t('kiosk.details.name')}
        autoCapitalize="words"
        value={values.name}
        onChangeText={name => setValues({ name })}
      />
      <Question name="birthYear" label={t('kiosk.details.dob')}>
        <Row align="flex-start">
          {DATE_PARTS.map(({ name, maxLength }) => (
            <Stack key={name} fill>
              <KioskTextField
                label={t(`kiosk.details.${name}`)}
                placeholder={t(`kiosk.details.placeholders.${name}`)}
                inputMode="numeric"
                maxLength={maxLength}
                isInvalid={!!errors.birthYear}
                value={values[name]}
                onChangeText={text => setValues({ [name]: text })}
              />
            </Stack>
          ))}
        </Row>
      </Question>
      <Question label={t('kiosk.details.sex')}>
        <AnswerButtons
          label={t('kiosk.details.sex')}
          options={buildOptions(SEXES, sex => t(`kiosk.details.sexes.${sex}`))}
          selected={values.sex}
          onSelect={sex => setValues({ sex })}
        />
      </Question>
      <Question name="weight" label={t('kiosk.details.weight')}>
        <FieldPair>
          <KioskTextField
            label={t('kiosk.details.weight')}
            isLabelHidden
            inputMode="decimal"
            isInvalid={!!errors.weight}
            value={values.weight}
            onChangeText={weight => setValues({ weight })}
          />
          <AnswerButtons
            label={t('kiosk.details.weightUnit')}
            options={buildOptions(WEIGHT_UNITS)}
            selected={values.weightUnit}
            onSelect={weightUnit => setValues({ weightUnit })}
          />
        </FieldPair>
      </Question>
      <TextQuestion
        name="phone"
        label={t('kiosk.details.phone')}
        inputMode="tel"
        value={values.phone}
        onChangeText={phone => setValues({ phone })}
      />
      <TextQuestion
        name="email"
        label={t('kiosk.details.email')}
        inputMode="email"
        autoCapitalize="none"
        value={values.email}
        onChangeText={email => setValues({ email })}
      />
    </>
  );
}
