import type { PeriodContent } from '../../domain/periodContent';
import { getDrawing } from '../../domain/records/strokeRecords';
import {
  getPeriodContent,
  getWorksheetEntry,
  getWorksheetStatus,
  getWorksheetValues,
} from '../../domain/records/worksheetView';
import type { WorksheetCode } from '../../domain/template';
import type {
  Drawing,
  FieldValue,
  FieldValues,
  WorksheetEntry,
  WorksheetStatus,
} from '../../domain/worksheet';
import { selectDataOfPeriod, selectIsPeriodLoaded } from '../records/selectors';
import type { RootState } from '../store';

export { selectIsPeriodLoaded };

const NO_VALUES: FieldValues = {};
const EMPTY_DRAWING: Drawing = { strokes: [], pngCache: null };

/** Builds every form of the period, and changes with each edit. Prefer the narrower selectors. */
export function selectPeriodContent(state: RootState, periodId: string): PeriodContent | undefined {
  const data = selectDataOfPeriod(state, periodId);
  return data && selectIsPeriodLoaded(state, periodId)
    ? getPeriodContent(data, periodId)
    : undefined;
}

export function selectWorksheetEntry(
  state: RootState,
  periodId: string,
  templateCode: WorksheetCode,
): WorksheetEntry | undefined {
  const data = selectDataOfPeriod(state, periodId);
  return data && getWorksheetEntry(data, periodId, templateCode);
}

export function selectWorksheetStatus(
  state: RootState,
  periodId: string,
  templateCode: WorksheetCode,
): WorksheetStatus | undefined {
  const data = selectDataOfPeriod(state, periodId);
  return data && getWorksheetStatus(data, periodId, templateCode);
}

export function selectFieldValues(
  state: RootState,
  periodId: string,
  templateCode: WorksheetCode,
): FieldValues {
  const data = selectDataOfPeriod(state, periodId);
  return data ? getWorksheetValues(data, periodId, templateCode) : NO_VALUES;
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
  const data = selectDataOfPeriod(state, periodId);
  return data ? getDrawing(data, { periodId, templateCode, fieldId }) : EMPTY_DRAWING;
}
