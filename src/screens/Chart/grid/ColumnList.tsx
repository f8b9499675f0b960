import { useEffect, useMemo, useRef, useState } from 'react';
import {
  Animated,
  type FlatList,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

import type { DrugRow } from '../../../domain/chart/drugRows';
import type { GraphScale } from '../../../domain/chart/graphScale';
import type { GridColumn } from '../../../domain/chart/gridColumns';
import { useChartContext } from '../chartContext';

import { ColumnView } from './ColumnView';
import type { GridLayout } from './gridLayout';
import { InfusionBars } from './InfusionBars';

interface ColumnListProps {
  columns: GridColumn[];
  drugRows: DrugRow[];
  layout: GridLayout;
  scale: GraphScale;
  scrollX: Animated.Value;
}

/** The grid's columns. It keeps the current one at the right edge until the user scrolls away from it. */
export function ColumnList({ columns, drugRows, layout, scale, scrollX }: ColumnListProps) {
  const { chart, timezone, openSheet } = useChartContext();
  const { columnWidth, visibleColumnCount } = layout;
  const listRef = useRef<FlatList<GridColumn>>(null);
  const [contentWidth, setContentWidth] = useState(0);
  const scrollOffset = useRef(0);
  const followedOffset = useRef(0);
  const currentIndex = columns.findIndex(column => column.isCurrent);
  const targetOffset = Math.max(0, currentIndex + 1 - visibleColumnCount) * columnWidth;

  const handleScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: true,
        listener(event: NativeSyntheticEvent<NativeScrollEvent>) {
          scrollOffset.current = event.nativeEvent.contentOffset.x;
        },
      }),
    [scrollX],
  );

  useEffect(() => {
    const isFollowing = Math.abs(scrollOffset.current - followedOffset.current) < columnWidth;
    // The list cannot scroll to a new column before its content has grown.
    const canReachTarget = contentWidth + 1 >= targetOffset + visibleColumnCount * columnWidth;
    if (currentIndex < 0 || !canReachTarget) {
      return;
    }
    followedOffset.current = targetOffset;
    if (isFollowing) {
      scrollOffset.current = targetOffset;
      listRef.current?.scrollToOffset({ offset: targetOffset, animated: false });
    }
  }, [columnWidth, contentWidth, currentIndex, targetOffset, visibleColumnCount]);

  return (
    <Animated.FlatList
      ref={listRef}
      testID="grid-columns"
      horizontal
      data={columns}
      keyExtractor={column => String(column.time)}
      getItemLayout={(_, index) => ({ index, length: columnWidth, offset: index * columnWidth })}
      renderItem={({ item }) => (
        <ColumnView
          column={item}
          layout={layout}
          scale={scale}
          chartId={chart.id}
          monitorRevision={chart.monitorRevision}
          targets={chart.template?.targets}
          timezone={timezone}
          onOpenSheet={openSheet}
        />
      )}
      ListFooterComponent={
        <InfusionBars columns={columns} drugRows={drugRows} layout={layout} scrollX={scrollX} />
      }
      onScroll={handleScroll}
      onContentSizeChange={width => setContentWidth(width)}
      scrollEventThrottle={16}
      initialNumToRender={visibleColumnCount}
      windowSize={3}
      // The pulse line and the infusion bars extend past the view that draws them.
      removeClippedSubviews={false}
      bounces={false}
      showsHorizontalScrollIndicator={false}
    />
  );
}
