import { useEffect, useState } from 'react';
import type { ParClock } from '../../domain/rollCall/parClock';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectParClock } from '../../redux/rollCall/selectors';
import { loadParSummaries } from '../../redux/rollCall/thunks';

interface ParClockResult {
  clock: ParClock | undefined;
  hasFailed: boolean;
  retryRead: () => void;
}

/** Reads the periods that are not open once. From then on the clock follows the store. */
export function useParClock(incidentId: string): ParClockResult {
  const dispatch = useAppDispatch();
  const clock = useAppSelector(state => selectParClock(state, incidentId));
  const [hasFailed, setHasFailed] = useState(false);
  const needsRead = !clock && !hasFailed;

  useEffect(() => {
    if (needsRead) {
      dispatch(loadParSummaries(incidentId)).catch(() => setHasFailed(true));
    }
  }, [dispatch, incidentId, needsRead]);

  return { clock, hasFailed: !clock && hasFailed, retryRead: () => setHasFailed(false) };
}
