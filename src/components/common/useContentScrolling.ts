import { useRef } from 'react';
import type { ScrollView, View } from 'react-native';

import { spacing } from '../../styles/metrics';

// Keeps the top edge of a field's card, and the gap above it, in view.
const SCROLL_MARGIN = 2 * spacing.lg;

function measureOffset(view: View, ancestor: View): Promise<number> {
  return new Promise(resolve => view.measureLayout(ancestor, (_left, top) => resolve(top)));
}

/** Scrolls the `ScreenContent` that receives `scrollRef` and `contentRef`. */
export function useContentScrolling() {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  async function scrollToTopmostView(views: View[]): Promise<void> {
    const content = contentRef.current;
    if (content && views.length > 0) {
      const offsets = await Promise.all(views.map(view => measureOffset(view, content)));
      scrollRef.current?.scrollTo({ y: Math.min(...offsets) - SCROLL_MARGIN });
    }
  }

  return { scrollRef, contentRef, scrollToTopmostView };
}
