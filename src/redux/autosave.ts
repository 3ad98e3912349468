import type { SystemEvents, Unsubscribe } from '../services/deviceServices';
import { flushChanges } from './records/editThunks';
import type { AppStore } from './store';

const RETRY_INTERVAL_MS = 5000;

/** Flushes when the app leaves or returns to the foreground, and retries failed writes. */
export function startAutosave(
  store: AppStore,
  systemEvents: Pick<SystemEvents, 'subscribeToAppActivity'>,
): Unsubscribe {
  let retryTimer: ReturnType<typeof setInterval> | undefined;

  function flushStore(): void {
    store.dispatch(flushChanges());
  }

  /** Unlike `flushStore`, it leaves a half-typed time as it is. */
  function retryWrites(): void {
    store.dispatch((_dispatch, _getState, { writeQueue }) => writeQueue.flushChanges());
  }

  function stopRetrying(): void {
    clearInterval(retryTimer);
    retryTimer = undefined;
  }

  function updateRetryTimer(): void {
    if (store.getSaveStatus() === 'notSaved') {
      retryTimer ??= setInterval(retryWrites, RETRY_INTERVAL_MS);
    } else {
      stopRetrying();
    }
  }

  // Android freezes timers in the background, so the flush starts from the event itself.
  const unsubscribeFromActivity = systemEvents.subscribeToAppActivity(flushStore);
  const unsubscribeFromStatus = store.subscribeToSaveStatus(updateRetryTimer);
  // The store can already hold unsaved changes when Android remounts the app.
  updateRetryTimer();
  flushStore();

  return () => {
    unsubscribeFromActivity();
    unsubscribeFromStatus();
    stopRetrying();
  };
}
