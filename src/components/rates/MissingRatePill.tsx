import { useTranslation } from 'react-i18next';

import { Pill } from '../common/Pill';

export function MissingRatePill() {
  const { t } = useTranslation();
  return <Pill label={t('rates.missing')} tone="warning" />;
}
