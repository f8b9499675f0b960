import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateRangeSheet } from '../../components/common/DateRangeSheet';
import { FilterMenu } from '../../components/common/FilterMenu';
import { layoutStyles, Row } from '../../components/common/Layout';
import { MenuButton } from '../../components/common/MenuButton';
import { formatDateRange } from '../../domain/dateRange';
import type { SubstanceLogFilter } from '../../domain/substances/types';
import { useStaff } from '../../hooks/useStaff';
import { useToday } from '../../hooks/useToday';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/metrics';

interface LogFilterBarProps {
  filter: SubstanceLogFilter;
  onChange: (filter: SubstanceLogFilter) => void;
}

export function LogFilterBar({ filter, onChange }: LogFilterBarProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
  // Deactivated providers are listed too, because their cases stay in the log.
  const providers = (useStaff().data ?? []).filter(user => user.role === 'provider');

  return (
    <View style={styles.bar}>
      <Row wrap style={[layoutStyles.centeredColumn, styles.content]}>
        <MenuButton
          label={t('production.dates.title')}
          value={formatDateRange(filter, today)}
          onPress={() => setIsDateSheetOpen(true)}
        />
        <FilterMenu
          label={t('calendar.provider')}
          unfilteredLabel={t('calendar.allProviders')}
          icon={UserRound}
          options={providers.map(user => ({ value: user.id, label: user.displayName }))}
          selectedId={filter.providerId}
          onSelect={providerId => onChange({ ...filter, providerId })}
        />
      </Row>
      {isDateSheetOpen && (
        <DateRangeSheet
          value={filter}
          onChange={range => onChange({ ...filter, ...range })}
          onClose={() => setIsDateSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.surface },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
