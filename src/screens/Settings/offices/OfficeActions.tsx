import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import type { Office } from '../../../domain/types';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useDeleteOffice, useUpdateOffice } from '../../../hooks/useOffices';
import { RowGroup } from '../RowGroup';
import { useMutationFeedback } from '../useMutationFeedback';

export function OfficeActions({ office, onDeleted }: { office: Office; onDeleted: () => void }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const buildFeedback = useMutationFeedback();
  const updateOffice = useUpdateOffice();
  const deleteOffice = useDeleteOffice();
  const { id, name, isArchived } = office;
  const archiveAction = isArchived ? 'restore' : 'archive';

  function toggleArchived() {
    updateOffice.mutate(
      { id, isArchived: !isArchived },
      buildFeedback(t(`settings.offices.${archiveAction}.done`)),
    );
  }

  async function confirmDelete() {
    const isConfirmed = await requestConfirmation({
      icon: Trash,
      title: t('settings.deleteNamed', { name }),
      message: t('settings.offices.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteOffice.mutate(id, {
        ...buildFeedback(t('settings.offices.delete.done')),
        onSettled: (_, error) => !error && onDeleted(),
      });
    }
  }

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={isArchived ? ArchiveRestore : Archive} />}
        title={t(`settings.offices.${archiveAction}.action`)}
        subtitle={t(`settings.offices.${archiveAction}.description`)}
        onPress={toggleArchived}
      />
      <ListRow
        leading={<IconTile icon={Trash} tone="danger" />}
        title={t('settings.offices.delete.action')}
        titleColor="danger"
        subtitle={t('settings.offices.delete.description')}
        onPress={confirmDelete}
      />
    </RowGroup>
  );
}
