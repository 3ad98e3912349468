import { getUsedRowNumbers } from '../fields/tableRows';
import type { OperationalPeriod, PeriodRange } from '../incident';
import type { PeriodRecord } from '../periodContent';
import { parseTimestamp, type Timestamp } from '../timestamp';
import type { FieldValues } from '../worksheet';

/** What a worksheet's text depends on besides its own values. */
export interface PeriodContext extends PeriodRange {
  /** When each of the period's PAR rounds was called. They fill the incident clock. */
  roundTimes?: readonly Timestamp[];
  /** CW-M of the earlier periods, oldest first. Their patients still occupy hospital beds. */
  earlierCasualtyValues?: readonly FieldValues[];
}

/** `records` holds the incident's periods in order. */
export function createPeriodContext(
  period: OperationalPeriod,
  records: PeriodRecord[],
): PeriodContext {
  const ownRecord = records.find(record => record.period.id === period.id);
  const parValues = ownRecord?.content.worksheets.PAR?.values ?? {};
  return {
    start: period.start,
    end: period.end,
    roundTimes: getUsedRowNumbers('rounds', parValues).flatMap(
      roundNumber => parseTimestamp(parValues[`rounds.${roundNumber}.calledAt`]) ?? [],
    ),
    earlierCasualtyValues: records
      .filter(record => record.period.index < period.index)
      .map(record => record.content.worksheets['CW-M']?.values ?? {}),
  };
}
