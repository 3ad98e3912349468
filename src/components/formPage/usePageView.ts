import { useLayoutEffect, useRef, useState, type Dispatch, type SetStateAction } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import type { PageFocus, PageTransform, Viewport } from './pageTypes';
import { applyFocus, createPageView, resizeView, type PageView } from './pageView';

const MOVE_TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };

export interface PageViewState {
  view: PageView;
  setView: Dispatch<SetStateAction<PageView>>;
  /** What is on screen in the current frame. */
  liveTransform: SharedValue<PageTransform>;
}

/** Holds the page and its transform, and applies each new `viewport` and `focus` to them. */
export function usePageView(viewport: Viewport, focus: PageFocus | null): PageViewState {
  const [view, setView] = useState(() => applyFocus(createPageView(viewport), focus));
  const [appliedFocus, setAppliedFocus] = useState(focus);
  const liveTransform = useSharedValue(view.transform);
  const previousViewRef = useRef(view);

  if (focus !== appliedFocus) {
    setAppliedFocus(focus);
    setView(applyFocus(view, focus));
  } else if (viewport !== view.viewport) {
    setView(resizeView(view, viewport));
  }

  useLayoutEffect(() => {
    const previousView = previousViewRef.current;
    previousViewRef.current = view;
    // A gesture has moved the page already, and the next one may be moving it now.
    if (view === previousView || view.cause === 'gesture') {
      return;
    }
    const isContinuous =
      view.page === previousView.page &&
      view.viewport.width === previousView.viewport.width &&
      previousView.viewport.height > 0;
    liveTransform.set(
      isContinuous ? withTiming({ ...view.transform }, MOVE_TIMING) : view.transform,
    );
  }, [view, liveTransform]);

  return { view, setView, liveTransform };
}
