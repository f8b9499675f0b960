import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/common/RowGroup';
import type { Office } from '../../../domain/types';
import { useDeleteOffice, useUpdateOffice } from '../../../hooks/useOffices';
import { ActionRow } from '../ActionRow';
import { ArchiveRow } from '../ArchiveRow';

export function OfficeActions({ office, onDeleted }: { office: Office; onDeleted: () => void }) {
  const { t } = useTranslation();
  const updateOffice = useUpdateOffice();
  const deleteOffice = useDeleteOffice();
  const { id, name, isArchived } = office;

  return (
    <RowGroup>
      <ArchiveRow
        keyPrefix="settings.offices"
        isArchived={isArchived}
        onChange={value => updateOffice.mutateAsync({ id, isArchived: value })}
      />
      <ActionRow
        icon={Trash}
        title={t('settings.offices.delete.action')}
        subtitle={t('settings.offices.delete.description')}
        successMessage={t('settings.offices.delete.done')}
        confirmation={{
          title: t('settings.deleteNamed', { name }),
          message: t('settings.offices.delete.message'),
          confirmLabel: t('common.delete'),
        }}
        onRun={() => deleteOffice.mutateAsync(id).then(onDeleted)}
      />
    </RowGroup>
  );
}
