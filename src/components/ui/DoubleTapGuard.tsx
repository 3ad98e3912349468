import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import type { Point } from '../../domain/formModel/geometry';
import { commonStyles } from '../../theme/commonStyles';
import { sizes } from '../../theme/metrics';

/** Longer than the platforms' 300 ms, because a gloved double tap is slower. */
const GUARD_DURATION_MS = 450;

/** In dp. At half a touch target, the guard never covers the center of an adjacent control. */
const GUARD_RADIUS = sizes.touchTarget / 2;

interface GuardedTap {
  point: Point;
  onRepeat?: () => void;
}

type GuardTap = (onRepeat?: () => void) => void;

const GuardTapContext = createContext<GuardTap>(() => {});

/**
 * Returns the function that a control calls when it handles a tap. A further tap at that position
 * then calls `onRepeat`, if given, and reaches no control. Touchable and TextField call it.
 */
export function useDoubleTapGuard(): GuardTap {
  return useContext(GuardTapContext);
}

function isWithinGuard(point: Point, center: Point): boolean {
  return Math.max(Math.abs(point.x - center.x), Math.abs(point.y - center.y)) < GUARD_RADIUS;
}

interface Props {
  children: ReactNode;
}

/**
 * Intercepts the second tap of a double tap, whichever screen, sheet or row has moved to its
 * position. An activation without a touch, as by a screen reader, is not guarded.
 */
export default function DoubleTapGuard({ children }: Props): ReactElement {
  const [guardedTap, setGuardedTap] = useState<GuardedTap | null>(null);
  // Handlers can be replaced later than the commit that adds or removes the blocking view.
  const committedTapRef = useRef(guardedTap);
  const unhandledTouchRef = useRef<Point | null>(null);

  const guardTap = useCallback<GuardTap>(onRepeat => {
    const point = unhandledTouchRef.current;
    unhandledTouchRef.current = null;
    if (point) {
      setGuardedTap({ point, onRepeat });
    }
  }, []);

  useLayoutEffect(() => {
    committedTapRef.current = guardedTap;
  }, [guardedTap]);

  // The timeout starts after the commit, so a slow render of the next screen does not consume it.
  useEffect(() => {
    if (!guardedTap) {
      return undefined;
    }
    const timeout = setTimeout(() => setGuardedTap(null), GUARD_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [guardedTap]);

  function captureRepeatedTouch({ nativeEvent }: GestureResponderEvent): boolean {
    const point = { x: nativeEvent.pageX, y: nativeEvent.pageY };
    const firstTap = committedTapRef.current;
    const isRepeated = firstTap !== null && isWithinGuard(point, firstTap.point);
    if (isRepeated) {
      // A new object restarts the timeout.
      setGuardedTap({ ...firstTap });
    } else {
      unhandledTouchRef.current = point;
    }
    return isRepeated;
  }

  return (
    <View
      testID="double-tap-guard"
      onStartShouldSetResponderCapture={captureRepeatedTouch}
      onResponderRelease={() => committedTapRef.current?.onRepeat?.()}
      style={styles.root}
    >
      <GuardTapContext value={guardTap}>{children}</GuardTapContext>
      {/* Text inputs and gesture handlers bypass the responder system, so a view covers them. */}
      {guardedTap && (
        <View
          testID="touch-blocker"
          collapsable={false}
          style={[styles.blocker, { left: guardedTap.point.x, top: guardedTap.point.y }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
  blocker: {
    ...commonStyles.opaqueToGestures,
    position: 'absolute',
    width: GUARD_RADIUS * 2,
    height: GUARD_RADIUS * 2,
    margin: -GUARD_RADIUS,
  },
});
