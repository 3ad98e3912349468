import type { FieldRow, FormTemplate } from '../template';
import type { FieldValues } from '../worksheet';

/** A field id, or `.columnId` for a field in the same row as the formula. */
export type Operand = string;

/** Selects the used rows of a table by column id. */
export interface RowFilter {
  filled?: string[];
  blank?: string[];
}

/** A formula whose result is a count, which another count formula can take as an operand. */
export type CountFormula =
  | { kind: 'sum'; operands: Operand[] }
  /** The first of `minuends` that is not blank, less all of `subtrahends`. */
  | { kind: 'difference'; minuends: Operand[]; subtrahends: Operand[]; negativeWarning: string }
  | { kind: 'columnSum'; tableId: string; columnIds: string[]; where?: RowFilter }
  | { kind: 'rowCount'; tableId: string; where: RowFilter }
  /** The one-of groups of a section that have `optionId` checked, or, for null, no option. */
  | { kind: 'answerCount'; sectionId: string; optionId: string | null };

export type Formula =
  | CountFormula
  | { kind: 'timeAfter'; start: Operand; minutes: Operand }
  | { kind: 'minutesBetween'; start: Operand; end: Operand }
  | { kind: 'roundTotal'; total: 'expected' | 'counted' | 'unaccounted' }
  | { kind: 'roundResult' }
  | { kind: 'nextParDue' };

export interface FormulaContext {
  template: FormTemplate;
  /** The row of the field that holds the formula. */
  row: Pick<FieldRow, 'id' | 'number'> | undefined;
  values: FieldValues;
}

export function resolveOperand(operand: Operand, row: FormulaContext['row']): string {
  return row && operand.startsWith('.') ? row.id + operand : operand;
}
