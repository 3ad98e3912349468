import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PAPER_COLORS } from '../../domain/formModel/paper';
import { logError } from '../../services/errorLog';
import { useServices } from '../../services/ServicesContext';
import { Button, EmptyState, LoadingState } from '../ui';
import { LAYOUT_SIZE } from './pageLayout';
import type { DocumentStatus } from './usePageDocuments';

interface PageDocumentProps {
  documentId: string;
  assetPath: string;
  isVisible: boolean;
  /** Must keep its identity. */
  onStatusChange: (documentId: string, status: DocumentStatus) => void;
}

export function PageDocument(props: PageDocumentProps): ReactElement {
  const { documentId, assetPath, isVisible, onStatusChange } = props;
  const { PdfPageView } = useServices();

  // Any prop update makes the native view close and reload its document.
  const pdfView = useMemo(
    () => (
      <PdfPageView
        {...LAYOUT_SIZE}
        assetPath={assetPath}
        onLoad={() => onStatusChange(documentId, 'loaded')}
        onError={error => {
          logError('loadPage', error);
          onStatusChange(documentId, 'failed');
        }}
      />
    ),
    [PdfPageView, assetPath, documentId, onStatusChange],
  );

  return (
    <View collapsable={false} style={[styles.document, !isVisible && styles.hidden]}>
      {pdfView}
    </View>
  );
}

interface PageStatusProps {
  status: DocumentStatus;
  onRetry: () => void;
  onOpenList?: () => void;
}

/** Covers the viewport while its page is loading or has failed to load. */
export function PageStatus({ status, onRetry, onOpenList }: PageStatusProps): ReactElement | null {
  if (status === 'loaded') {
    return null;
  }

  if (status === 'loading') {
    return (
      <View style={[StyleSheet.absoluteFill, styles.loading]}>
        <LoadingState label="Loading page" color={PAPER_COLORS.heading} />
      </View>
    );
  }

  return (
    <View role="alert" style={StyleSheet.absoluteFill}>
      <EmptyState
        icon="alert"
        tone="warning"
        title="Could not show this page"
        message={
          onOpenList
            ? 'Nothing is lost. You can keep working in the list.'
            : 'You can still share the form and open it in another app.'
        }
      >
        <Button label="Try again" onPress={onRetry} />
        {onOpenList && <Button label="Open the list" variant="tinted" onPress={onOpenList} />}
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  document: { position: 'absolute', pointerEvents: 'none' },
  hidden: { opacity: 0 },
  loading: { pointerEvents: 'none' },
});
