import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../../components/ui/IconButton';
import { clamp } from '../../../domain/geometry';
import { spacing } from '../../../theme/metrics';
import { MAX_ZOOM, MIN_ZOOM, type PadZoom } from '../padViewport';
import type { SketchTools } from '../useSketchTools';

interface Props {
  tools: SketchTools;
  zoom: PadZoom;
  onZoomChange: (zoom: PadZoom) => void;
}

/** The one-handed equivalents of a pinch, and the override of palm rejection. */
export default function PadControls({ tools, zoom, onZoomChange }: Props): ReactElement {
  function multiplyZoom(ratio: number): void {
    onZoomChange({ ...zoom, factor: clamp(zoom.factor * ratio, MIN_ZOOM, MAX_ZOOM) });
  }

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
      {zoom.factor > MIN_ZOOM && (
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
            onPress={() => multiplyZoom(0.5)}
          />
        </>
      )}
      <IconButton
        icon="zoomIn"
        label="Zoom in"
        isRepeatable
        isDisabled={zoom.factor === MAX_ZOOM}
        onPress={() => multiplyZoom(2)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: spacing.sm },
});
