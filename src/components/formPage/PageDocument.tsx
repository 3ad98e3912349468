import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { LAYOUT_SIZE } from './pageLayout';
import type { DocumentStatus } from './usePageDocuments';

interface Props {
  documentId: string;
  assetPath: string;
  isVisible: boolean;
  /** Must keep its identity. */
  onStatusChange: (documentId: string, status: DocumentStatus) => void;
}

export default function PageDocument(props: Props): ReactElement {
  const { documentId, assetPath, isVisible, onStatusChange } = props;
  const { PdfPageView } = useServices();

  // Any prop update makes the native view close and reload its document.
  const pdfView = useMemo(
    () => (
      <PdfPageView
        {...LAYOUT_SIZE}
        assetPath={assetPath}
        onLoad={() => onStatusChange(documentId, 'loaded')}
        onError={() => onStatusChange(documentId, 'failed')}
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

const styles = StyleSheet.create({
  document: { position: 'absolute', pointerEvents: 'none' },
  hidden: { opacity: 0 },
});
