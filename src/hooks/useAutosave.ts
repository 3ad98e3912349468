import { useEffect } from 'react';
import { showToast } from '../components/ui/toast';
import { startAutosave } from '../redux/autosave';
import { useAppSelector, useAppStore } from '../redux/hooks';
import { selectIsDatabaseDamaged, selectSaveStatus } from '../redux/saveStatus/selectors';
import { useServices } from '../services/ServicesContext';

const SAVE_FAILURE_MESSAGE =
  'Could not save. Your entries are still here, and Tailboard keeps trying.';

/** Runs autosave, with one toast for each run of failed writes. */
export function useAutosave(): void {
  const store = useAppStore();
  const { systemEvents } = useServices();
  // A damaged database gets its own screen.
  const isFailing = useAppSelector(
    state => selectSaveStatus(state) === 'notSaved' && !selectIsDatabaseDamaged(state),
  );

  useEffect(() => startAutosave(store, systemEvents), [store, systemEvents]);

  useEffect(() => {
    if (isFailing) {
      showToast(SAVE_FAILURE_MESSAGE, 'danger');
    }
  }, [isFailing]);
}
