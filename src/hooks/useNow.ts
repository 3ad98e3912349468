import { useEffect, useState } from 'react';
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
