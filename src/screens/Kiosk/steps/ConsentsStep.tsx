import Eraser from 'lucide-react-native/icons/eraser';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { CheckRow } from '../../../components/common/CheckRow';
import { Divider, Row, Stack } from '../../../components/common/Layout';
import { toggleItem } from '../../../domain/collections';
import { getSignerName, listConsents } from '../../../domain/intake/drafts';
import { Panel } from '../fields/Panel';
import { Question, useFieldError } from '../fields/Question';
import { SignaturePad } from '../fields/SignaturePad';
import { useKiosk } from '../kioskContext';

export function ConsentsStep() {
  const { t } = useTranslation();
  const { intake, values, setValues } = useKiosk();
  const { acceptedConsents, relationship } = values;
  const signatureError = useFieldError('signature');

  return (
    <>
      {listConsents(intake).map(({ kind, title, body }) => (
        <Question key={kind} name={kind} label={title}>
          <Panel>
            <AppText>{body}</AppText>
          </Panel>
          <CheckRow
            label={t(`kiosk.consents.accept.${kind}`)}
            isChecked={acceptedConsents.includes(kind)}
            onChange={() => setValues({ acceptedConsents: toggleItem(acceptedConsents, kind) })}
          />
          <Divider />
        </Question>
      ))}
      <Question
        name="signature"
        label={t('kiosk.consents.sign')}
        hint={t('kiosk.consents.signHint')}
        isErrorHidden
      >
        <SignaturePad
          label={t('kiosk.consents.pad')}
          strokes={values.signature}
          error={signatureError}
          onChange={signature => setValues({ signature })}
        />
        <Row>
          <Stack fill>
            <AppText variant="strong">{getSignerName(values)}</AppText>
            {relationship && (
              <AppText color="muted">{t(`kiosk.signer.relationships.${relationship}`)}</AppText>
            )}
          </Stack>
          <Button
            label={t('kiosk.consents.clear')}
            icon={Eraser}
            variant="outline"
            isCompact
            isDisabled={values.signature.length === 0}
            onPress={() => setValues({ signature: [] })}
          />
        </Row>
      </Question>
    </>
  );
}
