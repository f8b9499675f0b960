import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Row, Stack } from '../../components/common/Layout';
import { TextField } from '../../components/common/TextField';
import type { Schemas } from '../../domain/types';
import { useBackButtonOverride } from '../../hooks/useBackButton';
import { useRequestCode, useVerifyCode } from '../../hooks/useEmailSignIn';
import { getErrorMessage, isRefusal } from '../../network/apiError';
import { textStyles } from '../../styles/typography';

const CODE_LENGTH = 6;

interface CodeStepProps {
  email: string;
  onVerified: (signIn: Schemas['SignInResponse']) => void;
  onBack: () => void;
}

export function CodeStep({ email, onVerified, onBack }: CodeStepProps) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const verification = useVerifyCode();
  const resend = useRequestCode();
  const error = verification.error ?? resend.error;
  const canRetry = verification.isError && !isRefusal(verification.error);

  useBackButtonOverride(onBack);

  function verifyCode(digits: string) {
    resend.reset();
    verification.mutate({ email, code: digits }, { onSuccess: onVerified });
  }

  function changeCode(text: string) {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (digits === code || verification.isPending) {
      return;
    }
    setCode(digits);
    verification.reset();
    if (digits.length === CODE_LENGTH) {
      verifyCode(digits);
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
        label={t(canRetry ? 'common.retry' : 'signIn.submit')}
        isDisabled={code.length < CODE_LENGTH}
        isLoading={verification.isPending}
        onPress={() => verifyCode(code)}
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
