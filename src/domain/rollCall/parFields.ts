import { createTableRow, getUsedRowNumbers } from '../fields/tableRows';
import type { Field } from '../formModel/template';
import { type FieldValues, getText, hasValue } from '../formModel/worksheet';
import { memoizeByIdentity } from '../utils/memoize';

export const UNITS_TABLE_ID = 'units';
export const ROUNDS_TABLE_ID = 'rounds';
export const ROUNDS_TABLE = { id: ROUNDS_TABLE_ID, rowLabel: 'Round' };

export const PRINTED_UNIT_COUNT = 18;
export const PRINTED_ROUND_COUNT = 5;

export const ALL_ACCOUNTED_TEXT = 'All accounted for';

/** The time that Next due counts from. It is among the form's values, but has no box. */
export const COUNTDOWN_START_ID = 'setup.countdownStart';

/** The boxes of the clock, keyed by the value that each shows. */
export const PAR_SETUP_IDS = {
  intervalMinutes: 'setup.intervalMinutes',
  startedAt: 'setup.clockStartedAt',
  stoppedAt: 'setup.clockStoppedAt',
} as const;

export const COUNT_COLUMN_IDS = ['expectedCount', 'countedCount'] as const;

type UnitColumnId = 'unit' | 'leader' | 'assignment' | 'crewCount' | 'released';
type RoundColumnId =
  | 'calledAt'
  | 'trigger'
  | 'completedAt'
  | 'result'
  | `${'expected' | 'counted' | 'unaccounted'}Total`;
type CountColumnId = (typeof COUNT_COLUMN_IDS)[number];

interface CountReference {
  roundNumber: number;
  unitNumber: number;
  columnId: CountColumnId;
}

const COUNT_ID_PATTERN = /^rounds\.([1-9]\d*)\.units\.([1-9]\d*)\.(\w+)$/;

export function getUnitFieldId(unitNumber: number, columnId: UnitColumnId): string {
  return `${UNITS_TABLE_ID}.${unitNumber}.${columnId}`;
}

export function getRoundFieldId(roundNumber: number, columnId: RoundColumnId): string {
  return `${ROUNDS_TABLE_ID}.${roundNumber}.${columnId}`;
}

export function getCountFieldId(
  roundNumber: number,
  unitNumber: number,
  columnId: CountColumnId,
): string {
  return `${ROUNDS_TABLE_ID}.${roundNumber}.${UNITS_TABLE_ID}.${unitNumber}.${columnId}`;
}

export function parseCountFieldId(fieldId: string): CountReference | null {
  const [, roundText, unitText, columnText] = COUNT_ID_PATTERN.exec(fieldId) ?? [];
  const columnId = COUNT_COLUMN_IDS.find(id => id === columnText);
  return columnId
    ? { roundNumber: Number(roundText), unitNumber: Number(unitText), columnId }
    : null;
}

export function getUnitName(values: FieldValues, unitNumber: number): string {
  return getText(values, getUnitFieldId(unitNumber, 'unit')).trim() || `Unit ${unitNumber}`;
}

/** The label names the unit as `values` lists it, or else by its row number. */
export function createCountField(reference: CountReference, values: FieldValues = {}): Field {
  const { roundNumber, unitNumber, columnId } = reference;
  const columnLabel = columnId === 'expectedCount' ? 'expected' : 'counted';
  return {
    id: getCountFieldId(roundNumber, unitNumber, columnId),
    section: ROUNDS_TABLE_ID,
    label: `${getUnitName(values, unitNumber)} ${columnLabel}`,
    type: 'text',
    format: 'count',
    row: createTableRow(ROUNDS_TABLE, roundNumber),
  };
}

function collectUnitNumbers(values: FieldValues): readonly number[] {
  const unitNumbers = new Set(getUsedRowNumbers(UNITS_TABLE_ID, values));
  const unitPrefix = `.${UNITS_TABLE_ID}.`;
  // This runs on every keystroke, over every count, so it avoids COUNT_ID_PATTERN.
  for (const fieldId of Object.keys(values)) {
    const prefixIndex = fieldId.indexOf(unitPrefix);
    if (prefixIndex >= 0 && hasValue(values[fieldId])) {
      unitNumbers.add(parseInt(fieldId.slice(prefixIndex + unitPrefix.length), 10));
    }
  }
  return [...unitNumbers].sort((a, b) => a - b);
}

/** Returns the rows that list a unit or hold a count, so clearing a name hides no shortfall. */
export const getUnitNumbers = memoizeByIdentity(collectUnitNumbers);
