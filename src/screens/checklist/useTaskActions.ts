import { useMemo, useRef } from 'react';
import { getMonotonicMs } from '../../components/ui/doubleTap';
import type { ChecklistTask } from '../../domain/template';
import { selectTaskCheck, type RunKey } from '../../redux/checklists/selectors';
import { checkTask } from '../../redux/checklists/thunks';
import { useAppStore } from '../../redux/hooks';

/** Longer than the platforms' 300 ms, because a gloved double tap is slower. */
const DOUBLE_TAP_INTERVAL_MS = 500;

export interface TaskActions {
  /** Checks an unchecked task; for a checked one, requests the confirmation. */
  toggleTask(task: ChecklistTask): void;
  repeatTask(task: ChecklistTask): void;
}

/** The tap rules that the List and Form views share. The second tap of a double tap is ignored. */
export function useTaskActions(
  runKey: RunKey,
  onUncheckRequest: (task: ChecklistTask) => void,
): TaskActions {
  const store = useAppStore();
  const lastCheckRef = useRef<{ taskId: string; timeMs: number }>(null);

  return useMemo(() => {
    function isDoubleTap(task: ChecklistTask): boolean {
      const lastCheck = lastCheckRef.current;
      return (
        lastCheck?.taskId === task.id &&
        getMonotonicMs() - lastCheck.timeMs < DOUBLE_TAP_INTERVAL_MS
      );
    }

    function logCheck(task: ChecklistTask): void {
      lastCheckRef.current = { taskId: task.id, timeMs: getMonotonicMs() };
      store.dispatch(checkTask(runKey, task.id));
    }

    function toggleTask(task: ChecklistTask): void {
      if (!selectTaskCheck(store.getState(), runKey, task.id)?.checked) {
        logCheck(task);
      } else if (!isDoubleTap(task)) {
        onUncheckRequest(task);
      }
    }

    function repeatTask(task: ChecklistTask): void {
      if (!isDoubleTap(task)) {
        logCheck(task);
      }
    }

    return { toggleTask, repeatTask };
  }, [store, runKey, onUncheckRequest]);
}
