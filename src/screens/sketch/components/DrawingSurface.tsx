import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import StrokeLayer from '../../../components/sketch/StrokeLayer';
import type { Point, Size } from '../../../domain/geometry';
import { createId } from '../../../domain/id';
import type { Stroke, StrokePoint } from '../../../domain/sketch/stroke';
import { type PadViewport, toAreaPoint } from '../padViewport';
import { appendSample } from '../strokeSampling';
import type { PointPair } from '../touchTracker';
import type { SketchTools } from '../useSketchTools';
import { useTouchGesture } from '../useTouchGesture';

/** Both in dp. */
const ERASER_WIDTH = 20;
const MIN_SAMPLE_DISTANCE = 2;

interface Props {
  areaSize: Size;
  padSize: Size;
  viewport: PadViewport;
  tools: SketchTools;
  onStroke: (stroke: Stroke) => void;
  onPinch: (previousPoints: PointPair, points: PointPair) => void;
}

/** Holds the stroke in progress in its own state and SVG, so a pointer move redraws nothing else. */
export default function DrawingSurface(props: Props): ReactElement {
  const { areaSize, padSize, viewport, tools, onStroke, onPinch } = props;
  const [livePoints, setLivePoints] = useState<StrokePoint[]>([]);
  // Several touch events can arrive between two renders.
  const pointsRef = useRef(livePoints);
  const dragPointRef = useRef<Point | null>(null);

  function createStroke(points: StrokePoint[]): Stroke {
    return tools.tool === 'eraser'
      ? { id: createId(), color: 'black', width: ERASER_WIDTH / viewport.scale, points }
      : { id: createId(), ...tools.pen, points };
  }

  function setPoints(points: StrokePoint[]): void {
    pointsRef.current = points;
    setLivePoints(points);
  }

  function extendStroke(point: Point): void {
    const minDistance = MIN_SAMPLE_DISTANCE / viewport.scale;
    setPoints(appendSample(pointsRef.current, toAreaPoint(point, viewport), areaSize, minDistance));
  }

  /** A one-finger drag is a pinch whose span does not change. */
  function dragViewport(point: Point): void {
    const previousPoint = dragPointRef.current ?? point;
    dragPointRef.current = point;
    onPinch([previousPoint, previousPoint], [point, point]);
  }

  function resetStroke(): void {
    dragPointRef.current = null;
    setPoints([]);
  }

  function commitStroke(): void {
    if (pointsRef.current.length > 0) {
      onStroke(createStroke(pointsRef.current));
    }
    resetStroke();
  }

  const gesture = useTouchGesture({
    isStylusOnly: tools.stylusMode === 'stylusOnly',
    onStylusDetected: tools.detectStylus,
    onStrokePoint: tools.tool === 'move' ? dragViewport : extendStroke,
    onStrokeEnd: commitStroke,
    onStrokeCancel: resetStroke,
    onPinch,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.surface, tools.tool === 'eraser' && styles.eraser]}>
        <StrokeLayer
          strokes={livePoints.length > 0 ? [createStroke(livePoints)] : []}
          areaSize={areaSize}
          visibleRect={viewport.visibleRect}
          {...padSize}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { position: 'absolute', inset: 0, pointerEvents: 'box-only' },
  eraser: { opacity: 0.18 },
});
