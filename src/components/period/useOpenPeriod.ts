import { useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectIsPeriodLoaded } from '../../redux/records/selectors';
import { openPeriod } from '../../redux/records/loadThunks';
import { logError } from '../../services/errorLog';

export interface PeriodLoad {
  status: 'loading' | 'loaded' | 'failed' | 'deleted';
  retryLoad: () => void;
}

/** Loads what the period's screens show into the store. */
export function useOpenPeriod(periodId: string): PeriodLoad {
  const dispatch = useAppDispatch();
  const isLoaded = useAppSelector(state => selectIsPeriodLoaded(state, periodId));
  const [result, setResult] = useState<{ periodId: string; hasFailed: boolean } | null>(null);
  const isSettled = result?.periodId === periodId;
  const retryLoad = (): void => setResult(null);

  useEffect(() => {
    if (!isLoaded && !isSettled) {
      dispatch(openPeriod(periodId)).then(
        () => setResult({ periodId, hasFailed: false }),
        (error: unknown) => {
          logError('openPeriod', error);
          setResult({ periodId, hasFailed: true });
        },
      );
    }
  }, [dispatch, periodId, isLoaded, isSettled]);

  if (isLoaded) {
    return { status: 'loaded', retryLoad };
  }
  if (!isSettled) {
    return { status: 'loading', retryLoad };
  }
  return { status: result.hasFailed ? 'failed' : 'deleted', retryLoad };
}
