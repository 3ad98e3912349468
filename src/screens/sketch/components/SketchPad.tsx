import { type Dispatch, type ReactElement, type SetStateAction, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import SketchGrid from '../../../components/sketch/SketchGrid';
import StrokeLayer from '../../../components/sketch/StrokeLayer';
import AppText from '../../../components/ui/AppText';
import type { Size } from '../../../domain/geometry';
import { PAPER_COLORS } from '../../../domain/paper';
import { formatCount } from '../../../domain/plural';
import type { Stroke } from '../../../domain/sketch/stroke';
import type { SketchGuide } from '../../../domain/template';
import { useLayout } from '../../../hooks/useLayout';
import { radius, spacing } from '../../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../../theme/typography';
import { applyPinch, getPadViewport, MIN_ZOOM, type PadZoom } from '../padViewport';
import type { SketchTools } from '../useSketchTools';
import DrawingSurface from './DrawingSurface';

const HINT_HEIGHT = 56;

interface Props {
  areaSize: Size;
  guide?: SketchGuide;
  strokes: Stroke[];
  tools: SketchTools;
  zoom: PadZoom;
  onZoomChange: Dispatch<SetStateAction<PadZoom>>;
  onStroke: (stroke: Stroke) => void;
}

export default function SketchPad(props: Props): ReactElement {
  const { areaSize, guide, strokes, tools, zoom, onZoomChange, onStroke } = props;
  const { isTablet, isLandscape } = useLayout();
  const isPhonePortrait = !isTablet && !isLandscape;
  const [measuredSize, setMeasuredSize] = useState<Size>({ width: 0, height: 0 });

  function renderLayers(padSize: Size): ReactElement {
    const viewport = getPadViewport(zoom, areaSize, padSize);
    const { scale, visibleRect } = viewport;
    const areaFrame = {
      left: -visibleRect.x * scale,
      top: -visibleRect.y * scale,
      width: areaSize.width * scale,
      height: areaSize.height * scale,
    };
    const label = `Sketch pad, ${formatCount(strokes.length, 'stroke')}`;
    const hasSpareHeight =
      isPhonePortrait && zoom.factor === MIN_ZOOM && areaFrame.top >= HINT_HEIGHT;
    return (
      <>
        {hasSpareHeight && (
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={[styles.hint, { top: areaFrame.top + areaFrame.height }]}
          >
            Zoom in or turn the phone for more room
          </AppText>
        )}
        <View accessible role="img" aria-label={label} style={[styles.area, areaFrame]} />
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <SketchGrid areaSize={areaSize} guide={guide} visibleRect={visibleRect} {...padSize} />
        </View>
        <View testID="sketch-strokes" style={StyleSheet.absoluteFill}>
          <StrokeLayer
            strokes={strokes}
            areaSize={areaSize}
            visibleRect={visibleRect}
            {...padSize}
          />
        </View>
        <DrawingSurface
          areaSize={areaSize}
          padSize={padSize}
          viewport={viewport}
          tools={tools}
          onStroke={onStroke}
          onPinch={(from, to) =>
            onZoomChange(current =>
              applyPinch(current, getPadViewport(current, areaSize, padSize), from, to),
            )
          }
        />
      </>
    );
  }

  return (
    <View
      style={styles.pad}
      onLayout={({ nativeEvent: { layout } }) =>
        setMeasuredSize({ width: layout.width, height: layout.height })
      }
    >
      {measuredSize.height > 0 && renderLayers(measuredSize)}
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { flex: 1, overflow: 'hidden', borderRadius: radius.field },
  hint: { position: 'absolute', left: 0, right: 0, marginTop: spacing.md, textAlign: 'center' },
  area: { position: 'absolute', borderRadius: radius.field, backgroundColor: PAPER_COLORS.page },
});
