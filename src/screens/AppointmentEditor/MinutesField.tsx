import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { FormTextField } from '../../components/common/FormTextField';
import type { AppointmentValues } from '../../domain/appointmentForm';

export function MinutesField({ name, label }: { name: keyof AppointmentValues; label: string }) {
  const { t } = useTranslation();
  return (
    <FormTextField
      name={name}
      label={label}
      inputMode="numeric"
      selectTextOnFocus
      trailing={
        <AppText variant="label" color="primary">
          {t('appointments.minuteUnit')}
        </AppText>
      }
    />
  );
}
