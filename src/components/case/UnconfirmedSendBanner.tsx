import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useTranslation } from 'react-i18next';

import { Banner } from '../common/Banner';

export function UnconfirmedSendBanner() {
  const { t } = useTranslation();
  return (
    <Banner
      icon={CircleQuestionMark}
      title={t('send.unconfirmed.title')}
      message={t('send.unconfirmed.message')}
    />
  );
}
