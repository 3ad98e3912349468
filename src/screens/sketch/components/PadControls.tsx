import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/ui';
import { MAX_ZOOM } from '../../../components/zoomTransform';
import { spacing } from '../../../theme/metrics';
import type { SketchTools } from '../useSketchTools';

interface Props {
  tools: SketchTools;
  zoom: number;
  onMultiplyZoom: (ratio: number) => void;
}

/** The one-handed equivalents of a pinch, and the override of palm rejection. */
export default function PadControls({ tools, zoom, onMultiplyZoom }: Props): ReactElement {
  return (
    <View style={styles.controls}>
      {tools.stylusMode !== 'undetected' && (
        <IconButton
          icon="stylus"
          label="Draw with stylus only"
          isSelected={tools.stylusMode === 'stylusOnly'}
          onPress={tools.toggleStylusOnly}
        />
      )}
      {zoom > 1 && (
        <>
          <IconButton
            icon="hand"
            label="Move"
            isSelected={tools.tool === 'move'}
            onPress={() => tools.toggleTool('move')}
          />
          <IconButton
            icon="zoomOut"
            label="Zoom out"
            isRepeatable
            onPress={() => onMultiplyZoom(0.5)}
          />
        </>
      )}
      <IconButton
        icon="zoomIn"
        label="Zoom in"
        isRepeatable
        isDisabled={zoom === MAX_ZOOM}
        onPress={() => onMultiplyZoom(2)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: spacing.sm },
});
