import {
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type Dispatch,
  type SetStateAction,
} from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { shallowEqual } from 'react-redux';
import { PAGE_SIZE, type Size } from '../../domain/formModel/geometry';
import { PAGE_MARGIN } from '../../domain/formModel/paper';
import { spacing } from '../../theme/metrics';
import type { Viewport, ZoomTransform } from '../zoomTransform';
import { BUTTON_RAIL_WIDTH } from './ButtonRail';
import {
  applyFocus,
  createPageView,
  createPageViewport,
  resizeView,
  type PageFocus,
  type PageView,
} from './pageView';

const PRINTED_MARGIN_FRACTION = PAGE_MARGIN / PAGE_SIZE.width;

const MOVE_TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };

export interface PageViewState {
  view: PageView;
  setView: Dispatch<SetStateAction<PageView>>;
  /** What is on screen in the current frame. */
  liveTransform: SharedValue<ZoomTransform>;
}

/** The part of a button rail's width that the page's printed margin lacks; zero on a tablet. */
function getFullScreenMargin(viewportWidth: number): number {
  return Math.max(0, BUTTON_RAIL_WIDTH - viewportWidth * PRINTED_MARGIN_FRACTION);
}

/** Measures the viewport. Until its first layout, it has the window's width and no height. */
export function useViewport(
  isFullScreen: boolean,
  isHidden: boolean,
): {
  viewport: Viewport;
  handleLayout: (event: LayoutChangeEvent) => void;
} {
  const windowWidth = useWindowDimensions().width;
  const [{ width, height }, setSize] = useState<Size>({ width: windowWidth, height: 0 });
  const viewport = useMemo(
    () =>
      createPageViewport({ width, height }, isFullScreen ? getFullScreenMargin(width) : spacing.sm),
    [width, height, isFullScreen],
  );

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden viewer keeps its position. Beneath another screen, its layout can be empty.
    if (!isHidden && layout.width > 0) {
      setSize(layout);
    }
  }

  return { viewport, handleLayout };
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
    if (shallowEqual(view.transform, previousView.transform) || view.cause === 'gesture') {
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
