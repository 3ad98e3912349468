import type { PeriodContent } from '../../domain/periodContent';
import type { WorksheetCode } from '../../domain/template';
import type { Drawing, FieldValue, FieldValues, WorksheetEntry } from '../../domain/worksheet';
import type { RootState } from '../store';

const NO_VALUES: FieldValues = {};
const EMPTY_DRAWING: Drawing = { strokes: [], pngCache: null };

export function selectPeriodContent(state: RootState, periodId: string): PeriodContent | undefined {
  return state.periodContent[periodId];
}

export function selectIsPeriodLoaded(state: RootState, periodId: string): boolean {
  return selectPeriodContent(state, periodId) !== undefined;
}

export function selectWorksheetEntry(
  state: RootState,
  periodId: string,
  templateCode: WorksheetCode,
): WorksheetEntry | undefined {
  return selectPeriodContent(state, periodId)?.worksheets[templateCode];
}

export function selectFieldValues(
  state: RootState,
  periodId: string,
  templateCode: WorksheetCode,
): FieldValues {
  return selectWorksheetEntry(state, periodId, templateCode)?.values ?? NO_VALUES;
}

export function selectFieldValue(
  state: RootState,
  periodId: string,
  templateCode: WorksheetCode,
  fieldId: string,
): FieldValue | undefined {
  return selectFieldValues(state, periodId, templateCode)[fieldId];
}

export function selectDrawing(
  state: RootState,
  periodId: string,
  templateCode: WorksheetCode,
  fieldId: string,
): Drawing {
  return selectWorksheetEntry(state, periodId, templateCode)?.drawings[fieldId] ?? EMPTY_DRAWING;
}
