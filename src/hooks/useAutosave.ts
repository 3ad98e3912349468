import { useEffect } from 'react';
import { showToast } from '../components/ui';
import { startAutosave } from '../redux/autosave';
import { selectIsDatabaseDamaged } from '../redux/database/slice';
import { useAppSelector, useAppStore } from '../redux/hooks';
import { startMaintenance } from '../redux/maintenance';
import { useServices } from '../services/ServicesContext';
import { useHasSaveFailed } from './useSaveStatus';

const SAVE_FAILURE_MESSAGE =
  'Could not save. Your entries are still here, and Tailboard keeps trying.';

/** Runs autosave, with one toast for each run of failed writes. */
export function useAutosave(): void {
  const store = useAppStore();
  const { systemEvents } = useServices();
  const isDamaged = useAppSelector(selectIsDatabaseDamaged);
  // A damaged database gets its own screen.
  const isFailing = useHasSaveFailed() && !isDamaged;

  useEffect(() => startAutosave(store, systemEvents), [store, systemEvents]);
  useEffect(() => startMaintenance(store, systemEvents), [store, systemEvents]);

  useEffect(() => {
    if (isFailing) {
      showToast(SAVE_FAILURE_MESSAGE, 'danger');
    }
  }, [isFailing]);
}
