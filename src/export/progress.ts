/** A timer costs a frame on a phone, so yielding after every step would slow a large package. */
const YIELD_INTERVAL_MS = 100;

export interface ExportProgress {
  /** The step under way: "OP 1 · Fire/Structural". */
  label: string;
  /** Starts at 1. */
  stepNumber: number;
  stepCount: number;
}

/** Lets the caller observe progress and cancel an export. */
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

/** Both functions yield once YIELD_INTERVAL_MS has elapsed, and then reject if canceled. */
interface ProgressReporter {
  /** The caller awaits this before each step. */
  reportProgress: (progress: ExportProgress) => Promise<void>;
  /** The caller awaits this inside a long step. */
  yieldIfDue: () => Promise<void>;
}

export function createProgressReporter(monitor: ExportMonitor): ProgressReporter {
  let lastYieldMs = 0;

  async function yieldIfDue(progress?: ExportProgress): Promise<void> {
    // The absolute value keeps yielding when the device clock is set back.
    if (Math.abs(Date.now() - lastYieldMs) >= YIELD_INTERVAL_MS) {
      if (progress) {
        monitor.onProgress(progress);
      }
      await waitForPendingEvents(monitor.signal);
      lastYieldMs = Date.now();
    }
  }

  return { reportProgress: yieldIfDue, yieldIfDue };
}
