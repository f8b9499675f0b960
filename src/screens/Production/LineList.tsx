import type { ReactElement } from 'react';
import { FlatList, type ListRenderItemInfo, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Divider, layoutStyles, Stack } from '../../components/common/Layout';
import { PullToRefresh } from '../../components/common/Screen';
import { formatDate } from '../../domain/dates';
import type { ProductionLine } from '../../domain/production';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/metrics';

import { LineRow } from './LineRow';

interface LineListProps {
  lines: ProductionLine[];
  hasDayHeadings: boolean;
  header?: ReactElement;
  footer?: ReactElement;
  onRefresh: () => Promise<unknown>;
}

/** One virtualized card of lines for each day. */
export function LineList({ lines, hasDayHeadings, header, footer, onRefresh }: LineListProps) {
  function renderLine({ item: line, index }: ListRenderItemInfo<ProductionLine>) {
    const isFirstOfDay = lines[index - 1]?.date !== line.date;
    const isLastOfDay = lines[index + 1]?.date !== line.date;
    return (
      <Stack gap="sm" style={isLastOfDay && styles.section}>
        {hasDayHeadings && isFirstOfDay && (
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

  return (
    <FlatList
      data={lines}
      keyExtractor={line => line.appointmentId}
      renderItem={renderLine}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.section}
      ListFooterComponent={footer}
      contentContainerStyle={[layoutStyles.scrollContent, styles.content]}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  section: { paddingBottom: spacing.md },
  line: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  firstLine: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastLine: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
