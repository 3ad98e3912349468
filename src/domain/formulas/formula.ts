/** A field id, or `.columnId` for a field in the same row as the formula. */
export type Operand = string;

export const TRIAGE_CATEGORIES = ['red', 'yellow', 'green', 'gray', 'black'] as const;

export type TriageCategory = (typeof TRIAGE_CATEGORIES)[number];

/** Selects among the used rows of a table. */
export interface RowSelection {
  tableId: string;
  /** The ids of the columns that a row must have filled and blank. */
  where?: { filled?: string[]; blank?: string[] };
  /** The id of a name column. Rows with the same name count once. */
  distinctBy?: string;
}

/** A formula whose result is a count, which another count formula can take as an operand. */
export type CountFormula =
  | { kind: 'sum'; operands: Operand[] }
  | { kind: 'difference'; minuend: Operand; subtrahend: Operand; negativeWarning: string }
  | ({ kind: 'columnSum'; columnIds: string[] } & RowSelection)
  | ({ kind: 'rowCount' } & RowSelection)
  /** The one-of groups of a section that have `optionId` checked, or, for null, no option. */
  | { kind: 'answerCount'; sectionId: string; optionId: string | null }
  /** The patients sent to the hospital of the formula's row. */
  | { kind: 'hospitalSent'; category: TriageCategory };

export type PatientFormula =
  | { kind: 'patientsCounted' }
  | { kind: 'patientsTransported'; category: TriageCategory | 'total' }
  | { kind: 'patientsOnScene'; category: TriageCategory | 'total' };

export type TimeFormula =
  | { kind: 'timeAfter'; start: Operand; minutes: Operand }
  | { kind: 'minutesBetween'; start: Operand; end: Operand }
  /** The time of the PAR round nearest to one mark of the incident clock. */
  | { kind: 'roundAtMark'; elapsedMinutes: number };

export type Formula =
  | CountFormula
  | PatientFormula
  | TimeFormula
  | { kind: 'roundTotal'; total: 'expected' | 'counted' | 'unaccounted' }
  | { kind: 'roundResult' }
  | { kind: 'nextParDue' };

export interface FormulaResult {
  /** A time is a Timestamp, which `getDisplayText` formats. */
  text: string;
  warning?: string;
  /** For a `defaultFormula`: the warning that a different typed value gets. */
  overrideWarning?: string;
}

export function resolveOperand(operand: Operand, row: { id: string } | undefined): string {
  return row && operand.startsWith('.') ? row.id + operand : operand;
}
