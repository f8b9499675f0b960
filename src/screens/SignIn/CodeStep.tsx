import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Row, Stack } from '../../components/common/Layout';
import { TextField } from '../../components/common/TextField';
import { useRequestCode, useVerifyCode } from '../../hooks/useEmailSignIn';
import { getErrorMessage } from '../../network/apiError';
import { textStyles } from '../../styles/typography';

const CODE_LENGTH = 6;

export function CodeStep({ email, onBack }: { email: string; onBack: () => void }) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const verification = useVerifyCode();
  const resend = useRequestCode();
  const error = verification.error ?? resend.error;

  function changeCode(text: string) {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (digits === code || verification.isPending) {
      return;
    }
    setCode(digits);
    verification.reset();
    if (digits.length === CODE_LENGTH) {
      verification.mutate({ email, code: digits });
    }
  }

  function resendCode() {
    changeCode('');
    resend.mutate(email);
  }

  return (
    <>
      <Stack>
        <AppText role="heading" variant="title" align="center">
          {t('signIn.codeTitle')}
        </AppText>
        <AppText variant="detail" color="muted" align="center">
          {t(resend.isSuccess ? 'signIn.codeResent' : 'signIn.codeSent', { email })}
        </AppText>
      </Stack>
      <TextField
        label={t('signIn.code')}
        isLabelHidden
        value={code}
        onChangeText={changeCode}
        error={error ? getErrorMessage(error) : undefined}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
      />
      <Button
        label={t('signIn.submit')}
        isDisabled={code.length < CODE_LENGTH}
        isLoading={verification.isPending}
        onPress={() => verification.mutate({ email, code })}
      />
      <Row justify="space-between" wrap>
        <Button label={t('signIn.changeEmail')} variant="link" isCompact onPress={onBack} />
        <Button
          label={t('signIn.resend')}
          variant="link"
          isCompact
          isLoading={resend.isPending}
          onPress={resendCode}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    height: 60,
    textAlign: 'center',
    letterSpacing: 12,
    fontFamily: textStyles.number.fontFamily,
    fontSize: textStyles.number.fontSize,
  },
});
