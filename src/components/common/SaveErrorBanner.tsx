import { useTranslation } from 'react-i18next';

import { getErrorMessage, isRefusal } from '../../network/apiError';

import { Banner } from './Banner';

/** Tells a refused save apart from one whose outcome is unknown. */
export function SaveErrorBanner({ error }: { error: unknown }) {
  const { t } = useTranslation();
  const isRefused = isRefusal(error);
  return (
    <Banner
      tone={isRefused ? 'danger' : 'warning'}
      title={t(isRefused ? 'common.saveFailed' : 'common.saveUnconfirmed')}
      message={getErrorMessage(error)}
    />
  );
}
