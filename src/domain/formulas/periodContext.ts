import type { FieldRow, FormTemplate } from '../formModel/template';
import type { FieldValues } from '../formModel/worksheet';
import type { OperationalPeriod, PeriodRange } from '../incident/incident';
import { getCollection, parseCollection, ROUNDS_COLLECTION } from '../records/collections';
import { getPeriodRecords, type IncidentData, type RecordList } from '../records/incidentData';
import { readText, readTime } from '../records/record';
import { getBoxValues, isRowFilled } from '../records/rows';
import { getAssignmentsCollection } from '../roster/assignments';
import type { Timestamp } from '../time/timestamp';
import { memoizeByArguments } from '../utils/memoize';

/** What a worksheet's text depends on besides its own values. */
export interface PeriodContext extends PeriodRange {
  /** When each of the period's PAR rounds was called. They fill the incident clock. */
  roundTimes?: readonly Timestamp[];
  /** The roster unit of each assignment, keyed by row id. Two units can share a name. */
  unitIds?: Readonly<Record<string, string>>;
  /** CW-M's hospitals and log in each earlier period, oldest first. Those beds stay occupied. */
  earlierCasualtyValues?: readonly FieldValues[];
}

const mergeBoxValues = memoizeByArguments((...tables: RecordList[]): FieldValues =>
  Object.assign({}, ...tables.flat().map(row => getBoxValues(row))),
);

const getUnitIds = memoizeByArguments((...tables: RecordList[]) =>
  Object.fromEntries(
    tables
      .flat()
      .filter(isRowFilled)
      .map(row => [
        `${parseCollection(row.collection).name}.${row.position}`,
        readText(row, 'unitId'),
      ]),
  ),
);

const createContext = memoizeByArguments(
  (
    { start, end }: PeriodRange,
    rounds: RecordList,
    unitIds: Record<string, string>,
    ...earlierCasualtyValues: FieldValues[]
  ): PeriodContext => ({
    start,
    end,
    roundTimes: rounds
      .filter(round => !round.values.canceledAt)
      .flatMap(round => readTime(round, 'calledAt') ?? []),
    unitIds,
    earlierCasualtyValues,
  }),
);

/** The result keeps its identity across unrelated edits, because it keys the formula cache. */
export const getPeriodContext = memoizeByArguments(
  (data: IncidentData, period: OperationalPeriod) => {
    const getRecords = (collection: string, periodId = period.id): RecordList =>
      getPeriodRecords(data, periodId, collection);
    const earlierCasualtyValues = data.periods
      .filter(({ index }) => index < period.index)
      .map(({ id }) =>
        mergeBoxValues(
          getRecords(getCollection('CW-M', 'hospitals'), id),
          getRecords(getCollection('CW-M', 'transportLog'), id),
        ),
      );
    const unitIds = getUnitIds(
      getRecords(getAssignmentsCollection('CW-F')),
      getRecords(getAssignmentsCollection('CW-L')),
    );
    return createContext(period, getRecords(ROUNDS_COLLECTION), unitIds, ...earlierCasualtyValues);
  },
);

export interface FormulaContext {
  template: FormTemplate;
  /** The row of the field that holds the formula. */
  row: Pick<FieldRow, 'id' | 'number'> | undefined;
  values: FieldValues;
  period: PeriodContext;
}
