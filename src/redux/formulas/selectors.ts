import { getDisplayText, getFieldWarning } from '../../domain/fields/displayText';
import { getPeriodContext, type PeriodContext } from '../../domain/formulas/periodContext';
import type { Field, WorksheetTemplate } from '../../domain/template';
import { selectPeriod } from '../incidents/selectors';
import { selectFieldValues } from '../periodContent/selectors';
import { selectDataOfPeriod } from '../records/selectors';
import type { RootState } from '../store';

/** For the selectors that run between a period's deletion and the unmount of its screen. */
const DELETED_PERIOD_CONTEXT: PeriodContext = { start: '', end: '' };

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
