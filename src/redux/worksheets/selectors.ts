import { getDisplayText, getFieldWarning } from '../../domain/fields/displayText';
import type { Field, WorksheetCode, WorksheetTemplate } from '../../domain/formModel/template';
import type {
  Drawing,
  FieldValue,
  FieldValues,
  WorksheetEntry,
  WorksheetStatus,
} from '../../domain/formModel/worksheet';
import { getPeriodContext, type PeriodContext } from '../../domain/formulas/periodContext';
import { getPeriodContent, type PeriodContent } from '../../domain/records/periodContent';
import { getDrawing } from '../../domain/records/strokeRecords';
import {
  getWorksheetEntry,
  getWorksheetStatus,
  getWorksheetValues,
} from '../../domain/records/worksheetView';
import { getSuggestedCount } from '../../domain/rollCall/parForm';
import { selectPeriod } from '../incidents/selectors';
import { selectDataOfPeriod, selectIsPeriodLoaded } from '../records/selectors';
import type { RootState } from '../store';

const NO_VALUES: FieldValues = {};

const EMPTY_DRAWING: Drawing = { strokes: [], pngCache: null };

/** For the selectors that run between a period's deletion and the unmount of its screen. */
const DELETED_PERIOD_CONTEXT: PeriodContext = { start: '', end: '' };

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

/** Returns the value at which editing of a blank box starts, or null. */
export function selectSuggestedText(
  state: RootState,
  periodId: string,
  templateCode: WorksheetCode,
  fieldId: string,
): string | null {
  const data = templateCode === 'PAR' ? selectDataOfPeriod(state, periodId) : undefined;
  return data && !selectFieldValue(state, periodId, templateCode, fieldId)
    ? (getSuggestedCount(data, periodId, fieldId)?.toString() ?? null)
    : null;
}

export function selectPeriodContext(state: RootState, periodId: string): PeriodContext {
  const period = selectPeriod(state, periodId);
  const data = selectDataOfPeriod(state, periodId);
  return period && data ? getPeriodContext(data, period) : (period ?? DELETED_PERIOD_CONTEXT);
}

export function selectDisplayText(
  state: RootState,
  periodId: string,
  template: WorksheetTemplate,
  field: Field,
): string {
  const values = selectFieldValues(state, periodId, template.code);
  return getDisplayText(template, field, values, selectPeriodContext(state, periodId));
}

export function selectFieldWarning(
  state: RootState,
  periodId: string,
  template: WorksheetTemplate,
  field: Field,
): string | null {
  const values = selectFieldValues(state, periodId, template.code);
  return getFieldWarning(template, field, values, selectPeriodContext(state, periodId));
}
