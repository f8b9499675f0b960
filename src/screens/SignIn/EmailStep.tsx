import { useFormik } from 'formik';
import Joi from 'joi';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { TextField } from '../../components/common/TextField';
import { createEmailSchema, findFormErrors } from '../../domain/validation';
import { useRequestCode } from '../../hooks/useEmailSignIn';
import { getErrorMessage, isRefusal } from '../../network/apiError';

const schema = Joi.object({ email: createEmailSchema() });

interface EmailStepProps {
  initialEmail: string;
  isLabelHidden: boolean;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, isLabelHidden, onCodeSent }: EmailStepProps) {
  const { t } = useTranslation();
  const request = useRequestCode();
  const form = useFormik({
    initialValues: { email: initialEmail },
    validate: values => findFormErrors(schema, values),
    onSubmit(values) {
      const email = values.email.trim().toLowerCase();
      request.mutate(email, { onSuccess: () => onCodeSent(email) });
    },
  });
  const inputError = form.submitCount > 0 ? form.errors.email : undefined;
  const canRetry = request.isError && !isRefusal(request.error);

  return (
    <>
      <TextField
        label={t('signIn.email')}
        isLabelHidden={isLabelHidden}
        icon={Mail}
        placeholder={t('signIn.emailPlaceholder')}
        value={form.values.email}
        onChangeText={text => {
          request.reset();
          void form.setFieldValue('email', text);
        }}
        onSubmitEditing={form.submitForm}
        error={request.isError ? getErrorMessage(request.error) : inputError}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button
        label={t(canRetry ? 'common.retry' : 'signIn.sendCode')}
        isLoading={request.isPending}
        onPress={form.submitForm}
      />
    </>
  );
}
