/** A timer costs a frame on a phone, so yielding after every step would slow a large package. */
const YIELD_INTERVAL_MS = 100;

export interface ExportProgress {
  /** The step under way: "OP 1 · Fire/Structural". */
  label: string;
  /** Starts at 1. */
  stepNumber: number;
  stepCount: number;
}

/** How the caller follows and cancels an export. */
export interface ExportMonitor {
  signal: AbortSignal;
  onProgress: (progress: ExportProgress) => void;
}

/**
 * An export blocks the JavaScript thread. This yields it, so that progress renders and a tap on
 * Cancel arrives, and then rejects if `signal` is aborted.
 */
export async function waitForPendingEvents(signal: AbortSignal): Promise<void> {
  await new Promise<void>(resolve => setTimeout(resolve, 0));
  if (signal.aborted) {
    throw new Error('The export signal is aborted');
  }
}

/** The caller awaits the returned function before each step. It rejects after a cancellation. */
export function createProgressReporter(
  monitor: ExportMonitor,
): (progress: ExportProgress) => Promise<void> {
  let lastYieldMs = 0;

  return async progress => {
    // The absolute value keeps yielding when the device clock is set back.
    if (Math.abs(Date.now() - lastYieldMs) >= YIELD_INTERVAL_MS) {
      monitor.onProgress(progress);
      await waitForPendingEvents(monitor.signal);
      lastYieldMs = Date.now();
    }
  };
}
