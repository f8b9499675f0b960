import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuButton } from '../../components/common/MenuButton';
import { OptionSheet } from '../../components/common/OptionSheet';
import { listSelectableStaff } from '../../domain/calendar';
import { useCalendarSelection } from '../../hooks/useCalendarSelection';
import { useStaff } from '../../hooks/useStaff';

const ALL_PROVIDERS = '';

export function ProviderPicker() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { providerId, selectProvider } = useCalendarSelection();
  const providers = listSelectableStaff(useStaff().data ?? [], 'provider', [providerId]);
  const selected = providerId ?? ALL_PROVIDERS;
  const options = [
    { value: ALL_PROVIDERS, label: t('calendar.allProviders') },
    ...providers.map(provider => ({ value: provider.id, label: provider.displayName })),
  ];

  return (
    <>
      <MenuButton
        label={t('calendar.provider')}
        value={options.find(option => option.value === selected)?.label ?? t('calendar.provider')}
        icon={UserRound}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('calendar.provider')}
          options={options}
          selected={selected}
          onSelect={value => selectProvider(value === ALL_PROVIDERS ? null : value)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
