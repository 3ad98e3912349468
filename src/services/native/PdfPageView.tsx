import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import { PAPER_COLORS } from '../../domain/formModel/paper';
import type { PdfPageViewProps } from '../deviceServices';
import { getAssetUri } from './assetUri';

/** iOS refits the page after a resize only when `fitPolicy` differs from its default. */
const FIT_WIDTH = 0;

interface ResolvedAsset {
  assetPath: string;
  uri: string;
}

/** Replaces the library's "0.00%" download label. */
function renderEmptyIndicator(): ReactElement {
  return <View />;
}

/**
 * The native view reloads its document whenever one of its props changes, so all of them are
 * constant for a given asset and size. The callbacks stay in JavaScript and may change.
 */
export default function PdfPageView(props: PdfPageViewProps): ReactElement {
  const { assetPath, width, height, onLoad, onError } = props;
  const [resolvedAsset, setResolvedAsset] = useState<ResolvedAsset | null>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;
    getAssetUri(assetPath).then(
      uri => isCurrent && setResolvedAsset({ assetPath, uri }),
      error => isCurrent && reportError(error),
    );
    return () => {
      isCurrent = false;
    };
  }, [assetPath]);

  return (
    <View aria-hidden style={[styles.container, { width, height }]}>
      {resolvedAsset?.assetPath === assetPath && (
        <Pdf
          source={{ uri: resolvedAsset.uri }}
          singlePage
          spacing={0}
          fitPolicy={FIT_WIDTH}
          style={[styles.page, { width, height }]}
          renderActivityIndicator={renderEmptyIndicator}
          onLoadComplete={() => onLoad()}
          onError={error => onError(error)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The library has no prop that disables its own pinch gesture.
  container: { pointerEvents: 'none' },
  page: { backgroundColor: PAPER_COLORS.page },
});
