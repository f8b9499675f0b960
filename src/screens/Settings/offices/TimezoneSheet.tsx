import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/common/EmptyState';
import { OptionSheet } from '../../../components/common/OptionSheet';
import { SearchField } from '../../../components/common/SearchField';
import { getDeviceTimezone } from '../../../domain/dates';
import { joinDetails } from '../../../domain/text';
import { formatTime } from '../../../domain/time';
import { describeTimezone, searchTimezones } from '../../../domain/timezones';
import { getCurrentTime } from '../../../network/serverClock';

interface TimezoneSheetProps {
  selected: string;
  onSelect: (timezone: string) => void;
  onClose: () => void;
}

export function TimezoneSheet(sheetProps: TimezoneSheetProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const timezones = searchTimezones(searchText, [sheetProps.selected, getDeviceTimezone()]);

  const options = timezones.map(timezone => {
    const { name, region } = describeTimezone(timezone);
    const time = formatTime(getCurrentTime(), timezone);
    return {
      value: timezone,
      label: name,
      description: joinDetails(t('settings.offices.timeNow', { time }), region),
    };
  });

  return (
    <OptionSheet title={t('settings.offices.timezone')} options={options} {...sheetProps}>
      <SearchField
        label={t('settings.offices.searchTimezones')}
        value={searchText}
        onChangeText={setSearchText}
      />
      {options.length === 0 && (
        <EmptyState
          icon={SearchX}
          title={t('settings.offices.noTimezone.title')}
          message={t('settings.offices.noTimezone.message')}
        />
      )}
    </OptionSheet>
  );
}
