import { useEffect, useRef } from 'react';
import { useServices } from '../services/ServicesContext';

/** Consumes Android's Back while `isEnabled`. The most recently enabled handler wins. */
export function useBackPress(isEnabled: boolean, handler: () => void): void {
  const { systemEvents } = useServices();
  // Resubscribing for each new `handler` would move this listener ahead of later ones.
  const handlerRef = useRef(handler);

  useEffect(() => {
    handlerRef.current = handler;
  });

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    return systemEvents.subscribeToBackPress(() => {
      handlerRef.current();
      return true;
    });
  }, [isEnabled, systemEvents]);
}
