import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { CheckRow } from '../../../components/common/CheckRow';
import { Divider, Stack } from '../../../components/common/Layout';
import { toggleItem } from '../../../domain/collections';
import { type HealthQuestion, listHealthQuestions } from '../../../domain/intake/questions';
import type { ConditionValues } from '../../../domain/intake/types';
import { MAX_SHORT_TEXT_LENGTH } from '../../../domain/validation';
import { Panel } from '../fields/Panel';
import { KioskTextField, TextQuestion } from '../fields/TextQuestion';
import { YesNoQuestion } from '../fields/YesNoQuestion';
import { useKiosk } from '../kioskContext';

const MAX_NOTES_LENGTH = 2000;

export function HistoryStep() {
  const { t } = useTranslation();
  const { intake, values, setValues } = useKiosk();

  return (
    <>
      {listHealthQuestions(intake).map(question => (
        <ConditionQuestion key={question.key} question={question} />
      ))}
      <TextQuestion
        label={t('kiosk.history.notes')}
        hint={t('kiosk.history.notesHint')}
        multiline
        maxLength={MAX_NOTES_LENGTH}
        value={values.notes}
        onChangeText={notes => setValues({ notes })}
      />
    </>
  );
}

function ConditionQuestion({ question: { key, followUps } }: { question: HealthQuestion }) {
  const { t } = useTranslation();
  const { values, setValues } = useKiosk();
  const answer = values.conditions[key];

  function updateAnswer(changes: Partial<ConditionValues>) {
    const newAnswer = { isPresent: false, followUps: [], note: '', ...answer, ...changes };
    setValues({ conditions: { ...values.conditions, [key]: newAnswer } });
  }

  return (
    <>
      <YesNoQuestion
        name={key}
        label={t(`kiosk.history.conditions.${key}`)}
        hint={key === 'malignantHyperthermia' ? t('kiosk.history.hyperthermiaHint') : undefined}
        value={answer?.isPresent ?? null}
        onChange={isPresent => updateAnswer({ isPresent })}
      />
      {answer?.isPresent && (
        <Panel gap="xs">
          {followUps.length > 0 && (
            <Stack>
              <AppText variant="strong" color="primary">
                {t('kiosk.checkAll')}
              </AppText>
              {followUps.map(followUp => (
                <CheckRow
                  key={followUp}
                  label={t(`kiosk.history.followUps.${followUp}`)}
                  isChecked={answer.followUps.includes(followUp)}
                  onChange={() =>
                    updateAnswer({ followUps: toggleItem(answer.followUps, followUp) })
                  }
                />
              ))}
            </Stack>
          )}
          <KioskTextField
            label={t('kiosk.history.conditionNote')}
            maxLength={MAX_SHORT_TEXT_LENGTH}
            value={answer.note}
            onChangeText={note => updateAnswer({ note })}
          />
        </Panel>
      )}
      <Divider />
    </>
  );
}
