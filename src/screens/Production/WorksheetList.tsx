import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItemInfo, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { Divider, layoutStyles, Stack } from '../../components/common/Layout';
import { ListRow, RowList } from '../../components/common/ListRow';
import { PullToRefresh, ScreenContent } from '../../components/common/Screen';
import { InsuranceMinimumRow } from '../../components/rates/InsuranceMinimumRow';
import { formatDate } from '../../domain/dates';
import type { ProductionLine, ProductionWorksheet } from '../../domain/production';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/metrics';

import { LineRow } from './LineRow';
import { SubtotalsCard } from './SubtotalsCard';
import { TotalCard } from './TotalCard';

interface WorksheetListProps {
  worksheet: ProductionWorksheet;
  /** A range has a heading for each day, and its summary precedes the lines, which can be thousands. */
  isRange: boolean;
  onRefresh: () => Promise<unknown>;
}

export function WorksheetList({ worksheet, isRange, onRefresh }: WorksheetListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lines } = worksheet;

  const summary = (
    <Stack gap="md" style={styles.section}>
      {worksheet.total.chartedCount > 0 && <SubtotalsCard worksheet={worksheet} />}
      <Card isList>
        <RowList>
          <InsuranceMinimumRow />
          <ListRow
            title={t('production.substanceLog')}
            onPress={() => navigation.navigate('SubstanceLog')}
          />
        </RowList>
      </Card>
    </Stack>
  );

  function renderLine({ item: line, index }: ListRenderItemInfo<ProductionLine>) {
    const isFirstOfDay = lines[index - 1]?.date !== line.date;
    const isLastOfDay = lines[index + 1]?.date !== line.date;
    return (
      <Stack gap="sm" style={isFirstOfDay && styles.section}>
        {isRange && isFirstOfDay && (
          <AppText role="heading" variant="label" color="muted">
            {formatDate(line.date, 'longDay')}
          </AppText>
        )}
        <View
          style={[styles.line, isFirstOfDay && styles.firstLine, isLastOfDay && styles.lastLine]}
        >
          {!isFirstOfDay && <Divider />}
          <LineRow line={line} />
        </View>
      </Stack>
    );
  }

  if (lines.length === 0) {
    return (
      <ScreenContent onRefresh={onRefresh}>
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
        {summary}
      </ScreenContent>
    );
  }
  return (
    <FlatList
      data={lines}
      keyExtractor={line => line.appointmentId}
      renderItem={renderLine}
      ListHeaderComponent={
        <>
          <TotalCard total={worksheet.total} lineCount={lines.length} />
          {isRange && summary}
        </>
      }
      ListFooterComponent={isRange ? null : summary}
      contentContainerStyle={[layoutStyles.scrollContent, styles.content]}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  section: { paddingTop: spacing.md },
  line: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  firstLine: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastLine: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
