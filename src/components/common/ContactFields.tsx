import { useTranslation } from 'react-i18next';

import { MAX_NAME_LENGTH, MAX_SHORT_TEXT_LENGTH } from '../../domain/validation';

import { FormTextField } from './FormTextField';
import type { TextFieldProps } from './TextField';

export function NameField(fieldProps: TextFieldProps & { name: string }) {
  return (
    <FormTextField
      autoCapitalize="words"
      autoCorrect={false}
      maxLength={MAX_NAME_LENGTH}
      {...fieldProps}
    />
  );
}

export function EmailField(fieldProps: Omit<TextFieldProps, 'label'>) {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="email"
      label={t('settings.email')}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

export function AddressField() {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="address"
      label={t('settings.address')}
      autoCapitalize="words"
      autoComplete="street-address"
      maxLength={MAX_SHORT_TEXT_LENGTH}
      multiline
    />
  );
}
