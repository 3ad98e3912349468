import type { OperationalPeriod, PeriodRange } from '../incident';
import type { PeriodRecord } from '../periodContent';
import type { FieldValues } from '../worksheet';

/** What a worksheet's text depends on besides its own values. */
export interface PeriodContext extends PeriodRange {
  /** The period's PAR worksheet, whose rounds fill the incident clock. */
  parValues?: FieldValues;
  /** CW-M of the earlier periods, oldest first. Their patients still occupy hospital beds. */
  earlierCasualtyValues?: readonly FieldValues[];
}

/** `records` holds the incident's periods in order. */
export function createPeriodContext(
  period: OperationalPeriod,
  records: PeriodRecord[],
): PeriodContext {
  const ownRecord = records.find(record => record.period.id === period.id);
  return {
    start: period.start,
    end: period.end,
    parValues: ownRecord?.content.worksheets.PAR?.values,
    earlierCasualtyValues: records
      .filter(record => record.period.index < period.index)
      .map(record => record.content.worksheets['CW-M']?.values ?? {}),
  };
}
