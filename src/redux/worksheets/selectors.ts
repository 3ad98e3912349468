import { getSuggestedCount } from '../../domain/rollCall/parForm';
import type { WorksheetCode } from '../../domain/template';
import { selectFieldValue } from '../periodContent/selectors';
import { selectDataOfPeriod } from '../records/selectors';
import type { RootState } from '../store';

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
