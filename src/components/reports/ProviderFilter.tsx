import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { useStaff } from '../../hooks/useStaff';
import { FilterMenu } from '../common/FilterMenu';

interface ProviderFilterProps {
  selectedId: string | undefined;
  onSelect: (providerId: string | undefined) => void;
}

/** Includes deactivated providers, because their past cases stay in reports. */
export function ProviderFilter(props: ProviderFilterProps) {
  const { t } = useTranslation();
  const providers = (useStaff().data ?? []).filter(user => user.role === 'provider');

  return (
    <FilterMenu
      {...props}
      label={t('calendar.provider')}
      unfilteredLabel={t('calendar.allProviders')}
      icon={UserRound}
      options={providers.map(({ id, displayName }) => ({ value: id, label: displayName }))}
    />
  );
}
