import { getDisplayText, getFieldWarning } from '../../domain/fields/displayText';
import type { PeriodContext } from '../../domain/formulas/periodContext';
import type { OperationalPeriod, PeriodRange } from '../../domain/incident';
import { memoizeByArguments } from '../../domain/memoize';
import { ROUNDS_COLLECTION } from '../../domain/records/collections';
import {
  getPeriodRecords,
  type IncidentData,
  type RecordList,
} from '../../domain/records/incidentData';
import { readTime } from '../../domain/records/record';
import { getWorksheetValues } from '../../domain/records/worksheetView';
import type { Field, WorksheetTemplate } from '../../domain/template';
import type { FieldValues } from '../../domain/worksheet';
import { selectPeriod } from '../incidents/selectors';
import { selectFieldValues } from '../periodContent/selectors';
import { selectDataOfPeriod } from '../records/selectors';
import type { RootState } from '../store';

/** For the selectors that run between a period's deletion and the unmount of its screen. */
const DELETED_PERIOD_CONTEXT: PeriodContext = { start: '', end: '' };

/** Formula results are cached by the identity of the context. */
const getStableContext = memoizeByArguments(
  (
    { start, end }: PeriodRange,
    rounds: RecordList,
    ...earlierCasualtyValues: FieldValues[]
  ): PeriodContext => ({
    start,
    end,
    roundTimes: rounds
      .filter(round => !round.values.canceledAt)
      .flatMap(round => readTime(round, 'calledAt') ?? []),
    earlierCasualtyValues,
  }),
);

const getPeriodContext = memoizeByArguments((data: IncidentData, period: OperationalPeriod) =>
  getStableContext(
    period,
    getPeriodRecords(data, period.id, ROUNDS_COLLECTION),
    ...data.periods
      .filter(({ index }) => index < period.index)
      .map(({ id }) => getWorksheetValues(data, id, 'CW-M')),
  ),
);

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
