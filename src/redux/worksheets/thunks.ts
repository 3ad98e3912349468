import { addRoundMembership } from '../../domain/rollCall/roundMembership';
import type { Stroke } from '../../domain/sketch/stroke';
import type { WorksheetCode } from '../../domain/template';
import type { FieldValues } from '../../domain/worksheet';
import { selectDrawing, selectFieldValues, selectWorksheetEntry } from '../periodContent/selectors';
import { saveEdit } from '../periodContent/thunks';
import type { AppThunk } from '../store';

/** Creates the entry, with status `notStarted`, the first time that a worksheet opens. */
export function openWorksheet(periodId: string, templateCode: WorksheetCode): AppThunk {
  return (dispatch, getState) => {
    if (!selectWorksheetEntry(getState(), periodId, templateCode)) {
      dispatch(saveEdit(periodId, { kind: 'entryOpened', templateCode }));
    }
  };
}

/** `patch` is stored atomically. An empty value clears its field. */
export function setFieldValues(
  periodId: string,
  templateCode: WorksheetCode,
  patch: FieldValues,
): AppThunk {
  return (dispatch, getState) => {
    if (Object.keys(patch).length === 0) {
      return;
    }
    const currentValues = selectFieldValues(getState(), periodId, templateCode);
    const values = templateCode === 'PAR' ? addRoundMembership(currentValues, patch) : patch;
    dispatch(saveEdit(periodId, { kind: 'fieldValues', templateCode, values }));
  };
}

export function setStrokes(
  periodId: string,
  templateCode: WorksheetCode,
  fieldId: string,
  strokes: Stroke[],
): AppThunk {
  return saveEdit(periodId, { kind: 'strokes', templateCode, fieldId, strokes });
}

/** A capture is asynchronous, so its path is dropped if the strokes have changed meanwhile. */
export function setSketchPng(
  periodId: string,
  templateCode: WorksheetCode,
  fieldId: string,
  capturedStrokes: Stroke[],
  pngCache: string,
): AppThunk {
  return (dispatch, getState) => {
    const { strokes } = selectDrawing(getState(), periodId, templateCode, fieldId);
    if (strokes === capturedStrokes && strokes.length > 0) {
      dispatch(saveEdit(periodId, { kind: 'sketchPng', templateCode, fieldId, pngCache }));
    }
  };
}
