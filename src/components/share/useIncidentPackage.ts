import { useCallback, useEffect, useState } from 'react';
import type { IncidentPackage } from '../../export/incidentPackage';
import { useAppDispatch } from '../../redux/hooks';
import { readIncidentPackage } from '../../redux/share/thunks';
import { logError } from '../../services/errorLog';

interface IncidentPackageState {
  /** Null until it is loaded. */
  incidentPackage: IncidentPackage | null;
  hasFailed: boolean;
  loadPackage: () => void;
}

export function useIncidentPackage(incidentId: string): IncidentPackageState {
  const dispatch = useAppDispatch();
  const [incidentPackage, setIncidentPackage] = useState<IncidentPackage | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  const loadPackage = useCallback(() => {
    setHasFailed(false);
    dispatch(readIncidentPackage(incidentId)).then(setIncidentPackage, error => {
      logError('readIncidentPackage', error);
      setHasFailed(true);
    });
  }, [dispatch, incidentId]);

  useEffect(loadPackage, [loadPackage]);

  return { incidentPackage, hasFailed, loadPackage };
}
