import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useTranslation } from 'react-i18next';

import { ActionRow } from './ActionRow';

interface ArchiveRowProps {
  keyPrefix: 'settings.offices' | 'rates.payers';
  isArchived: boolean;
  onChange: (isArchived: boolean) => Promise<unknown>;
}

export function ArchiveRow({ keyPrefix, isArchived, onChange }: ArchiveRowProps) {
  const { t } = useTranslation();
  const action = isArchived ? 'restore' : 'archive';

  return (
    <ActionRow
      icon={isArchived ? ArchiveRestore : Archive}
      title={t(`${keyPrefix}.${action}.action`)}
      subtitle={t(`${keyPrefix}.${action}.description`)}
      successMessage={t(`${keyPrefix}.${action}.done`)}
      onRun={() => onChange(!isArchived)}
    />
  );
}
