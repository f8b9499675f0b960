import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';

import { Banner } from '../common/Banner';

/** The server drafts the considerations, so they omit an intake that is still on this device. */
export function UnsyncedIntakeBanner() {
  const { t } = useTranslation();
  return (
    <Banner
      icon={CloudUpload}
      title={t('considerations.unsyncedIntake.title')}
      message={t('considerations.unsyncedIntake.message')}
    />
  );
}
