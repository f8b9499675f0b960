import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/common/Card';
import { FormTextField } from '../../../components/common/FormTextField';
import { MAX_SHORT_TEXT_LENGTH } from '../../../domain/validation';

export function ProviderCard() {
  const { t } = useTranslation();
  return (
    <Card title={t('settings.provider.title')}>
      <FormTextField
        name="credentials"
        label={t('settings.provider.credentials')}
        hint={t('settings.provider.credentialsHint')}
        autoCorrect={false}
        maxLength={MAX_SHORT_TEXT_LENGTH}
      />
      <FormTextField
        name="licenseNumber"
        label={t('settings.provider.license')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_SHORT_TEXT_LENGTH}
      />
      <FormTextField
        name="npi"
        label={t('settings.provider.npi')}
        hint={t('settings.provider.npiHint')}
        inputMode="numeric"
      />
    </Card>
  );
}
