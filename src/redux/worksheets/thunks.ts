import type { WorksheetCode } from '../../domain/formModel/template';
import type { FieldValues } from '../../domain/formModel/worksheet';
import { completeEdit } from '../../domain/records/completeEdit';
import { writeSketchImage, writeStrokes } from '../../domain/records/strokeRecords';
import { writeFieldValues } from '../../domain/records/worksheetEdits';
import type { Stroke } from '../../domain/sketch/stroke';
import { logError } from '../../services/errorLog';
import { getWorksheetTemplate } from '../../templates/catalog';
import { selectDrawing } from './selectors';
import { saveCacheRecord, saveEdit, saveKeystroke } from '../records/editThunks';
import type { AppThunk } from '../store';

/** Enters `patch` as one finished edit. An empty value clears its box. */
export function setFieldValues(
  periodId: string,
  templateCode: WorksheetCode,
  patch: FieldValues,
): AppThunk {
  return saveEdit(periodId, edit => {
    writeFieldValues(edit, periodId, getWorksheetTemplate(templateCode), patch);
    completeEdit(edit, [...edit.changedRecords.values()], getWorksheetTemplate);
  });
}

/** Stores `text` as typed. `flushChanges` or the next edit resolves it. */
export function typeFieldText(
  periodId: string,
  templateCode: WorksheetCode,
  fieldId: string,
  text: string,
): AppThunk {
  return saveKeystroke(
    periodId,
    `${templateCode}/${fieldId}`,
    edit =>
      writeFieldValues(edit, periodId, getWorksheetTemplate(templateCode), { [fieldId]: text }),
    { isBatched: true },
  );
}

export function setStrokes(
  periodId: string,
  templateCode: WorksheetCode,
  fieldId: string,
  strokes: readonly Stroke[],
): AppThunk {
  const key = { periodId, templateCode, fieldId };
  return (dispatch, getState, { files }) => {
    const { pngCache } = selectDrawing(getState(), periodId, templateCode, fieldId);
    dispatch(saveEdit(periodId, edit => writeStrokes(edit, key, strokes), { isDebounced: true }));
    if (pngCache && !selectDrawing(getState(), periodId, templateCode, fieldId).pngCache) {
      // The PNG can show strokes that were just erased. Its directory also holds its encoded form.
      const directory = pngCache.slice(0, pngCache.lastIndexOf('/'));
      files.deleteCachePath(directory).catch(error => logError('deleteSketchPng', error));
    }
  };
}

/** A capture is asynchronous, so its path is dropped if the strokes have changed meanwhile. */
export function setSketchPng(
  periodId: string,
  templateCode: WorksheetCode,
  fieldId: string,
  capturedStrokes: readonly Stroke[],
  pngCache: string,
): AppThunk {
  return (dispatch, getState) => {
    const { strokes } = selectDrawing(getState(), periodId, templateCode, fieldId);
    if (strokes === capturedStrokes && strokes.length > 0) {
      const key = { periodId, templateCode, fieldId };
      dispatch(saveCacheRecord(periodId, edit => writeSketchImage(edit, key, pngCache)));
    }
  };
}
