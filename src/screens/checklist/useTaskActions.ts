import { useMemo } from 'react';
import type { ChecklistTask } from '../../domain/template';
import { selectTaskCheck, type RunKey } from '../../redux/checklists/selectors';
import { checkTask } from '../../redux/checklists/thunks';
import { useAppStore } from '../../redux/hooks';

export interface TaskActions {
  /** Checks an unchecked task; for a checked one, requests the confirmation. */
  toggleTask(task: ChecklistTask): void;
  repeatTask(task: ChecklistTask): void;
}

/** The tap rules that the List and Form views share. */
export function useTaskActions(
  runKey: RunKey,
  onUncheckRequest: (task: ChecklistTask) => void,
): TaskActions {
  const store = useAppStore();

  return useMemo(() => {
    function logCheck(task: ChecklistTask): void {
      store.dispatch(checkTask(runKey, task.id));
    }

    function toggleTask(task: ChecklistTask): void {
      if (selectTaskCheck(store.getState(), runKey, task.id)?.checked) {
        onUncheckRequest(task);
      } else {
        logCheck(task);
      }
    }

    return { toggleTask, repeatTask: logCheck };
  }, [store, runKey, onUncheckRequest]);
}
