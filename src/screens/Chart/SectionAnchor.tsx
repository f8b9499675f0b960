import { createContext, type ReactNode, useContext, useEffect, useState } from 'react';
import { View } from 'react-native';

import { type ChartSection, useChartContext } from './chartContext';

export const ScrollToOffsetContext = createContext<((offset: number) => void) | null>(null);

/** Scrolls its stage to `children` when a link asks for the section `name`. */
export function SectionAnchor({ name, children }: { name: ChartSection; children: ReactNode }) {
  const { linkedSection } = useChartContext();
  const scrollToOffset = useContext(ScrollToOffsetContext);
  const [offset, setOffset] = useState<number | null>(null);

  useEffect(() => {
    if (linkedSection === name && offset !== null) {
      scrollToOffset?.(offset);
    }
  }, [linkedSection, name, offset, scrollToOffset]);

  return <View onLayout={event => setOffset(event.nativeEvent.layout.y)}>{children}</View>;
}
