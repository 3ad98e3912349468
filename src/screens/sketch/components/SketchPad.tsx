import { type Dispatch, type ReactElement, type SetStateAction, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { SketchGrid, StrokeLayer } from '../../../components/sketch/SketchLayers';
import { AppText } from '../../../components/ui';
import { getVisibleRect, getZoom } from '../../../components/zoomTransform';
import { PAPER_COLORS } from '../../../domain/formModel/paper';
import type { SketchGuide } from '../../../domain/formModel/template';
import type { Stroke } from '../../../domain/sketch/stroke';
import { formatCount } from '../../../domain/text/counts';
import { useLayout } from '../../../hooks/useLayout';
import { radius, spacing } from '../../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../../theme/typography';
import { type PadView, pinchPad, resizePad } from '../padView';
import type { SketchTools } from '../useSketchTools';
import DrawingSurface from './DrawingSurface';

const HINT_HEIGHT = 56;

interface Props {
  guide?: SketchGuide;
  strokes: Stroke[];
  tools: SketchTools;
  view: PadView;
  onViewChange: Dispatch<SetStateAction<PadView>>;
  onDraw: (strokes: Stroke[]) => void;
}

export default function SketchPad(props: Props): ReactElement {
  const { guide, strokes, tools, view, onViewChange, onDraw } = props;
  const { isTablet, isLandscape } = useLayout();
  const isPhonePortrait = !isTablet && !isLandscape;
  const [isMeasured, setIsMeasured] = useState(false);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0 && layout.height > 0) {
      setIsMeasured(true);
      onViewChange(current => resizePad(current, layout));
    }
  }

  function renderLayers(): ReactElement {
    const { x, y, scale } = view.transform;
    const { contentSize: areaSize, width, height } = view.viewport;
    const visibleRect = getVisibleRect(view.transform, view.viewport);
    const svgProps = { areaSize, visibleRect, width, height };
    const areaFrame = {
      left: x,
      top: y,
      width: areaSize.width * scale,
      height: areaSize.height * scale,
    };
    const label = `Sketch pad, ${formatCount(strokes.length, 'stroke')}`;
    const hasSpareHeight = isPhonePortrait && getZoom(view) === 1 && areaFrame.top >= HINT_HEIGHT;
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
          <SketchGrid guide={guide} {...svgProps} />
        </View>
        <View testID="sketch-strokes" style={StyleSheet.absoluteFill}>
          <StrokeLayer strokes={strokes} {...svgProps} />
        </View>
        <DrawingSurface
          view={view}
          tools={tools}
          onDraw={onDraw}
          onPinch={(from, to) => onViewChange(current => pinchPad(current, from, to))}
        />
      </>
    );
  }

  return (
    <View testID="sketch-pad" style={styles.pad} onLayout={handleLayout}>
      {isMeasured && renderLayers()}
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { flex: 1, overflow: 'hidden', borderRadius: radius.field },
  hint: { position: 'absolute', left: 0, right: 0, marginTop: spacing.md, textAlign: 'center' },
  area: { position: 'absolute', borderRadius: radius.field, backgroundColor: PAPER_COLORS.page },
});
