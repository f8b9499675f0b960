import { type ComponentRef, useEffect, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { clampNumber } from '../../domain/numbers';
import { usePlatform } from '../../hooks/useRuntime';
import { sizes } from '../../styles/metrics';

import { AppText } from './AppText';

export const WHEEL_ITEM_HEIGHT = sizes.touchTarget;

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface WheelColumnProps {
  label: string;
  items: readonly string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** One column of a wheel. Scrolling it, or tapping the item above or below, selects. */
export function WheelColumn({ label, items, selectedIndex, onSelect }: WheelColumnProps) {
  const { triggerHaptic } = usePlatform();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const centeredIndex = useRef(selectedIndex);

  function scrollToIndex(index: number) {
    centeredIndex.current = index;
    // Not animated, because each item passed on the way would be selected.
    scrollRef.current?.scrollTo({ y: index * WHEEL_ITEM_HEIGHT, animated: false });
  }

  // Selecting during the scroll means that Save always takes the item that is shown.
  function handleScroll(offset: number) {
    const index = clampNumber(Math.round(offset / WHEEL_ITEM_HEIGHT), 0, items.length - 1);
    if (index !== centeredIndex.current) {
      centeredIndex.current = index;
      triggerHaptic('selection');
      onSelect(index);
    }
  }

  function selectIndex(index: number) {
    scrollToIndex(index);
    onSelect(index);
  }

  useEffect(() => {
    // A fast scroll runs ahead of rendering, so only a difference that lasts came from the parent.
    const timer = setTimeout(
      () => selectedIndex !== centeredIndex.current && scrollToIndex(selectedIndex),
      150,
    );
    return () => clearTimeout(timer);
  });

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuenow={selectedIndex}
      aria-valuetext={items[selectedIndex]}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => {
        const step = nativeEvent.actionName === 'increment' ? 1 : -1;
        selectIndex(clampNumber(selectedIndex + step, 0, items.length - 1));
      }}
      style={styles.column}
    >
      <ScrollView
        ref={scrollRef}
        nestedScrollEnabled
        showsVerticalScrollIndicator={false}
        snapToInterval={WHEEL_ITEM_HEIGHT}
        decelerationRate="fast"
        scrollEventThrottle={16}
        onScroll={event => handleScroll(event.nativeEvent.contentOffset.y)}
        onContentSizeChange={() => scrollToIndex(selectedIndex)}
        contentContainerStyle={styles.content}
      >
        {items.map((item, index) => (
          <Pressable
            key={index}
            tabIndex={-1}
            onPress={() => selectIndex(index)}
            style={styles.item}
          >
            <AppText
              variant={index === selectedIndex ? 'title' : 'body'}
              color={index === selectedIndex ? 'text' : 'muted'}
              isDense
            >
              {item}
            </AppText>
          </Pressable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { width: 68, height: WHEEL_ITEM_HEIGHT * 3 },
  content: { paddingVertical: WHEEL_ITEM_HEIGHT },
  item: { height: WHEEL_ITEM_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
