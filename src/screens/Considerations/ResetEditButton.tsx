import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import type { ConsiderationBullet } from '../../domain/considerations';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useToastMutation } from '../../hooks/useToastMutation';
import { CONSIDERATIONS_KEY, resetEdit } from '../../services/api/considerations';

interface ResetEditButtonProps {
  patientId: string;
  item: Pick<ConsiderationBullet, 'key' | 'origin'>;
  /** The label for an item that has no draft to restore. */
  removeLabel: string;
  onReset: () => void;
}

/** Restores an edited item's draft, or deletes a provider's own item. */
export function ResetEditButton({ patientId, item, removeLabel, onReset }: ResetEditButtonProps) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const hasDraft = item.origin === 'edited';
  const { runMutation, isPending } = useToastMutation(
    (key: string) => resetEdit(patientId, key),
    CONSIDERATIONS_KEY,
    t(hasDraft ? 'considerations.restored' : 'considerations.removed'),
  );

  async function resetItem() {
    const isConfirmed = await requestConfirmation({
      title: t('considerations.discardEdit.title'),
      message: t('considerations.discardEdit.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await runMutation(item.key))) {
      onReset();
    }
  }

  if (item.origin === 'draft') {
    return null;
  }
  return (
    <Button
      label={hasDraft ? t('considerations.restoreDraft') : removeLabel}
      variant={hasDraft ? 'outline' : 'dangerTinted'}
      isLoading={isPending}
      onPress={resetItem}
    />
  );
}
