import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import type { SubstanceDraft } from '../../domain/substances/types';
import { Banner } from '../common/Banner';

export function UnsavedEntriesBanner({ drafts }: { drafts: readonly SubstanceDraft[] }) {
  const { t } = useTranslation();
  if (drafts.length === 0) {
    return null;
  }
  const count = drafts.length;
  const reason = drafts.every(draft => draft.isSubmitted) ? 'queued' : 'unsubmitted';
  return (
    <Banner
      tone="info"
      icon={CloudOff}
      title={t('substances.unsaved.title', { count })}
      message={t(`substances.unsaved.${reason}`, { count })}
    />
  );
}
