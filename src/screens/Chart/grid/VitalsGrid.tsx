import { type ReactNode, useMemo, useState } from 'react';
import {
  Animated,
  type LayoutRectangle,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { COLUMN_MS, floorToColumn } from '../../../domain/chart/cells';
import { listDrugRows } from '../../../domain/chart/drugRows';
import { selectGraphScale } from '../../../domain/chart/graphScale';
import { buildGridColumns } from '../../../domain/chart/gridColumns';
import { clampNumber } from '../../../domain/numbers';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useStreamedColumnTimes } from '../../../hooks/useLiveVitals';
import { useSharedStructure } from '../../../hooks/useSharedStructure';
import { colors } from '../../../styles/colors';
import { fontScaleLimits } from '../../../styles/typography';
import { useChartContext } from '../chartContext';

import { ColumnList } from './ColumnList';
import { computeGridLayout, type GridLayout } from './gridLayout';
import { RowLabels } from './RowLabels';
import { TimeHeader } from './TimeHeader';

/** The trend graph, vitals, drugs and events on one time axis. `footer` scrolls below them. */
export function VitalsGrid({ footer }: { footer: ReactNode }) {
  const [frame, setFrame] = useState<LayoutRectangle | null>(null);
  const fontScale = clampNumber(useWindowDimensions().fontScale, 1, fontScaleLimits.dense);
  const layout = useSharedStructure(
    frame && computeGridLayout(frame.width, frame.height, fontScale),
  );

  return (
    <View
      testID="vitals-grid"
      // A screen that is covered by another can report a width of zero.
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setFrame(nativeEvent.layout)}
      style={styles.grid}
    >
      {layout && <MeasuredGrid key={layout.columnWidth} layout={layout} footer={footer} />}
    </View>
  );
}

function MeasuredGrid({ layout, footer }: { layout: GridLayout; footer: ReactNode }) {
  const { chart, scheduledCase, timezone } = useChartContext();
  const [scrollX] = useState(() => new Animated.Value(0));
  const currentColumnTime = floorToColumn(useCurrentTime(COLUMN_MS));
  const streamedTimes = useStreamedColumnTimes(chart);
  const drugRows = useMemo(() => listDrugRows(chart.drugEntries), [chart.drugEntries]);
  const scale = useMemo(() => selectGraphScale(chart.vitalReadings), [chart.vitalReadings]);
  const minColumnCount = layout.visibleColumnCount;
  const columns = useSharedStructure(
    useMemo(
      () =>
        buildGridColumns({
          chart,
          scheduledCase,
          drugRows,
          streamedTimes,
          currentColumnTime,
          minColumnCount,
        }),
      [chart, currentColumnTime, drugRows, minColumnCount, scheduledCase, streamedTimes],
    ),
  );

  return (
    <>
      <TimeHeader columns={columns} layout={layout} scrollX={scrollX} timezone={timezone} />
      <ScrollView>
        <View style={styles.body}>
          <RowLabels drugRows={drugRows} layout={layout} scale={scale} />
          <ColumnList
            columns={columns}
            drugRows={drugRows}
            layout={layout}
            scale={scale}
            scrollX={scrollX}
          />
        </View>
        {footer}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, backgroundColor: colors.surface },
  body: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.gridLine },
});
