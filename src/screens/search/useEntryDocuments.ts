import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { SearchDocument } from '../../domain/search/searchDocument';
import { useAppDispatch } from '../../redux/hooks';
import { readEntryDocuments } from '../../redux/search/thunks';
import { logError } from '../../services/errorLog';

export type IndexStatus = 'loading' | 'loaded' | 'failed';

interface EntryIndex {
  status: IndexStatus;
  documents: readonly SearchDocument[];
}

const LOADING_INDEX: EntryIndex = { status: 'loading', documents: [] };
const FAILED_INDEX: EntryIndex = { status: 'failed', documents: [] };

/**
 * Indexes the entered text of one incident, or of all when `incidentId` is null, each time the
 * screen gains focus. The previous index of the same scope stays in use until the new one is ready.
 */
export function useEntryDocuments(incidentId: string | null): EntryIndex & { reloadIndex(): void } {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const [reloadCount, setReloadCount] = useState(0);
  const [result, setResult] = useState<{ incidentId: string | null; index: EntryIndex }>();

  useEffect(() => {
    const controller = new AbortController();

    function storeIndex(index: EntryIndex): void {
      if (!controller.signal.aborted) {
        setResult({ incidentId, index });
      }
    }

    if (isFocused) {
      dispatch(readEntryDocuments(incidentId, controller.signal)).then(
        documents => storeIndex({ status: 'loaded', documents }),
        (error: unknown) => {
          logError('readEntryDocuments', error);
          storeIndex(FAILED_INDEX);
        },
      );
    }
    return () => controller.abort();
  }, [dispatch, incidentId, isFocused, reloadCount]);

  return {
    ...(result?.incidentId === incidentId ? result.index : LOADING_INDEX),
    reloadIndex: () => setReloadCount(count => count + 1),
  };
}
