import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { StrokeLayer } from '../../../components/sketch/SketchLayers';
import { getVisibleRect, toContentPoint } from '../../../components/zoomTransform';
import type { Point } from '../../../domain/formModel/geometry';
import { clipSamples } from '../../../domain/sketch/clipSamples';
import { getBounds, type Stroke, type StrokePoint } from '../../../domain/sketch/stroke';
import { createId } from '../../../domain/utils/id';
import type { PadView } from '../padView';
import type { Pen, SketchTools } from '../useSketchTools';
import { type PointPair, useTouchGesture } from '../useTouchGesture';

/** Both in dp. */
const ERASER_WIDTH = 20;
const MIN_SAMPLE_DISTANCE = 2;

/** In dp. The live stroke's frame grows in these steps, so most pointer moves need no layout. */
const FRAME_STEP = 32;

interface LiveStrokeProps {
  polylines: StrokePoint[][];
  pen: Pen;
  view: PadView;
}

/** Covers only the stroke, because Android allocates a bitmap of an SVG's size on every change. */
function LiveStroke({ polylines, pen, view }: LiveStrokeProps): ReactElement {
  const { x, y, scale } = view.transform;
  const areaSize = view.viewport.contentSize;
  const bounds = getBounds(polylines.flat(), areaSize, pen.width);
  const left = Math.floor((x + bounds.left * scale) / FRAME_STEP) * FRAME_STEP;
  const top = Math.floor((y + bounds.top * scale) / FRAME_STEP) * FRAME_STEP;
  const width = Math.ceil((x + bounds.right * scale) / FRAME_STEP) * FRAME_STEP - left;
  const height = Math.ceil((y + bounds.bottom * scale) / FRAME_STEP) * FRAME_STEP - top;
  const origin = toContentPoint({ x: left, y: top }, view.transform);

  return (
    <View testID="live-stroke" style={[styles.liveStroke, { left, top, width, height }]}>
      <StrokeLayer
        strokes={polylines.map((points, index) => ({ id: `live-${index}`, ...pen, points }))}
        areaSize={areaSize}
        visibleRect={{ ...origin, w: width / scale, h: height / scale }}
        width={width}
        height={height}
      />
    </View>
  );
}

interface Props {
  view: PadView;
  tools: SketchTools;
  /** Receives the strokes of one touch: several if it left the paper and returned. */
  onDraw: (strokes: Stroke[]) => void;
  onPinch: (previousPoints: PointPair, points: PointPair) => void;
}

/** Holds the stroke in progress in its own state and SVG, so a pointer move redraws nothing else. */
export default function DrawingSurface({ view, tools, onDraw, onPinch }: Props): ReactElement {
  const { transform, viewport } = view;
  const [livePolylines, setLivePolylines] = useState<StrokePoint[][]>([]);
  // Several touch events can arrive between two renders.
  const polylinesRef = useRef(livePolylines);
  const samplesRef = useRef<Point[]>([]);
  const dragPointRef = useRef<Point | null>(null);
  const isErasing = tools.tool === 'eraser';
  const pen: Pen = isErasing
    ? { color: 'black', width: ERASER_WIDTH / transform.scale }
    : tools.pen;

  function setSamples(samples: Point[]): void {
    const visibleRect = getVisibleRect(transform, viewport);
    samplesRef.current = samples;
    polylinesRef.current = clipSamples(samples, viewport.contentSize, visibleRect);
    setLivePolylines(polylinesRef.current);
  }

  function extendStroke(padPoint: Point): void {
    const { x, y } = toContentPoint(padPoint, transform);
    const lastSample = samplesRef.current.at(-1);
    const distance = lastSample ? Math.hypot(x - lastSample.x, y - lastSample.y) : Infinity;
    if (distance * transform.scale >= MIN_SAMPLE_DISTANCE) {
      setSamples([...samplesRef.current, { x, y }]);
    }
  }

  /** A one-finger drag is a pinch whose span does not change. */
  function dragViewport(point: Point): void {
    const previousPoint = dragPointRef.current ?? point;
    dragPointRef.current = point;
    onPinch([previousPoint, previousPoint], [point, point]);
  }

  function resetStroke(): void {
    dragPointRef.current = null;
    setSamples([]);
  }

  function commitStroke(): void {
    onDraw(polylinesRef.current.map(points => ({ id: createId(), ...pen, points })));
    resetStroke();
  }

  const gesture = useTouchGesture({
    isStylusOnly: tools.stylusMode === 'stylusOnly',
    padWidth: viewport.width,
    onStylusDetected: tools.detectStylus,
    onStrokePoint: tools.tool === 'move' ? dragViewport : extendStroke,
    onStrokeEnd: commitStroke,
    onStrokeCancel: resetStroke,
    onPinch,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.surface, isErasing && styles.eraser]}>
        {livePolylines.length > 0 && <LiveStroke polylines={livePolylines} pen={pen} view={view} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { position: 'absolute', inset: 0, pointerEvents: 'box-only' },
  eraser: { opacity: 0.18 },
  liveStroke: { position: 'absolute' },
});
