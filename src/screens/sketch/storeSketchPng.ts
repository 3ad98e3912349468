import { getPeriodSketchesDirectory } from '../../domain/cachePaths';
import { createId } from '../../domain/id';
import type { Stroke } from '../../domain/sketch/stroke';
import type { RouteParams } from '../../navigation/routes';
import { selectPeriod } from '../../redux/incidents/selectors';
import type { AppThunk } from '../../redux/store';
import { setSketchPng } from '../../redux/worksheets/thunks';

/** Each capture gets a new file name, so nothing derived from an older PNG can be mistaken for it. */
export function storeSketchPng(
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
