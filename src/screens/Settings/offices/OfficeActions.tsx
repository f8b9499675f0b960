import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/common/RowGroup';
import type { Office } from '../../../domain/types';
import { useDeleteOffice, useUpdateOffice } from '../../../hooks/useOffices';
import { ActionRow } from '../ActionRow';

export function OfficeActions({ office, onDeleted }: { office: Office; onDeleted: () => void }) {
  const { t } = useTranslation();
  const updateOffice = useUpdateOffice();
  const deleteOffice = useDeleteOffice();
  const { id, name, isArchived } = office;
  const archiveAction = isArchived ? 'restore' : 'archive';

  return (
    <RowGroup>
      <ActionRow
        icon={isArchived ? ArchiveRestore : Archive}
        title={t(`settings.offices.${archiveAction}.action`)}
        subtitle={t(`settings.offices.${archiveAction}.description`)}
        successMessage={t(`settings.offices.${archiveAction}.done`)}
        onRun={() => updateOffice.mutateAsync({ id, isArchived: !isArchived })}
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
