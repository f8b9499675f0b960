import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { FilterMenu } from '../../components/common/FilterMenu';
import { Row } from '../../components/common/Layout';
import { ReportExportButton } from '../../components/common/ReportExportButton';
import { HeaderSurface, TabHeader } from '../../components/common/ScreenHeader';
import { DateRangeMenu } from '../../components/reports/DateRangeMenu';
import { ProviderFilter } from '../../components/reports/ProviderFilter';
import { formatDateRange, isSingleDay } from '../../domain/dateRange';
import { formatFullRange, formatRangeName, type ProductionFilter } from '../../domain/production';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useOffices } from '../../hooks/useOffices';
import { useToday } from '../../hooks/useToday';
import { getProductionSource } from '../../services/api/production';
import { spacing } from '../../styles/metrics';

interface ProductionHeaderProps {
  filter: ProductionFilter;
  onChange: (changes: Partial<ProductionFilter>) => void;
}

export function ProductionHeader({ filter, onChange }: ProductionHeaderProps) {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const today = useToday();
  // Archived offices are included, because they have past cases.
  const offices = useOffices().data ?? [];
  const rangeText = formatDateRange(filter, today);
  const title = t('common.tabs.Production');

  const filters = (
    <>
      <ProviderFilter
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
    </>
  );
  const actions = (
    <>
      <DateRangeMenu
        range={filter}
        valueText={isTablet ? rangeText : formatRangeName(filter, today)}
        onChange={onChange}
      />
      <ReportExportButton
        title={t('production.export')}
        subtitle={rangeText}
        getSource={format => getProductionSource(filter, format)}
      />
    </>
  );

  if (isTablet) {
    return (
      <HeaderSurface>
        <Row style={styles.tabletRow}>
          <AppText role="heading" variant="title" isDense style={styles.tabletTitle}>
            {title}
          </AppText>
          {filters}
          {actions}
        </Row>
      </HeaderSurface>
    );
  }
  return (
    <TabHeader title={title} action={actions}>
      <Row>{filters}</Row>
      {!isSingleDay(filter) && (
        <AppText variant="label" color="muted">
          {formatFullRange(filter)}
        </AppText>
      )}
    </TabHeader>
  );
}

const styles = StyleSheet.create({
  tabletRow: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  tabletTitle: { flexGrow: 1 },
});
