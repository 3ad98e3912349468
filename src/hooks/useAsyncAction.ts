import { useRef, useState } from 'react';
import { logError } from '../services/errorLog';

interface AsyncAction<Args extends unknown[]> {
  runAction: (...args: Args) => void;
  isRunning: boolean;
  hasFailed: boolean;
}

/** Tracks an action's progress, and guards it against re-entry: a call while it runs is ignored. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => unknown,
): AsyncAction<Args> {
  const [status, setStatus] = useState<'idle' | 'running' | 'failed'>('idle');
  // Two taps can arrive before `status` has rendered.
  const isRunningRef = useRef(false);

  async function runAction(...args: Args): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setStatus('running');
    try {
      await action(...args);
      setStatus('idle');
    } catch (error) {
      logError('runAction', error);
      setStatus('failed');
    }
    isRunningRef.current = false;
  }

  return { runAction, isRunning: status === 'running', hasFailed: status === 'failed' };
}
