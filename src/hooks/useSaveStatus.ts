import { useSyncExternalStore } from 'react';
import type { SaveStatus } from '../storage/writeQueue';
import { useAppStore } from '../redux/hooks';

export function useSaveStatus(): SaveStatus {
  const { subscribeToSaveStatus, getSaveStatus } = useAppStore();
  return useSyncExternalStore(subscribeToSaveStatus, getSaveStatus);
}

/** Unlike `useSaveStatus`, it causes no re-render during a successful save. */
export function useHasSaveFailed(): boolean {
  const { subscribeToSaveStatus, getSaveStatus } = useAppStore();
  return useSyncExternalStore(subscribeToSaveStatus, () => getSaveStatus() === 'notSaved');
}
