import { weakMapMemoize } from '@reduxjs/toolkit';
import { getDisplayText, getFieldWarning } from '../../domain/fields/displayText';
import type { PeriodContext } from '../../domain/formulas/periodContext';
import type { PeriodRange } from '../../domain/incident';
import type { Field, WorksheetTemplate } from '../../domain/template';
import type { FieldValues } from '../../domain/worksheet';
import { selectPeriod, selectPeriods } from '../incidents/selectors';
import { selectFieldValues } from '../periodContent/selectors';
import type { RootState } from '../store';

/** For the selectors that run between a period's deletion and the unmount of its screen. */
const DELETED_PERIOD_CONTEXT: PeriodContext = { start: '', end: '' };

/** Formula results are cached by the identity of the context. */
const getStableContext = weakMapMemoize(
  (
    { start, end }: PeriodRange,
    parValues: FieldValues,
    ...earlierCasualtyValues: FieldValues[]
  ): PeriodContext => ({ start, end, parValues, earlierCasualtyValues }),
);

export function selectPeriodContext(state: RootState, periodId: string): PeriodContext {
  const period = selectPeriod(state, periodId);
  if (!period) {
    return DELETED_PERIOD_CONTEXT;
  }
  const earlierCasualtyValues = selectPeriods(state, period.incidentId)
    .filter(({ index }) => index < period.index)
    .map(({ id }) => selectFieldValues(state, id, 'CW-M'));
  const parValues = selectFieldValues(state, periodId, 'PAR');
  return getStableContext(period, parValues, ...earlierCasualtyValues);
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
