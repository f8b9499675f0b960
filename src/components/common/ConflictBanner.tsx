import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import type { Detail } from '../../domain/types';
import type { EditConflict } from '../../hooks/useRecordForm';

import { Banner } from './Banner';

interface ConflictBannerProps<Stored> {
  conflict: EditConflict<Stored> | null;
  listDetails: (record: Stored) => Detail[];
}

/** Lists what someone else changed while a form was open. */
export function ConflictBanner<Stored>({ conflict, listDetails }: ConflictBannerProps<Stored>) {
  const { t } = useTranslation();
  if (conflict === null) {
    return null;
  }
  const previousDetails = listDetails(conflict.before);
  const lines = listDetails(conflict.after)
    .filter(({ value }, index) => value !== previousDetails[index]?.value)
    .map(({ label, value }) => `${label}: ${value || t('appointments.changeRemoved')}`);
  return (
    <Banner
      icon={Users}
      title={t('appointments.changedByOthers')}
      message={[...lines, t('appointments.editsKept')].join('\n')}
    />
  );
}
