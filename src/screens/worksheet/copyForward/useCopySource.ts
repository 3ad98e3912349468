import { useEffect, useState } from 'react';
import type { WorksheetCode } from '../../../domain/template';
import { findCopySource, type CopySource } from '../../../redux/copyForward/thunks';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectWorksheetEntry } from '../../../redux/periodContent/selectors';

interface CopySourceResult {
  source: CopySource | 'failed' | null;
  retryRead: () => void;
}

/** Reads what an empty worksheet can copy. A worksheet that has entries has no source. */
export function useCopySource(periodId: string, templateCode: WorksheetCode): CopySourceResult {
  const dispatch = useAppDispatch();
  const isEmpty = useAppSelector(
    state => selectWorksheetEntry(state, periodId, templateCode)?.status !== 'inProgress',
  );
  const [source, setSource] = useState<CopySourceResult['source']>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    if (isEmpty) {
      dispatch(findCopySource(periodId, templateCode))
        .catch(() => 'failed' as const)
        .then(result => isCurrent && setSource(result));
    }
    return () => {
      isCurrent = false;
    };
  }, [dispatch, periodId, templateCode, isEmpty, retryCount]);

  return { source: isEmpty ? source : null, retryRead: () => setRetryCount(retryCount + 1) };
}
