import type { StaticScreenProps } from '@react-navigation/native';
import Joi from 'joi';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/common/Card';
import { FormScreen } from '../../../components/common/FormScreen';
import { FormTextField } from '../../../components/common/FormTextField';
import { ScreenLoader } from '../../../components/common/ScreenLoader';
import type { ConsentText } from '../../../domain/intake/types';
import { formatNumber } from '../../../domain/numbers';
import { createRequiredTextSchema, MAX_NAME_LENGTH } from '../../../domain/validation';
import { useConsentTexts, useSaveConsentText } from '../../../hooks/useIntake';
import { useScreenForm } from '../../../hooks/useScreenForm';
import { useVersionedSave } from '../useVersionedSave';

const MAX_BODY_LENGTH = 15_000;

export type ConsentTextEditorParams = Pick<ConsentText, 'kind' | 'language'>;

export function ConsentTextEditorScreen({ route }: StaticScreenProps<ConsentTextEditorParams>) {
  const { t } = useTranslation();
  const { kind, language } = route.params;
  return (
    <ScreenLoader title={t(`intake.consents.kinds.${kind}`)} query={useConsentTexts()}>
      {texts => {
        const text = texts.find(item => item.kind === kind && item.language === language);
        return text && <ConsentTextForm text={text} />;
      }}
    </ScreenLoader>
  );
}

function ConsentTextForm({
  text: { kind, language, title, body, version },
}: {
  text: ConsentText;
}) {
  const { t } = useTranslation();
  const { mutateAsync: saveText } = useSaveConsentText();
  const { saveContent } = useVersionedSave<Pick<ConsentText, 'title' | 'body'>>(
    { id: kind, version },
    edit => saveText({ kind, language, title: edit.title, body: edit.body, version: edit.version }),
  );
  const form = useScreenForm({
    initialValues: { title, body },
    schema: Joi.object({
      title: createRequiredTextSchema(t('intake.consents.titleRequired')),
      body: createRequiredTextSchema(
        t('intake.consents.bodyRequired', { maxLength: formatNumber(MAX_BODY_LENGTH) }),
      ).max(MAX_BODY_LENGTH),
    }),
    successMessage: t('intake.consents.saved'),
    onSave: saveContent,
  });

  return (
    <FormScreen
      title={t(`intake.consents.kinds.${kind}`)}
      subtitle={t(`intake.languages.${language}`)}
      form={form}
    >
      <Card>
        <FormTextField
          name="title"
          label={t('intake.consents.title')}
          maxLength={MAX_NAME_LENGTH}
        />
        <FormTextField
          name="body"
          label={t('intake.consents.body')}
          hint={t('intake.consents.bodyHint')}
          multiline
          style={styles.body}
        />
      </Card>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  body: { minHeight: 280 },
});
