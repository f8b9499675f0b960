import { formatAge } from '../../domain/cases';
import { formatDate } from '../../domain/dates';
import { joinDetails } from '../../domain/text';
import type { Patient } from '../../domain/types';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useToday } from '../../hooks/useToday';
import { InitialsAvatar } from '../common/InitialsAvatar';
import { ListRow } from '../common/ListRow';

export function PatientRow({ patient, onPress }: { patient: Patient; onPress?: () => void }) {
  const today = useToday();
  const isTablet = useIsTablet();
  return (
    <ListRow
      title={patient.name}
      subtitle={joinDetails(
        formatAge(patient.dob, today),
        formatDate(patient.dob, 'shortDate'),
        isTablet && patient.phone,
      )}
      leading={<InitialsAvatar name={patient.name} size={40} />}
      onPress={onPress}
    />
  );
}
