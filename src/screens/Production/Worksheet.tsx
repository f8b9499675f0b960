import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Stack } from '../../components/common/Layout';
import { ScreenContent } from '../../components/common/Screen';
import type { ProductionWorksheet } from '../../domain/production';
import { useIsTablet } from '../../hooks/useIsTablet';

import { LineList } from './LineList';
import { TotalCard } from './TotalCard';
import { WorksheetPanes } from './WorksheetPanes';
import { WorksheetSummary } from './WorksheetSummary';

interface WorksheetProps {
  worksheet: ProductionWorksheet;
  isRange: boolean;
  onRefresh: () => Promise<unknown>;
}

export function Worksheet({ worksheet, isRange, onRefresh }: WorksheetProps) {
  const isTablet = useIsTablet();
  const { lines } = worksheet;
  const listProps = { lines, hasDayHeadings: isRange, onRefresh };
  const total = <TotalCard total={worksheet.total} lineCount={lines.length} />;
  const summary = <WorksheetSummary worksheet={worksheet} />;
  const overview = (
    <Stack gap="md">
      {total}
      {summary}
    </Stack>
  );

  if (lines.length === 0) {
    return (
      <ScreenContent onRefresh={onRefresh}>
        <EmptyWorksheet />
        {summary}
      </ScreenContent>
    );
  }
  if (isTablet) {
    return (
      <WorksheetPanes
        overview={<ScreenContent onRefresh={onRefresh}>{overview}</ScreenContent>}
        lines={<LineList {...listProps} />}
      />
    );
  }
  // A range can have thousands of lines, so its summary precedes them.
  return isRange ? (
    <LineList {...listProps} header={overview} />
  ) : (
    <LineList {...listProps} header={total} footer={summary} />
  );
}

function EmptyWorksheet() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      icon={ChartColumn}
      title={t('production.empty.title')}
      message={t('production.empty.message')}
      action={
        <Button
          label={t('production.empty.action')}
          onPress={() => navigation.reset({ routes: [{ name: 'Calendar' }] })}
        />
      }
    />
  );
}
