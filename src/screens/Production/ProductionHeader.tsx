import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateRangeSheet } from '../../components/common/DateRangeSheet';
import { FilterMenu } from '../../components/common/FilterMenu';
import { Row } from '../../components/common/Layout';
import { MenuButton } from '../../components/common/MenuButton';
import { ReportExportButton } from '../../components/common/ReportExportButton';
import { TabHeader } from '../../components/common/ScreenHeader';
import { formatDateRange } from '../../domain/dateRange';
import type { ProductionFilter } from '../../domain/production';
import { useOffices } from '../../hooks/useOffices';
import { useStaff } from '../../hooks/useStaff';
import { useToday } from '../../hooks/useToday';
import { getProductionSource } from '../../services/api/production';

interface ProductionHeaderProps {
  filter: ProductionFilter;
  onChange: (changes: Partial<ProductionFilter>) => void;
}

export function ProductionHeader({ filter, onChange }: ProductionHeaderProps) {
  const { t } = useTranslation();
  const [isPickingDates, setIsPickingDates] = useState(false);
  const rangeText = formatDateRange(filter, useToday());
  // Deactivated providers and archived offices are offered too, because they have past cases.
  const providers = (useStaff().data ?? []).filter(user => user.role === 'provider');
  const offices = useOffices().data ?? [];

  return (
    <>
      <TabHeader
        title={t('common.tabs.Production')}
        action={
          <>
            <MenuButton
              label={t('production.dates.title')}
              value={rangeText}
              onPress={() => setIsPickingDates(true)}
            />
            <ReportExportButton
              title={t('production.export')}
              subtitle={rangeText}
              getSource={format => getProductionSource(filter, format)}
            />
          </>
        }
      >
        <Row>
          <FilterMenu
            label={t('calendar.provider')}
            unfilteredLabel={t('calendar.allProviders')}
            icon={UserRound}
            options={providers.map(({ id, displayName }) => ({ value: id, label: displayName }))}
            selectedId={filter.providerId}
            onSelect={providerId => onChange({ providerId })}
          />
          <FilterMenu
            label={t('production.office')}
            unfilteredLabel={t('production.allOffices')}
            icon={MapPin}
            options={offices.map(({ id, name }) => ({ value: id, label: name }))}
            selectedId={filter.officeId}
            onSelect={officeId => onChange({ officeId })}
          />
        </Row>
      </TabHeader>
      {isPickingDates && (
        <DateRangeSheet
          value={filter}
          onChange={onChange}
          onClose={() => setIsPickingDates(false)}
        />
      )}
    </>
  );
}
