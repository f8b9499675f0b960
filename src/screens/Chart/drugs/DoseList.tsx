import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Row, Stack } from '../../../components/common/Layout';
import { RowList } from '../../../components/common/ListRow';
import { Pill } from '../../../components/common/Pill';
import { Touchable } from '../../../components/common/Touchable';
import { formatDose, formatEquivalents } from '../../../domain/chart/doseText';
import { type DoseContext, isGiven } from '../../../domain/chart/doseTotals';
import type { DrugEntry } from '../../../domain/chart/types';
import { joinDetails } from '../../../domain/text';
import { formatShortTime, toMilliseconds } from '../../../domain/time';
import { spacing } from '../../../styles/metrics';
import { useChartContext } from '../chartContext';

import { useDoseActions } from './useDoseActions';
import { useDoseContext } from './useDoseContext';

// A longer list would push the form out of view.
const MAX_EXPANDED_COUNT = 3;
const RECENT_COUNT = 2;

interface DoseListProps {
  entries: DrugEntry[];
  selectedId: string | undefined;
  onSelect: (entry: DrugEntry) => void;
}

/** A drug's entries in time order. A long list starts with only the recent and running ones. */
export function DoseList({ entries, selectedId, onSelect }: DoseListProps) {
  const { t } = useTranslation();
  const { isReadOnly } = useChartContext();
  const doseContext = useDoseContext();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && !isReadOnly && entries.length > MAX_EXPANDED_COUNT;
  const shownEntries = entries.filter(
    (entry, index) =>
      !isCollapsed ||
      index >= entries.length - RECENT_COUNT ||
      entry.id === selectedId ||
      isRunning(entry, doseContext),
  );
  const hiddenCount = entries.length - shownEntries.length;

  if (entries.length === 0) {
    return null;
  }
  return (
    <Card isOutlined isList>
      <RowList>
        {hiddenCount > 0 && (
          <Button
            label={t('drugs.showEarlier', { count: hiddenCount })}
            variant="link"
            isCompact
            onPress={() => setIsExpanded(true)}
          />
        )}
        {shownEntries.map(entry => (
          <DoseRow
            key={entry.id}
            entry={entry}
            isSelected={entry.id === selectedId}
            onPress={() => onSelect(entry)}
          />
        ))}
      </RowList>
    </Card>
  );
}

function isRunning(entry: DrugEntry, context: DoseContext): boolean {
  const endTime = toMilliseconds(entry.end ?? context.anesEnd ?? Infinity);
  return entry.type === 'infusion' && isGiven(entry, context) && endTime > context.now;
}

function DoseRow({
  entry,
  isSelected,
  onPress,
}: {
  entry: DrugEntry;
  isSelected: boolean;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const { timezone, isReadOnly, closeSheet } = useChartContext();
  const { stopInfusion } = useDoseActions();
  const doseContext = useDoseContext();
  const isInfusionRunning = isRunning(entry, doseContext);
  const endText = entry.end
    ? t('drugs.untilTime', { time: formatShortTime(entry.end, timezone) })
    : t('drugs.endModes.untilEnded');
  const details = joinDetails(
    entry.cartridgeCount === null
      ? t(`drugs.routes.${entry.route}`)
      : t('drugs.cartridgeCount', { count: entry.cartridgeCount }),
    formatEquivalents(entry, doseContext.weightKg),
    entry.type === 'infusion' && endText,
  );

  return (
    <Row>
      <Touchable disabled={isReadOnly} onPress={onPress} style={styles.row}>
        <AppText variant="label" isDense style={styles.time}>
          {entry.start ? formatShortTime(entry.start, timezone) : '–'}
        </AppText>
        <Stack fill>
          <Row wrap style={styles.title}>
            <AppText variant="strong">{formatDose(entry)}</AppText>
            {!entry.isConfirmed && <Pill label={t('drugs.states.template')} />}
            {!isGiven(entry, doseContext) && (
              <Pill
                tone="warning"
                label={t(entry.start ? 'drugs.states.notCounted' : 'drugs.states.pending')}
              />
            )}
            {isInfusionRunning && <Pill tone="success" label={t('drugs.states.running')} />}
            {isSelected && <Pill tone="solid" label={t('drugs.states.editing')} />}
          </Row>
          <AppText variant="caption" color="muted">
            {details}
          </AppText>
        </Stack>
      </Touchable>
      {isInfusionRunning && !isReadOnly && (
        <Button
          label={t('drugs.stop')}
          variant="outline"
          isCompact
          onPress={() => {
            stopInfusion(entry);
            closeSheet();
          }}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  time: { minWidth: 44 },
  title: { rowGap: 0, columnGap: spacing.sm - 2 },
});
