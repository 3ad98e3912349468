const DEBOUNCE_MS = 500;
const MAX_WAIT_MS = 1000;

interface FlushTimer {
  schedule(): void;
  cancel(): void;
}

/** A debounce with a maximum wait. It reads no clock, so setting the clock back cannot stall it. */
export function createFlushTimer(onTimeout: () => void): FlushTimer {
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;
  let maxWaitTimer: ReturnType<typeof setTimeout> | undefined;

  function cancel(): void {
    clearTimeout(debounceTimer);
    clearTimeout(maxWaitTimer);
    maxWaitTimer = undefined;
  }

  function handleTimeout(): void {
    cancel();
    onTimeout();
  }

  function schedule(): void {
    clearTimeout(debounceTimer);
    debounceTimer = setTimeout(handleTimeout, DEBOUNCE_MS);
    maxWaitTimer ??= setTimeout(handleTimeout, MAX_WAIT_MS);
  }

  return { schedule, cancel };
}
