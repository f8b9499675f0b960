import { useRef } from 'react';
import type { ScrollView, View } from 'react-native';

import { spacing } from '../../styles/metrics';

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
      scrollRef.current?.scrollTo({ y: Math.min(...offsets) - spacing.lg });
    }
  }

  return { scrollRef, contentRef, scrollToTopmostView };
}
