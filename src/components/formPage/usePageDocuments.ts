import { useCallback, useEffect, useState } from 'react';
import { useAppDispatch } from '../../redux/hooks';
import { flushChanges } from '../../redux/records/editThunks';
import { useHasScreenAppeared } from './screenLifecycle';

/** Android reports a load before it has rendered any tile, and reports nothing afterwards. */
export const DOCUMENT_RELEASE_DELAY_MS = 3000;

export type DocumentStatus = 'loading' | 'loaded' | 'failed';

interface MountedDocument {
  id: string;
  assetPath: string;
  status: DocumentStatus;
}

interface PageDocuments {
  /** In mounting order. */
  documents: MountedDocument[];
  /** The status of the requested page. */
  status: DocumentStatus;
  setDocumentStatus: (documentId: string, status: DocumentStatus) => void;
  retryLoad: () => void;
}

/**
 * Decides which native PDF views are mounted. Unmounting one while it renders can crash Android,
 * so a page change or a reload mounts a new view and releases the old one only after it is idle
 * and pending changes are written.
 */
export function usePageDocuments(assetPath: string): PageDocuments {
  const dispatch = useAppDispatch();
  const hasAppeared = useHasScreenAppeared();
  const [documents, setDocuments] = useState<MountedDocument[]>([]);
  const [retryCount, setRetryCount] = useState(0);

  const currentId = `${assetPath}:${retryCount}`;
  const currentDocument = documents.find(({ id }) => id === currentId);
  if (hasAppeared && !currentDocument) {
    setDocuments([...documents, { id: currentId, assetPath, status: 'loading' }]);
  }

  useEffect(() => {
    const retained = documents.filter(({ id, status }) => id === currentId || status === 'loading');
    if (retained.length === documents.length) {
      return undefined;
    }
    let isCanceled = false;
    const timer = setTimeout(async () => {
      await dispatch(flushChanges());
      if (!isCanceled) {
        setDocuments(retained);
      }
    }, DOCUMENT_RELEASE_DELAY_MS);
    return () => {
      isCanceled = true;
      clearTimeout(timer);
    };
  }, [documents, currentId, dispatch]);

  const setDocumentStatus = useCallback((documentId: string, status: DocumentStatus): void => {
    setDocuments(mounted =>
      mounted.map(item => (item.id === documentId ? { ...item, status } : item)),
    );
  }, []);

  const isShown = documents.some(item => item.assetPath === assetPath && item.status === 'loaded');
  const shownStatus = isShown ? 'loaded' : 'loading';
  return {
    documents,
    status: currentDocument?.status === 'failed' ? 'failed' : shownStatus,
    setDocumentStatus,
    retryLoad: () => setRetryCount(count => count + 1),
  };
}
