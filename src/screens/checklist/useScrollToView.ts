import { useCallback, useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

/** Keeps the preceding row or heading in view. */
const LEADING_MARGIN = 72;

interface ScrollToView {
  scrollRef: RefObject<ScrollView | null>;
  /** For a `collapsable={false}` view that wraps all of the scrolled content. */
  contentRef: RefObject<View | null>;
  scrollToView(view: View): void;
}

export function useScrollToView(): ScrollToView {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  const scrollToView = useCallback((view: View) => {
    if (contentRef.current) {
      view.measureLayout(contentRef.current, (_left, top) => {
        scrollRef.current?.scrollTo({ y: Math.max(0, top - LEADING_MARGIN), animated: false });
      });
    }
  }, []);

  return { scrollRef, contentRef, scrollToView };
}
