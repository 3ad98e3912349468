import { useEffect, useMemo, useRef } from 'react';
import { Gesture, type PanGesture, PointerType } from 'react-native-gesture-handler';
import { getMonotonicMs } from '../../components/ui/doubleTap';
import { createTouchTracker, type TouchListener } from './touchTracker';

interface Options extends TouchListener {
  isStylusOnly: boolean;
  onStylusDetected(): void;
}

/** Reads a Pan's raw touches, because its own events omit taps and a stroke's first movement. */
export function useTouchGesture(options: Options): PanGesture {
  const optionsRef = useRef(options);
  useEffect(() => {
    optionsRef.current = options;
  });

  return useMemo(() => {
    const tracker = createTouchTracker(() => optionsRef.current);
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onTouchesDown(({ changedTouches, pointerType }) => {
        const isStylus = pointerType === PointerType.STYLUS;
        const fingerSource = optionsRef.current.isStylusOnly ? 'nonDrawingFinger' : 'finger';
        changedTouches.forEach(touch =>
          tracker.addTouch(touch, isStylus ? 'stylus' : fingerSource, getMonotonicMs()),
        );
        if (isStylus) {
          optionsRef.current.onStylusDetected();
        }
      })
      .onTouchesMove(({ changedTouches }) => tracker.moveTouches(changedTouches))
      .onTouchesUp(({ changedTouches }) =>
        changedTouches.forEach(({ id }) => tracker.removeTouch(id)),
      )
      .onTouchesCancelled(() => tracker.removeAllTouches())
      .onFinalize(() => tracker.removeAllTouches());
  }, []);
}
