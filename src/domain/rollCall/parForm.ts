import type { FieldValue, FieldValues } from '../formModel/worksheet';
import { formatQuantity } from '../formulas/quantity';
import { CLOCK_COLLECTION } from '../records/collections';
import {
  getPeriodRecords,
  omitLaterPeriods,
  type IncidentData,
  type RecordList,
} from '../records/incidentData';
import { readText, type IncidentRecord } from '../records/record';
import { formatLocation } from '../roster/assignments';
import { getUnit, type Unit } from '../roster/units';
import { memoizeByArguments } from '../utils/memoize';
import { getParClock, getPeriodClock, type ParClock } from './parClock';
import {
  COUNTDOWN_START_ID,
  getCountFieldId,
  getRoundFieldId,
  getUnitFieldId,
  PAR_SETUP_IDS,
  parseCountFieldId,
} from './parFields';
import { getListedUnitRecords } from './roundEdits';
import { getMemberKey, getPeriodRounds, type Round } from './rounds';
import { getResultText } from './roundText';

type ValueEntry = [fieldId: string, value: FieldValue];

function toValues(entries: ValueEntry[]): FieldValues {
  return Object.fromEntries(entries.filter(([, value]) => value));
}

function isBeingTyped({ revisions }: IncidentRecord, key: string): boolean {
  const revision = revisions.at(-1);
  return revision?.isOpen === true && key in revision.values;
}

/** Returns the record that the box of `key` shows. A record that is being erased still counts. */
export function findClockRecord(records: RecordList, key: string): IncidentRecord | undefined {
  return records.filter(record => key in record.values || isBeingTyped(record, key)).at(-1);
}

const getClockValues = memoizeByArguments((records: RecordList, clock: ParClock) => {
  const readLatest = (key: string): string => readText(findClockRecord(records, key), key);
  return toValues([
    [PAR_SETUP_IDS.intervalMinutes, readLatest('intervalMinutes')],
    [PAR_SETUP_IDS.startedAt, readLatest('startedAt')],
    [PAR_SETUP_IDS.stoppedAt, readLatest('stoppedAt')],
    [COUNTDOWN_START_ID, clock.startedAt ?? ''],
  ]);
});

export function getLocationText({ record, assignment }: Unit): string {
  // While the box is typed in, it must be able to become empty.
  if (!assignment || isBeingTyped(record, 'assignment')) {
    return readText(record, 'assignment');
  }
  const location = formatLocation(assignment);
  return assignment.isOpen || location === '' ? location : `${location} (out)`;
}

const getUnitValues = memoizeByArguments((unit: Unit) => {
  const { record } = unit;
  const unitNumber = record.position!;
  return toValues([
    [getUnitFieldId(unitNumber, 'unit'), readText(record, 'unit')],
    [getUnitFieldId(unitNumber, 'leader'), readText(record, 'leader')],
    [getUnitFieldId(unitNumber, 'assignment'), getLocationText(unit)],
    [getUnitFieldId(unitNumber, 'crewCount'), readText(record, 'crewCount')],
    [getUnitFieldId(unitNumber, 'released'), unit.isReleased],
  ]);
});

const indexUnitNumbers = memoizeByArguments(
  (...records: RecordList) => new Map(records.map(record => [record.id, record.position!])),
);

const getRoundValues = memoizeByArguments((round: Round, unitNumbers: Map<string, number>) => {
  const { record, roundNumber } = round;
  const counts = [...round.members, ...round.excusedMembers].flatMap((member): ValueEntry[] => {
    const unitNumber = unitNumbers.get(member.unitId);
    return unitNumber
      ? [
          [
            getCountFieldId(roundNumber, unitNumber, 'expectedCount'),
            readText(record, getMemberKey(member.unitId, 'expectedCount')),
          ],
          [
            getCountFieldId(roundNumber, unitNumber, 'countedCount'),
            readText(member.answer, 'countedCount'),
          ],
        ]
      : [];
  });
  return toValues([
    [getRoundFieldId(roundNumber, 'calledAt'), round.calledAt],
    [getRoundFieldId(roundNumber, 'trigger'), readText(record, 'trigger')],
    [getRoundFieldId(roundNumber, 'completedAt'), round.completedAt],
    [getRoundFieldId(roundNumber, 'expectedTotal'), formatQuantity(round.expected)],
    [getRoundFieldId(roundNumber, 'countedTotal'), formatQuantity(round.counted)],
    [getRoundFieldId(roundNumber, 'unaccountedTotal'), formatQuantity(round.unaccounted)],
    [getRoundFieldId(roundNumber, 'result'), round.members.length > 0 && getResultText(round)],
    ...counts,
  ]);
});

/** Returns what the clock, unit and round boxes of the period's PAR form show, totals included. */
export function getParFormValues(data: IncidentData, periodId: string): FieldValues[] {
  const unitRecords = getListedUnitRecords(data, periodId);
  const unitNumbers = indexUnitNumbers(...unitRecords);
  const dataOfPeriod = omitLaterPeriods(data, periodId);
  const clockRecords = getPeriodRecords(data, periodId, CLOCK_COLLECTION);
  return [
    getClockValues(clockRecords, getPeriodClock(data, periodId)),
    ...unitRecords.map(({ id }) => getUnitValues(getUnit(dataOfPeriod, id))),
    ...getPeriodRounds(data, periodId).map(round => getRoundValues(round, unitNumbers)),
  ];
}

/**
 * Returns the value at which editing of a blank box starts: the running interval, or a unit's crew
 * for Expected. Counted is never offered, because only the unit's answer can supply it.
 */
export function getSuggestedCount(
  data: IncidentData,
  periodId: string,
  fieldId: string,
): number | null {
  if (fieldId === PAR_SETUP_IDS.intervalMinutes) {
    return getParClock(data).intervalMinutes;
  }
  const reference = parseCountFieldId(fieldId);
  const record =
    reference?.columnId === 'expectedCount' &&
    getListedUnitRecords(data, periodId).find(({ position }) => position === reference.unitNumber);
  return record ? getUnit(data, record.id).crewCount : null;
}
