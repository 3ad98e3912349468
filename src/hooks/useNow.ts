import { useEffect, useState } from 'react';
import { useServices } from '../services/ServicesContext';

/** The epoch time in ms, refreshed at each multiple of `intervalMs` and on each app state change. */
export function useNow(intervalMs: number): number {
  const { systemEvents } = useServices();
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout>;
    function refreshTime(): void {
      const currentMs = Date.now();
      setNowMs(currentMs);
      clearTimeout(timeout);
      timeout = setTimeout(refreshTime, intervalMs - (currentMs % intervalMs));
    }
    refreshTime();
    const unsubscribe = systemEvents.subscribeToAppActivity(refreshTime);
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, [intervalMs, systemEvents]);

  return nowMs;
}
