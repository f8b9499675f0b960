import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DateRangeSheet } from '../../components/common/DateRangeSheet';
import { layoutStyles, Row } from '../../components/common/Layout';
import { MenuButton } from '../../components/common/MenuButton';
import { OptionSheet } from '../../components/common/OptionSheet';
import { formatDateRange } from '../../domain/dateRange';
import type { SubstanceLogFilter } from '../../domain/substances/types';
import { useStaff } from '../../hooks/useStaff';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../styles/metrics';

interface LogFilterBarProps {
  filter: SubstanceLogFilter;
  onChange: (filter: SubstanceLogFilter) => void;
}

export function LogFilterBar({ filter, onChange }: LogFilterBarProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [openSheet, setOpenSheet] = useState<'dates' | 'provider' | null>(null);
  // Deactivated providers are listed too, because their cases stay in the log.
  const providers = (useStaff().data ?? []).filter(user => user.role === 'provider');
  const selectedProvider = providers.find(user => user.id === filter.providerId);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Row style={[layoutStyles.centeredColumn, styles.bar]}>
      <MenuButton
        label={t('substances.log.dates')}
        value={formatDateRange(filter, today)}
        onPress={() => setOpenSheet('dates')}
      />
      <MenuButton
        label={t('substances.log.provider')}
        value={selectedProvider?.displayName ?? t('substances.log.allProviders')}
        onPress={() => setOpenSheet('provider')}
      />
      {openSheet === 'dates' && (
        <DateRangeSheet
          value={filter}
          onChange={range => onChange({ ...filter, ...range })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'provider' && (
        <OptionSheet
          title={t('substances.log.provider')}
          options={[
            { value: '', label: t('substances.log.allProviders') },
            ...providers.map(user => ({ value: user.id, label: user.displayName })),
          ]}
          selected={filter.providerId ?? ''}
          onSelect={providerId => onChange({ ...filter, providerId: providerId || undefined })}
          onClose={closeSheet}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { flexWrap: 'wrap', paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
