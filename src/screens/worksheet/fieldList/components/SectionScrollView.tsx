import { createContext, useCallback, useContext, useLayoutEffect, useRef, useState } from 'react';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Highlight } from '../../../../components/ui';
import { radius, spacing } from '../../../../theme/metrics';
import type { Cursor } from '../useListState';

/** The share of the viewport that shows what follows a field, unless the user tapped that field. */
const LOOKAHEAD_FRACTION = 0.35;

interface ScrollTarget {
  view: View;
  cursor: Cursor;
}

const ScrollTargetContext = createContext<(target: ScrollTarget | null) => void>(() => {});

interface Props {
  /** A new key starts again at the top. */
  contentKey: string;
  isEditing: boolean;
  children: ReactNode;
}

/** Keeps the CursorMarker among its children in view. It measures positions and computes none. */
export default function SectionScrollView(props: Props): ReactElement {
  const { contentKey, isEditing, children } = props;
  const viewportRef = useRef<View>(null);
  const idleTopRef = useRef(0);
  const [hiddenBarsHeight, setHiddenBarsHeight] = useState(0);

  // Editing hides the bars above the list. Padding of the same height keeps the content still.
  function measureHiddenBars(): void {
    viewportRef.current?.measureInWindow((_left, top) => {
      if (!isEditing) {
        idleTopRef.current = top;
      }
      setHiddenBarsHeight(Math.max(idleTopRef.current - top, 0));
    });
  }

  useLayoutEffect(measureHiddenBars);

  return (
    <View ref={viewportRef} onLayout={measureHiddenBars} style={styles.viewport}>
      <CursorScrollView key={contentKey} paddingTop={isEditing ? hiddenBarsHeight : 0}>
        {children}
      </CursorScrollView>
    </View>
  );
}

interface CursorScrollViewProps {
  paddingTop: number;
  children: ReactNode;
}

function CursorScrollView({ paddingTop, children }: CursorScrollViewProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  const targetRef = useRef<ScrollTarget>(null);
  /** Set by any touch after the cursor moved, since the user may have scrolled away from it. */
  const hasTouchedRef = useRef(false);

  const scrollToTarget = useCallback((): void => {
    const [target, content] = [targetRef.current, contentRef.current];
    if (!target || !content || viewportRef.current.height === 0) {
      return;
    }
    target.view.measureLayout(content, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const lookaheadFraction = target.cursor.source === 'tap' ? 0 : LOOKAHEAD_FRACTION;
      const minOffset = top + height - viewport.height * (1 - lookaheadFraction);
      const y = Math.max(Math.min(top, Math.max(minOffset, viewport.offset)), 0);
      scrollRef.current?.scrollTo({ y, animated: false });
    });
  }, []);

  const setTarget = useCallback(
    (target: ScrollTarget | null): void => {
      targetRef.current = target;
      hasTouchedRef.current = false;
      scrollToTarget();
    },
    [scrollToTarget],
  );

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const hasShrunk = layout.height < viewportRef.current.height;
    viewportRef.current.height = layout.height;
    if (!hasTouchedRef.current || (hasShrunk && targetRef.current?.cursor.isEditing)) {
      scrollToTarget();
    }
  }

  // The native view clamps a request that arrives before its content has grown.
  function handleContentSizeChange(): void {
    if (!hasTouchedRef.current) {
      scrollToTarget();
    }
  }

  function recordTouch(): boolean {
    hasTouchedRef.current = true;
    return false;
  }

  return (
    <ScrollView
      ref={scrollRef}
      testID="field-list"
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={handleLayout}
      onContentSizeChange={handleContentSizeChange}
    >
      <View
        ref={contentRef}
        onStartShouldSetResponderCapture={recordTouch}
        style={[styles.content, { paddingTop, paddingBottom }]}
      >
        <ScrollTargetContext value={setTarget}>{children}</ScrollTargetContext>
      </View>
    </ScrollView>
  );
}

interface CursorMarkerProps {
  cursor: Cursor;
}

/** Covers the control at the cursor, which the list then keeps in view. */
export function CursorMarker({ cursor }: CursorMarkerProps): ReactElement {
  const setTarget = useContext(ScrollTargetContext);
  const markerRef = useRef<View>(null);

  useEffect(() => {
    const view = markerRef.current;
    if (!view || (!cursor.isEditing && cursor.source !== 'target')) {
      return undefined;
    }
    setTarget({ view, cursor });
    return () => setTarget(null);
  }, [cursor, setTarget]);

  return (
    <View ref={markerRef} collapsable={false} style={styles.marker}>
      {cursor.isHighlighted && <Highlight borderRadius={radius.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  marker: { ...StyleSheet.absoluteFill, margin: -spacing.xs, pointerEvents: 'none' },
});
