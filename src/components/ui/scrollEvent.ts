import type { NativeScrollEvent } from 'react-native';

/** Allows for the native view's rounding to whole pixels. */
export function isScrolledToEnd(event: NativeScrollEvent): boolean {
  return event.contentOffset.y > event.contentSize.height - event.layoutMeasurement.height - 1;
}
