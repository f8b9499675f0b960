import { useTranslation } from 'react-i18next';

import { buildOptions } from '../../../components/common/options';
import { GUARDIAN_RELATIONSHIPS, isMinor } from '../../../domain/intake/questions';
import type { Relationship } from '../../../domain/intake/types';
import { AnswerButtons } from '../fields/AnswerButtons';
import { Question } from '../fields/Question';
import { TextQuestion } from '../fields/TextQuestion';
import { useKiosk } from '../kioskContext';

export function SignerStep() {
  const { t } = useTranslation();
  const { intake, values, setValues } = useKiosk();
  const needsGuardian = isMinor(intake.patient.dob, intake.openedOn);
  const relationships: Relationship[] = needsGuardian
    ? GUARDIAN_RELATIONSHIPS
    : ['self', ...GUARDIAN_RELATIONSHIPS];
  const question = t('kiosk.signer.question', { name: intake.patient.name });

  return (
    <>
      <Question
        name="relationship"
        label={question}
        hint={needsGuardian ? t('kiosk.signer.minorHint') : undefined}
      >
        <AnswerButtons
          label={question}
          options={buildOptions(relationships, value => t(`kiosk.signer.relationships.${value}`))}
          selected={values.relationship}
          onSelect={relationship => setValues({ relationship })}
        />
      </Question>
      {values.relationship !== null && values.relationship !== 'self' && (
        <TextQuestion
          name="signerName"
          label={t('kiosk.signer.name')}
          autoCapitalize="words"
          value={values.signerName}
          onChangeText={signerName => setValues({ signerName })}
        />
      )}
    </>
  );
}
