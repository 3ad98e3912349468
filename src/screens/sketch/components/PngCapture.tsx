import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { StrokeLayer } from '../../../components/sketch/SketchLayers';
import type { Size } from '../../../domain/formModel/geometry';
import { getPeriodSketchesDirectory } from '../../../domain/incident/cachePaths';
import { SKETCH_PNG_SCALE, type Stroke } from '../../../domain/sketch/stroke';
import { createId } from '../../../domain/utils/id';
import type { RouteParams } from '../../../navigation/routes';
import { useAppDispatch } from '../../../redux/hooks';
import { selectPeriod } from '../../../redux/incidents/selectors';
import type { AppThunk } from '../../../redux/store';
import { setSketchPng } from '../../../redux/worksheets/thunks';
import { logError } from '../../../services/errorLog';
import { useServices } from '../../../services/ServicesContext';

/** Lets the native view mount and draw before it is captured. */
const CAPTURE_DELAY_MS = 50;
const CAPTURE_TIMEOUT_MS = 3000;

/** Each capture gets a new file name, so nothing derived from an older PNG can be mistaken for it. */
function storeSketchPng(
  { periodId, templateCode, fieldId }: RouteParams['Sketch'],
  capturedStrokes: Stroke[],
  pngBase64: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { files }) => {
    const period = selectPeriod(getState(), periodId);
    if (!period) {
      return;
    }
    const periodDirectory = getPeriodSketchesDirectory(period.incidentId, periodId);
    const sketchDirectory = `${periodDirectory}/${templateCode}-${fieldId}`;
    const pngPath = `${sketchDirectory}/${createId()}.png`;
    await files.deleteCachePath(sketchDirectory);
    await files.writeCacheFile(pngPath, pngBase64, 'base64');
    dispatch(setSketchPng(periodId, templateCode, fieldId, capturedStrokes, pngPath));
  };
}

interface Props {
  sketch: RouteParams['Sketch'];
  areaSize: Size;
  strokes: Stroke[];
  /** Called after success, failure or timeout alike: without a PNG, exports draw the strokes. */
  onFinish: () => void;
}

/** Stores the PNG cache of the strokes that it is mounted with. */
export default function PngCapture({ sketch, areaSize, strokes, onFinish }: Props): ReactElement {
  const { captureView } = useServices();
  const dispatch = useAppDispatch();
  const viewRef = useRef<View>(null);
  const [capturedStrokes] = useState(strokes);
  const pixelSize = {
    width: Math.round(areaSize.width * SKETCH_PNG_SCALE),
    height: Math.round(areaSize.height * SKETCH_PNG_SCALE),
  };
  // At one physical pixel per PNG pixel, neither platform resamples the capture.
  const viewSize = {
    width: pixelSize.width / PixelRatio.get(),
    height: pixelSize.height / PixelRatio.get(),
  };

  const reportFinish = useEffectEvent(onFinish);
  const capturePng = useEffectEvent(async () => {
    try {
      const pngBase64 = await captureView(viewRef.current!, pixelSize);
      await dispatch(storeSketchPng(sketch, capturedStrokes, pngBase64));
    } catch (error) {
      logError('captureSketch', error);
    }
  });

  useEffect(() => {
    let isFinished = false;
    const finishOnce = (): void => {
      if (!isFinished) {
        isFinished = true;
        reportFinish();
      }
    };
    const timers = [
      setTimeout(() => capturePng().then(finishOnce), CAPTURE_DELAY_MS),
      setTimeout(finishOnce, CAPTURE_TIMEOUT_MS),
    ];
    return () => timers.forEach(clearTimeout);
  }, []);

  return (
    <View ref={viewRef} collapsable={false} style={[styles.capture, viewSize]}>
      <StrokeLayer strokes={capturedStrokes} areaSize={areaSize} {...viewSize} />
    </View>
  );
}

const styles = StyleSheet.create({
  capture: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
