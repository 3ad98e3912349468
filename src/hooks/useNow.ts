import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { MS_PER_MINUTE } from '../domain/time/duration';
import type { DeviceServices } from '../services/deviceServices';
import { useServices } from '../services/ServicesContext';

/** Calls `onTick` now, at each multiple of `intervalMs` and on each app state change. */
export function subscribeToTicks(
  systemEvents: DeviceServices['systemEvents'],
  intervalMs: number,
  onTick: (nowMs: number) => void,
): () => void {
  let timeout: ReturnType<typeof setTimeout>;
  function emitTick(): void {
    const nowMs = Date.now();
    onTick(nowMs);
    clearTimeout(timeout);
    timeout = setTimeout(emitTick, intervalMs - (nowMs % intervalMs));
  }
  emitTick();
  const unsubscribe = systemEvents.subscribeToAppActivity(emitTick);
  return () => {
    clearTimeout(timeout);
    unsubscribe();
  };
}

function isSameSecond(firstMs: number, secondMs: number): boolean {
  return Math.floor(firstMs / 1000) === Math.floor(secondMs / 1000);
}

/** The epoch time in ms, refreshed at each multiple of `intervalMs` and on each app state change. */
export function useNow(intervalMs: number): number {
  const { systemEvents } = useServices();
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(
    () =>
      subscribeToTicks(systemEvents, intervalMs, tickMs =>
        // The first tick follows the mount at once, and would render the component a second time.
        setNowMs(shownMs => (isSameSecond(shownMs, tickMs) ? shownMs : tickMs)),
      ),
    [intervalMs, systemEvents],
  );
  return nowMs;
}

/** Checks at each full minute, and re-renders its component only when the result changes. */
export function useHasPassed(epochMs: number | null): boolean {
  const { systemEvents } = useServices();
  const subscribe = useCallback(
    (onTick: () => void) => subscribeToTicks(systemEvents, MS_PER_MINUTE, onTick),
    [systemEvents],
  );
  return useSyncExternalStore(subscribe, () => epochMs !== null && Date.now() >= epochMs);
}
