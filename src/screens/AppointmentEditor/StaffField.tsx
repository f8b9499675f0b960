import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../components/common/ChipGroup';
import type { AppointmentValues } from '../../domain/appointmentForm';
import { listSelectableStaff } from '../../domain/calendar';
import { toggleItem } from '../../domain/collections';
import type { Role } from '../../domain/types';
import { useStaff } from '../../hooks/useStaff';
import { getErrorMessage } from '../../network/apiError';

interface StaffFieldProps {
  name: 'providerIds' | 'anesAssistantIds';
  staffRole: Role;
  label: string;
}

export function StaffField({ name, staffRole, label }: StaffFieldProps) {
  const { t } = useTranslation();
  const { values, initialValues, setFieldValue } = useFormikContext<AppointmentValues>();
  const { data: staff, error } = useStaff();
  const users = listSelectableStaff(staff ?? [], staffRole, [
    ...initialValues[name],
    ...values[name],
  ]);
  return (
    <ChipGroup
      label={label}
      hint={staff && users.length === 0 ? t('appointments.noStaff') : undefined}
      error={error && !staff ? getErrorMessage(error) : undefined}
      options={users.map(user => ({ value: user.id, label: user.displayName }))}
      selected={values[name]}
      onSelect={userId => setFieldValue(name, toggleItem(values[name], userId))}
    />
  );
}
